import {useMutation} from '@tanstack/react-query';
import type {WriteFileInput} from '../../../domain/importExport/exportOperations';
import {useApi} from '../../api/ApiClient';
import type {ButtonProps} from '../../components/base/Button';
import {showError} from '../../components/overlays/dialogs';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../store/connectivity';

/** Returns the props of a button that has the server write a spreadsheet, and then shares it. */
export function useShareSpreadsheet(
  loadInput: () => WriteFileInput | Promise<WriteFileInput>,
): Pick<ButtonProps, 'onPress' | 'isLoading' | 'disabledReason'> {
  const t = useTranslate();
  const api = useApi();
  const {sharer} = useServices();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: async () =>
      sharer.share({file: await api.call('importExport.writeFile', await loadInput())}),
    onError: showError,
    networkMode: 'always',
  });
  return {
    onPress: () => mutation.mutate(),
    isLoading: mutation.isPending,
    disabledReason: isOnline ? undefined : t('core.needsConnection'),
  };
}
