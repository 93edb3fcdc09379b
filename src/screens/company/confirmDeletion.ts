import {confirmAction} from '../../components/overlays/dialogs';
import {translate} from '../../locales/i18n';

export function confirmDeletion(name: string, message: string): Promise<boolean> {
  return confirmAction({
    title: translate('company.deleteTitle', {name}),
    message,
    confirmLabel: translate('core.delete'),
    isDestructive: true,
  });
}
