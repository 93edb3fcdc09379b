import {findExportEntity} from '../../../domain/importExport/exportLists';
import type {InputOf, QueryName} from '../../../domain/registry/operations';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

/** The menu item that exports the list `name` with the filters in `input`, or false when it cannot be exported. */
export function useExportMenuItem<Name extends QueryName>(
  name: Name,
  input: InputOf<Name>,
): MenuItem | false {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {hasModule, canCall} = useAccess();
  const entity = findExportEntity(name);
  return (
    hasModule('importExport') &&
    canCall(name) &&
    entity !== undefined && {
      icon: 'tray-arrow-up',
      label: t('importExport.export'),
      onPress: () => navigation.push('Export', {entity, listName: name, filters: input}),
    }
  );
}
