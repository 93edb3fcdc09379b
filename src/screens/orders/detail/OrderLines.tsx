import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {isPositive} from '../../../../domain/core/decimal';
import {compareCosts} from '../../../../domain/orders/costComparison';
import type {LineStocking, VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {hasShipped} from '../../../../domain/orders/progress';
import type {OrderLine} from '../../../../domain/orders/records';
import type {PillProps} from '../../../components/base/Pill';
import {DetailList} from '../../../components/blocks/DetailList';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {useAccess} from '../../../hooks/useAccess';
import {formatMoney, formatPercent, formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';
import {SalesLineRow} from '../SalesLineRow';
import {getShortPill} from '../salesText';

type OrderProps = Pick<VisibleOrderDetail, 'order'>;

function getLinePill(
  {id, quantity, shippedQuantity}: Redacted<OrderLine>,
  lineStockings: readonly LineStocking[],
): PillProps | null {
  const stockings = lineStockings.filter(stocking => stocking.lineId === id);
  const shortQuantity = sumBy(stockings, stocking => stocking.shortQuantity);
  if (shippedQuantity >= quantity) {
    return {label: translate('orders.shipped'), tone: 'info'};
  }
  if (shortQuantity > 0) {
    return getShortPill(shortQuantity);
  }
  if (shippedQuantity > 0) {
    return {label: translate('orders.partShipped', {quantity: shippedQuantity}), tone: 'info'};
  }
  return stockings.length > 0 ? {label: translate('orders.locked'), tone: 'success'} : null;
}

export function OrderLineRow({
  line,
  detail,
}: {
  line: Redacted<OrderLine>;
  detail: VisibleOrderDetail;
}): ReactNode {
  const t = useTranslate();
  return (
    <SalesLineRow
      line={line}
      currency={detail.order.currency}
      pill={getLinePill(line, detail.lineStockings)}
      details={[{label: t('orders.shipped'), value: formatUnits(line.shippedQuantity, line.unit)}]}
    />
  );
}

export function CancelledLines({order: {cancelledLines}}: OrderProps): ReactNode {
  const t = useTranslate();
  return (
    cancelledLines.length > 0 && (
      <>
        <SectionHeading
          icon="cube-off-outline"
          title={t('orders.notShipped')}
          count={cancelledLines.length}
        />
        {cancelledLines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            amount={formatUnits(line.quantity, line.unit)}
            facts={[line.sku]}
          />
        ))}
      </>
    )
  );
}

export function CostSection({order}: OrderProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  if (!useAccess().canSee('unitCost') || !hasShipped(order)) {
    return null;
  }
  const {quotedCost, shippedCost, costDifference, margin, marginPercent} = compareCosts(order);
  return (
    <>
      <SectionHeading icon="scale-balance" title={t('orders.costs.title')} />
      <DetailList
        details={[
          {label: t('orders.costs.quoted'), value: formatMoney(quotedCost, baseCurrency)},
          {label: t('orders.costs.shipped'), value: formatMoney(shippedCost, baseCurrency)},
          {
            label: t('orders.costs.difference'),
            value: formatMoney(costDifference, baseCurrency),
            color: isPositive(costDifference ?? 0) ? 'red' : undefined,
          },
          {
            label: t('orders.costs.margin'),
            value: `${formatMoney(margin, baseCurrency)} · ${formatPercent(marginPercent)}`,
          },
        ]}
      />
    </>
  );
}
