import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {usePagedQuery} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {Screen} from '../../components/frame/Screen';
import {SearchStrip} from '../../components/frame/SearchStrip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useNameSearch} from '../../hooks/useNameSearch';
import {formatCountry} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {describeChannel} from './channelOptions';

export function CustomerListScreen({navigation}: ScreenProps<'CustomerList'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const canCreate = useAccess().canCall('customers.save');
  const {search, searchText} = useNameSearch();
  const customers = usePagedQuery('customers.list', {searchText});
  const exportItem = useExportMenuItem('customers.list', {searchText});
  const createAction = canCreate && {
    label: t('customers.new'),
    onPress: () => navigation.push('CustomerForm', {}),
  };
  const emptyMessage = t(canCreate ? 'customers.empty' : 'customers.emptyForViewer');
  return (
    <Screen
      title={t('access.modules.customers')}
      actions={[createAction && {...createAction, icon: 'plus'}]}
      menu={[exportItem]}>
      <SearchStrip {...search} />
      <RowList
        source={customers}
        empty={{
          icon: 'account-group-outline',
          message: searchText ? t('core.noMatches') : emptyMessage,
          action: createAction && {...createAction, label: t('customers.add')},
        }}
        renderRow={({id, name, country, currency, ownerId, channel}) => (
          <ListRow
            title={name}
            facts={[formatCountry(country), currency, getEntryName(company.members, ownerId)]}
            pill={{label: describeChannel(channel), tone: 'neutral'}}
            onPress={() => navigation.push('CustomerDetail', {id})}
          />
        )}
      />
    </Screen>
  );
}
