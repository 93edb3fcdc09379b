import Big from 'big.js';
import type {ReactNode} from 'react';
import {sumAmounts} from '../../../domain/core/decimal';
import type {ListTotals} from '../../../domain/core/inputs';
import type {SalesListInput} from '../../../domain/orders/salesList';
import {calculateTypedTotal} from '../../../domain/quotes/lineInputs';
import {useQueuedInputs} from '../../cache/useOutbox';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {OwnerFilter, useOwnersInScope} from '../../components/frame/OwnerFilter';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Strip} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import type {SaveCommandName} from '../quotes/editor/editorValues';

const EDITOR_SCREENS = {'quotes.save': 'QuoteEditor', 'orders.save': 'OrderEditor'} as const;

interface SalesFilterStripsProps {
  module: 'quotes' | 'orders';
  filters: SalesListInput;
  onChange: (changes: SalesListInput) => void;
  statusFilter: ReactNode;
  /** Shown beside the period. */
  children?: ReactNode;
}

export function SalesFilterStrips({
  module,
  filters,
  onChange,
  statusFilter,
  children,
}: SalesFilterStripsProps): ReactNode {
  const hasOwnerFilter = useOwnersInScope(module).length > 1;
  const periodFilter = (
    <PeriodFilter
      value={filters.period}
      onChange={period => onChange({period})}
      onClear={() => onChange({period: undefined})}
    />
  );
  if (!hasOwnerFilter && !children) {
    return (
      <Strip>
        {statusFilter}
        {periodFilter}
      </Strip>
    );
  }
  return (
    <>
      <Strip>
        {statusFilter}
        <OwnerFilter
          module={module}
          value={filters.ownerId}
          onChange={ownerId => onChange({ownerId})}
        />
      </Strip>
      <Strip>
        {periodFilter}
        {children}
      </Strip>
    </>
  );
}

/** The quotes or orders that were saved on this phone and have not reached the server. */
export function QueuedSalesRows({command}: {command: SaveCommandName}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return useQueuedInputs(command).map(({input, label, refusal}) => (
    <ListRow
      key={input.id}
      title={label}
      amount={formatMoney(sumAmounts(input.lines.map(calculateTypedTotal)), input.currency)}
      facts={[t('orders.lineCount', {count: input.lines.length})]}
      pill={getQueuedPill({refusal})}
      onPress={() =>
        navigation.push(EDITOR_SCREENS[command], {id: input.id, isNew: input.version === 0})
      }
    />
  ));
}

export function ListTotalsBand({totals, label}: {totals: ListTotals; label: string}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {count, amount, isCapped} = totals;
  return (
    count > 0 && (
      <TotalsBand
        label={isCapped ? t('core.totalOfLatest', {count}) : label}
        value={formatMoney(amount, baseCurrency)}
        breakdown={[
          {
            label: t('orders.list.average'),
            value: formatMoney(Big(amount).div(count), baseCurrency),
          },
          {label: t('core.currency'), value: t('orders.list.conversion', {baseCurrency})},
        ]}
      />
    )
  );
}
