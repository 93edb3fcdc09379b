import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import type {CommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ButtonProps} from '../base/Button';
import {ActionBar, type ActionBarProps} from '../frame/ActionBar';
import {Screen, type ScreenFrameProps} from '../frame/Screen';
import {ScrollBody} from '../frame/ScrollBody';
import {confirmDiscard} from '../overlays/dialogs';
import {Sheet, type SheetProps} from '../overlays/Sheet';
import {UnsavedWorkGuard} from './UnsavedWorkGuard';

interface SubmitBarProps<Values extends FieldValues> extends Pick<ActionBarProps, 'disc'> {
  commandForm: CommandForm<Values>;
  /** Defaults to "Save". */
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  secondaryAction?: ButtonProps | false;
}

function SubmitBar<Values extends FieldValues>({
  commandForm,
  submitLabel,
  submitVariant,
  secondaryAction,
  disc,
}: SubmitBarProps<Values>): ReactNode {
  const t = useTranslate();
  const {submit, buttonProps, errorMessage} = commandForm;
  return (
    <ActionBar
      disc={disc}
      errorMessage={errorMessage}
      actions={[
        secondaryAction && {variant: 'secondary', ...secondaryAction},
        {
          label: submitLabel ?? t('core.save'),
          variant: submitVariant,
          onPress: submit,
          ...buttonProps,
        },
      ]}
    />
  );
}

interface FormScreenProps<Values extends FieldValues>
  extends SubmitBarProps<Values>, Pick<ScreenFrameProps, 'title' | 'menu' | 'children'> {
  /** Strips pinned above the fields. */
  header?: ReactNode;
  /** A totals band pinned above the buttons. */
  footer?: ReactNode;
}

export function FormScreen<Values extends FieldValues>({
  title,
  menu,
  header,
  footer,
  children,
  ...barProps
}: FormScreenProps<Values>): ReactNode {
  return (
    <Screen title={title} menu={menu}>
      {header}
      <ScrollBody>
        <UnsavedWorkGuard commandForm={barProps.commandForm} />
        {children}
      </ScrollBody>
      {footer}
      <SubmitBar {...barProps} />
    </Screen>
  );
}

export function FormSheet<Values extends FieldValues>({
  title,
  onClose,
  children,
  ...barProps
}: SubmitBarProps<Values> & Omit<SheetProps, 'footer'>): ReactNode {
  async function requestClose(): Promise<void> {
    if (!barProps.commandForm.hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }
  return (
    <Sheet title={title} onClose={requestClose} footer={<SubmitBar {...barProps} />}>
      {children}
    </Sheet>
  );
}
