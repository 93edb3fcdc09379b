import {compact} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import type {Currency} from '../../../domain/core/currencies';
import type {Period} from '../../../domain/core/dates';
import {isPositive, subtractAmounts, type Decimal} from '../../../domain/core/decimal';
import {usePagedQuery, type RowOf} from '../../api/usePagedQuery';
import {layout} from '../../components/base/layout';
import type {PillProps} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {ProgressBar} from '../../components/blocks/bars';
import {createBarScale} from '../../components/blocks/barScale';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {RowList} from '../../components/states/RowList';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describeSkus} from '../orders/salesText';
import {useNoOrdersState} from './useNoOrdersState';

function getVariancePill(
  variance: Decimal | null | undefined,
  currency: Currency,
): PillProps | null {
  if (variance == null) {
    return null;
  }
  if (Number(variance) === 0) {
    return {label: translate('analysis.asQuoted'), tone: 'info'};
  }
  return isPositive(variance)
    ? {label: translate('analysis.over', {amount: variance, currency}), tone: 'danger'}
    : {
        label: translate('analysis.under', {amount: subtractAmounts(0, variance), currency}),
        tone: 'success',
      };
}

function OrderCostRow({order}: {order: RowOf<'analysis.listOrderCosts'>}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const currency = useCaller().company.baseCurrency;
  const {shipment, shippedPercent, unknownCostSkus = []} = order;
  const bars = compact([
    {
      label: t('analysis.quotedCost'),
      cost: (shipment ?? order).quotedCost,
      color: 'progress' as const,
    },
    shipment && {
      label: t('analysis.shippedCost'),
      cost: shipment.shippedCost,
      color: 'navy' as const,
    },
  ]);
  const getFraction = createBarScale([order.salesAmount, ...bars.map(bar => bar.cost ?? 0)]);
  return (
    <ListRow
      title={order.customerName}
      amount={formatMoney(order.salesAmount, currency)}
      facts={[
        formatDate(order.date),
        formatReference(order.number),
        order.marginPercent && t('analysis.marginPercent', {percent: order.marginPercent}),
        shipment &&
          Number(shippedPercent) < 100 &&
          t('analysis.shippedShare', {percent: shippedPercent}),
      ]}
      pill={
        shipment
          ? getVariancePill(shipment.varianceCost, currency)
          : {label: t('analysis.notShipped'), tone: 'neutral'}
      }
      onPress={getOpener('orders', order.id)}>
      {bars.map(({label, cost, color}) => (
        <Fragment key={label}>
          <View style={layout.row}>
            <Text variant="meta" style={layout.fill}>
              {label}
            </Text>
            <Text variant="label">{formatMoney(cost, currency)}</Text>
          </View>
          <ProgressBar segments={[{value: getFraction(cost ?? 0), color}]} total={1} />
        </Fragment>
      ))}
      {unknownCostSkus.length > 0 && (
        <Text variant="meta" color="amber" numberOfLines={2}>
          {t('analysis.costMissingFor', {skus: describeSkus(unknownCostSkus)})}
        </Text>
      )}
    </ListRow>
  );
}

export function OrderCostsView({period}: {period: Period}): ReactNode {
  const t = useTranslate();
  const orders = usePagedQuery('analysis.listOrderCosts', {period});
  return (
    <RowList
      source={orders}
      footer={Boolean(orders.data?.length) && <Paragraph>{t('analysis.costsHelp')}</Paragraph>}
      empty={useNoOrdersState()}
      renderRow={order => <OrderCostRow order={order} />}
    />
  );
}
