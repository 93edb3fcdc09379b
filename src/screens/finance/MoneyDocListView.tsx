import {useState, type ReactNode} from 'react';
import {hasModule} from '../../../domain/access/permissions';
import {MONEY_DOC_STATUSES, type MoneyDoc} from '../../../domain/finance/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {openTab} from '../../navigation/navigationRef';
import {useCaller} from '../../store/MemberContext';
import {CollectionsFrame} from '../collections/CollectionsFrame';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {MoneyDocListRow} from './MoneyDocListRow';

export function MoneyDocListView({header}: {header: ReactNode}): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const [status, setStatus] = useState<MoneyDoc['status']>();
  const moneyDocs = usePagedQuery('finance.list', {status});
  const exportItem = useExportMenuItem('finance.list', {status});
  return (
    <CollectionsFrame
      menu={[exportItem]}
      filter={
        <StatusFilter
          statuses={MONEY_DOC_STATUSES}
          getLabel={option => t(`finance.statuses.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }>
      <RowList
        source={moneyDocs}
        header={header}
        renderRow={moneyDoc => <MoneyDocListRow moneyDoc={moneyDoc} showsParty />}
        empty={{
          icon: 'bank-transfer',
          message: t(status ? 'collections.emptyFilter' : 'finance.empty'),
          action: hasModule(role, 'purchasing') && {
            label: t('finance.openPurchasing'),
            onPress: () => openTab(role, 'purchasing'),
          },
        }}
      />
    </CollectionsFrame>
  );
}
