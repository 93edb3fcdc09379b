import {create} from 'zustand';
import {describeError} from '../../locales/describe';
import {translate} from '../../locales/i18n';

export interface Confirmation {
  title: string;
  message?: string;
  /** A verb that names the action. */
  confirmLabel: string;
  /** Null leaves the dialog with a single button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  outcome?: 'success' | 'failure';
}

interface DialogState {
  dialog: (Confirmation & {resolve: (isConfirmed: boolean) => void}) | null;
  toast: {message: string} | null;
}

export const useDialogStore = create<DialogState>(() => ({dialog: null, toast: null}));

export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  useDialogStore.getState().dialog?.resolve(false);
  return new Promise(resolve => useDialogStore.setState({dialog: {...confirmation, resolve}}));
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: translate('core.discardTitle'),
    message: translate('core.discardMessage'),
    confirmLabel: translate('core.discard'),
    cancelLabel: translate('core.keepEditing'),
    isDestructive: true,
  });
}

export function confirmDeletion(name: string, message: string): Promise<boolean> {
  return confirmAction({
    title: translate('core.deleteTitle', {name}),
    message,
    confirmLabel: translate('core.delete'),
    isDestructive: true,
  });
}

/** Reports a finished step and resolves to true when the user takes the offered next step. */
export function offerNextStep(
  offer: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>,
): Promise<boolean> {
  return confirmAction({...offer, cancelLabel: translate('core.done'), outcome: 'success'});
}

export function showError(error: unknown): void {
  void confirmAction({
    title: translate('core.failedTitle'),
    message: describeError(error),
    confirmLabel: translate('core.ok'),
    cancelLabel: null,
    outcome: 'failure',
  });
}

/** Confirms a result without costing a tap. */
export function showToast(message: string): void {
  useDialogStore.setState({toast: {message}});
}
