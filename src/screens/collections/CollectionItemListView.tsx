import {useState, type ReactNode} from 'react';
import {COLLECTION_FILTERS, type CollectionFilter} from '../../../domain/collections/operations';
import type {Period} from '../../../domain/core/dates';
import {usePagedQuery} from '../../api/usePagedQuery';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {RowList} from '../../components/states/RowList';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {CollectionItemRow} from './CollectionItemRow';
import {CollectionsFrame} from './CollectionsFrame';
import {useOrdersLink} from './useOrdersLink';

interface CollectionItemListViewProps {
  header: ReactNode;
  initialStatus: CollectionFilter;
  initialPeriod: Period | undefined;
}

export function CollectionItemListView({
  header,
  initialStatus,
  initialPeriod,
}: CollectionItemListViewProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const ordersLink = useOrdersLink();
  const [status, setStatus] = useState<CollectionFilter | undefined>(initialStatus);
  const [period, setPeriod] = useState(initialPeriod);
  const items = usePagedQuery('collections.list', {status, period});
  const exportItem = useExportMenuItem('collections.list', {status, period});
  const totals = items.firstPage?.totals;

  function getFilterLabel(filter: CollectionFilter): string {
    return filter === 'unpaid' || filter === 'overdue'
      ? t(`collections.filters.${filter}`)
      : t(`collections.statuses.${filter}`);
  }

  return (
    <CollectionsFrame
      menu={[exportItem]}
      filter={
        <StatusFilter
          statuses={COLLECTION_FILTERS}
          getLabel={getFilterLabel}
          value={status}
          onChange={setStatus}
        />
      }>
      {status === 'confirmed' && (
        <Strip>
          <PeriodFilter value={period} onChange={setPeriod} onClear={() => setPeriod(undefined)} />
        </Strip>
      )}
      <RowList
        source={items}
        header={header}
        renderRow={item => <CollectionItemRow item={item} showsCustomer />}
        empty={{
          icon: 'cash-check',
          message: t(
            status && status !== 'unpaid' ? 'collections.emptyFilter' : 'collections.emptyUnpaid',
          ),
          action: ordersLink,
        }}
      />
      {totals && totals.count > 0 && (
        <TotalsBand
          label={t(totals.isCapped ? 'collections.totalOfFirst' : 'core.totalOf', {
            count: totals.count,
          })}
          value={formatMoney(totals.amount, company.baseCurrency)}
        />
      )}
    </CollectionsFrame>
  );
}
