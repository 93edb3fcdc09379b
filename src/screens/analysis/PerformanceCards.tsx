import type {ReactNode} from 'react';
import type {PerformanceFigures} from '../../../domain/analysis/performance';
import type {Period} from '../../../domain/core/dates';
import {formatCardMoney} from '../../components/blocks/cardMoney';
import {FigureCards} from '../../components/blocks/Figures';
import {useAccess} from '../../hooks/useAccess';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

export function PerformanceCards({
  total,
  period,
}: {
  total: PerformanceFigures;
  period: Period;
}): ReactNode {
  const t = useTranslate();
  const currency = useCaller().company.baseCurrency;
  const navigation = useAppNavigation();
  const {hasModule} = useAccess();
  const openOrders = (): void => navigation.push('OrderList', {status: 'booked', period});
  const openPayments = (): void => navigation.push('CollectionList', {status: 'confirmed', period});
  const openLeads = (): void =>
    navigation.push('CountedLeadList', {dateField: 'convertedDate', period});
  return (
    <FigureCards
      cards={[
        {
          label: t('analysis.orderAmount'),
          value: formatCardMoney(total.orderAmount, currency),
          caption: t('analysis.orderCount', {count: total.orderCount}),
          onPress: hasModule('orders') ? openOrders : undefined,
        },
        {
          label: t('analysis.collectedAmount'),
          value: formatCardMoney(total.collectedAmount, currency),
          caption: t('home.captions.refunded', {
            count: Number(total.refundedAmount),
            amount: formatCardMoney(total.refundedAmount, currency),
          }),
          onPress: hasModule('collections') ? openPayments : undefined,
        },
        {
          label: t('analysis.convertedLeads'),
          value: formatNumber(total.convertedCount),
          onPress: hasModule('leads') ? openLeads : undefined,
        },
        {label: t('analysis.overdueTasks'), value: formatNumber(total.overdueTaskCount)},
      ]}
    />
  );
}
