import {useEffect, useEffectEvent} from 'react';
import {resetKeepingEdits, type CommandForm} from '../../hooks/useCommandForm';

/**
 * Does for `planVersion` what `useCommandForm` does for `version`: an untouched form adopts the reloaded
 * `values` at once, and an edited one only after its error has been shown.
 */
export function useReloadedPlan<Values extends {planVersion: number}>(
  {form, hasUnsavedChanges, errorMessage}: CommandForm<Values>,
  values: NoInfer<Values>,
): void {
  const canAdoptPlan = !hasUnsavedChanges || errorMessage !== undefined;
  const adoptPlan = useEffectEvent(() => {
    if (form.getValues().planVersion !== values.planVersion) {
      resetKeepingEdits(form, values, []);
    }
  });
  useEffect(() => {
    if (canAdoptPlan) {
      adoptPlan();
    }
  }, [canAdoptPlan, values.planVersion]);
}
