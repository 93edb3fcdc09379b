import type {ReactNode} from 'react';
import type {PerformanceRow} from '../../../domain/analysis/performance';
import type {Period} from '../../../domain/core/dates';
import {ProgressBar} from '../../components/blocks/bars';
import {Panel} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatMoney, formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

interface PerformerRowProps {
  row: PerformanceRow;
  period: Period;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  /** A user's figures open the records behind them. */
  isUser: boolean;
}

export function PerformerRow({row, period, fraction, isUser}: PerformerRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {hasModule} = useAccess();
  const currency = useCaller().company.baseCurrency;
  const panel = useDisclosure();
  const filters = {period, ownerId: row.id};
  const openOrders = (): void => navigation.push('OrderList', {...filters, status: 'booked'});
  const openLeads = (): void =>
    navigation.push('CountedLeadList', {...filters, dateField: 'convertedDate'});
  return (
    <ListRow
      title={row.name}
      amount={formatMoney(row.orderAmount, currency)}
      facts={[
        t('analysis.convertedCount', {count: row.convertedCount}),
        t('analysis.collectedOf', {amount: row.collectedAmount, currency}),
      ]}
      pill={
        row.overdueTaskCount > 0 && {
          label: t('analysis.overdueCount', {count: row.overdueTaskCount}),
          tone: 'danger',
        }
      }
      onPress={panel.isOpen ? panel.close : panel.open}
      footer={
        panel.isOpen && (
          <Panel>
            <DetailList
              details={[
                {
                  label: t('analysis.ordersClosed'),
                  value: formatNumber(row.orderCount),
                  onPress: isUser && hasModule('orders') ? openOrders : undefined,
                },
                {
                  label: t('analysis.convertedLeads'),
                  value: formatNumber(row.convertedCount),
                  onPress: isUser && hasModule('leads') ? openLeads : undefined,
                },
                {label: t('analysis.refunded'), value: formatMoney(row.refundedAmount, currency)},
              ]}
            />
          </Panel>
        )
      }>
      <ProgressBar segments={[{value: fraction, color: 'navy'}]} total={1} />
    </ListRow>
  );
}
