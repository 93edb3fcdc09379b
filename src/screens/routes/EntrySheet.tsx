import type {ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {ActionBar} from '../../components/frame/ActionBar';
import {confirmDiscard} from '../../components/overlays/dialogs';
import {Sheet} from '../../components/overlays/Sheet';
import {useTranslate} from '../../locales/i18n';

export interface EntryCallbacks<Values> {
  onSubmit: (values: Values) => void;
  /** Absent for a new entry. */
  onRemove?: () => void;
  onClose: () => void;
}

interface EntrySheetProps<Values extends FieldValues> extends EntryCallbacks<Values> {
  title: string;
  form: UseFormReturn<Values>;
  children: ReactNode;
}

/** Edits one entry of a larger form. Nothing is sent until that form is saved. */
export function EntrySheet<Values extends FieldValues>({
  title,
  form,
  onSubmit,
  onRemove,
  onClose,
  children,
}: EntrySheetProps<Values>): ReactNode {
  const t = useTranslate();
  const {isDirty, errors} = form.formState;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <ActionBar
          errorMessage={Object.keys(errors).length > 0 ? t('core.checkFields') : undefined}
          actions={[
            onRemove && {label: t('core.remove'), variant: 'danger', onPress: onRemove},
            {label: t('core.done'), onPress: () => form.handleSubmit(onSubmit)()},
          ]}
        />
      }>
      {children}
    </Sheet>
  );
}
