import type {ReactNode} from 'react';
import {canImport} from '../../../domain/importExport/importEntities';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Screen} from '../../components/frame/Screen';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {SupplierListRow} from './SupplierListRow';

export function SupplierListScreen({navigation}: ScreenProps<'SupplierList'>): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const {canCall} = useAccess();
  const {search, searchText} = useNameSearch('suppliers.name');
  const suppliers = usePagedQuery('suppliers.list', {searchText});
  const exportItem = useExportMenuItem('suppliers.list', {searchText});
  const createAction = canCall('suppliers.save') && {
    label: t('suppliers.new'),
    onPress: () => navigation.push('SupplierForm', {}),
  };
  return (
    <Screen
      title={t('suppliers.title')}
      search={search}
      actions={[createAction && {...createAction, icon: 'plus'}]}
      menu={[
        canImport(role, 'suppliers') && {
          icon: 'tray-arrow-down',
          label: t('suppliers.import'),
          onPress: () => navigation.push('Import', {entity: 'suppliers'}),
        },
        exportItem,
      ]}>
      <RowList
        source={suppliers}
        renderRow={supplier => (
          <SupplierListRow
            supplier={supplier}
            onPress={() => navigation.push('SupplierDetail', {id: supplier.id})}
          />
        )}
        empty={{
          icon: 'handshake-outline',
          message: t(searchText ? 'core.noMatches' : 'suppliers.empty'),
          action: createAction,
        }}
      />
    </Screen>
  );
}
