import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {isPositive} from '../../../domain/core/decimal';
import type {PurchaseOrderDetail} from '../../../domain/purchasing/operations';
import {isFullyPaid, isFullyReceived, isOrderOpen} from '../../../domain/purchasing/progress';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {StageBar} from '../../components/blocks/StageBar';
import {NextSteps} from '../../components/records/NextSteps';
import {formatDate, formatMoney, formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';
import {DocumentSteps} from '../stockDocs/DocumentSteps';

/** The stage, the next steps and the figures above an order's segments. */
export function PurchaseOrderSummary({
  order,
  paidPurchaseAmount,
  moneyDocs,
  deliveries,
}: Redacted<PurchaseOrderDetail>): ReactNode {
  const t = useTranslate();
  const {status, lines, expectedDate} = order;
  const isReceived = isFullyReceived(order);
  const isAwaitingGoods = isOrderOpen(order) && !isReceived;
  const receivedQuantity = sumBy(lines, line => line.receivedQuantity);
  const orderedQuantity = sumBy(lines, line => line.quantity + line.cancelledQuantity);
  return (
    <>
      {status === 'cancelled' ? (
        <Notice tone="danger" title={t('purchasing.orderStatuses.cancelled')} />
      ) : (
        <StageBar
          stages={[
            {label: t('purchasing.orderStatuses.placed'), isDone: true},
            {label: t('purchasing.orderStatuses.paid'), isDone: isFullyPaid(order)},
            {label: t('purchasing.orderStatuses.received'), isDone: isReceived},
            {label: t('purchasing.orderStatuses.closed'), isDone: status === 'closed'},
          ]}
        />
      )}
      <DocumentSteps notes={deliveries} moneyDocs={moneyDocs} />
      <NextSteps steps={order.pendingSteps} />
      <Figures
        figures={[
          paidPurchaseAmount && {
            label: t('purchasing.orderStatuses.paid'),
            value: formatMoney(paidPurchaseAmount, order.currency),
            color: isPositive(paidPurchaseAmount) ? 'green' : undefined,
          },
          {
            label: t('purchasing.received'),
            value: `${formatNumber(receivedQuantity)} / ${formatNumber(orderedQuantity)}`,
          },
          isAwaitingGoods
            ? {
                label: t('purchasing.expected'),
                value: formatDate(expectedDate),
                color: expectedDate < getToday() ? 'red' : undefined,
              }
            : {label: t('purchasing.orderDate'), value: formatDate(order.date)},
        ]}
      />
    </>
  );
}
