import {useEffect} from 'react';

interface PlanForm {
  form: {setValue: (name: 'planVersion', value: number) => void};
  hasUnsavedChanges: boolean;
  errorMessage: string | undefined;
}

/** An edited form keeps its stale `planVersion` until an error is shown, so the server can report the conflict. */
export function usePlanVersionSync(
  {form, hasUnsavedChanges, errorMessage}: PlanForm,
  planVersion: number,
): void {
  const canAdoptVersion = !hasUnsavedChanges || errorMessage !== undefined;
  useEffect(() => {
    if (canAdoptVersion) {
      form.setValue('planVersion', planVersion);
    }
  }, [canAdoptVersion, form, planVersion]);
}
