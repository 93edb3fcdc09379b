import type {FieldValues} from 'react-hook-form';
import type {VersionedInput} from '../../domain/core/inputs';
import {useCommand} from '../api/useCommand';
import {confirmDeletion, showToast} from '../components/overlays/dialogs';
import type {MenuItem} from '../components/overlays/MenuSheet';
import {useTranslate} from '../locales/i18n';
import {useAppNavigation} from '../navigation/useAppNavigation';
import type {CommandForm} from './useCommandForm';

interface DeleteOptions extends Pick<MenuItem, 'label' | 'disabledReason'> {
  record: VersionedInput & {name: string};
  /** Says what the deletion means. */
  message: string;
  commandForm: Pick<CommandForm<FieldValues>, 'abandonChanges'>;
}

/** The menu item that closes an editor and deletes its record, or false for a record that was never saved. */
export function useDeleteMenuItem(
  operation: 'company.deleteRole' | 'templates.delete',
  {record: {id, version, name}, label, message, disabledReason, commandForm}: DeleteOptions,
): MenuItem | false {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const command = useCommand(operation);

  async function deleteRecord(): Promise<void> {
    if (!(await confirmDeletion(name, message))) {
      return;
    }
    // An editor that stayed open would reload the deleted record and show an error.
    commandForm.abandonChanges();
    navigation.goBack();
    if ((await command.run({id, version})).status === 'done') {
      showToast(t('core.deleted', {name}));
    }
  }

  return (
    version > 0 && {
      icon: 'delete-outline',
      label,
      isDestructive: true,
      disabledReason: disabledReason ?? command.buttonProps.disabledReason,
      onPress: deleteRecord,
    }
  );
}
