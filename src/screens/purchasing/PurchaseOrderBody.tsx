import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {Currency} from '../../../domain/core/currencies';
import type {PurchaseOrderDetail} from '../../../domain/purchasing/operations';
import type {PurchaseOrderLine} from '../../../domain/purchasing/records';
import {ProgressBar} from '../../components/blocks/bars';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {Segments} from '../../components/blocks/Segments';
import {HistoryList} from '../../components/records/HistoryList';
import {EmptyState} from '../../components/states/EmptyState';
import {RowList} from '../../components/states/RowList';
import {formatMoney, formatNumber, formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {MoneyDocListRow} from '../finance/MoneyDocListRow';
import {StockDocListRow} from '../stockDocs/StockDocListRow';
import {PurchaseOrderSummary} from './PurchaseOrderSummary';

type OrderSegment = 'lines' | 'payments' | 'deliveries' | 'history';

function OrderLineRow({
  line,
  currency,
}: {
  line: Redacted<PurchaseOrderLine>;
  currency: Currency;
}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {quantity, receivedQuantity, cancelledQuantity, purchasePrice, purchaseAmount} = line;
  return (
    <ListRow
      title={line.name}
      amount={
        purchaseAmount ? formatMoney(purchaseAmount, currency) : formatUnits(quantity, line.unit)
      }
      facts={[
        line.sku,
        purchasePrice && `${formatNumber(quantity)} × ${formatPrice(purchasePrice)}`,
        t('purchasing.receivedCount', {quantity: receivedQuantity}),
        line.pendingQuantity > 0 && t('purchasing.pendingCount', {quantity: line.pendingQuantity}),
      ]}
      pill={
        cancelledQuantity > 0 && {
          label: t('shipping.pills.shortBy', {quantity: cancelledQuantity}),
          tone: 'warning',
        }
      }
      onPress={getOpener('products', line.productId)}>
      <ProgressBar
        total={quantity + cancelledQuantity}
        segments={[
          {value: receivedQuantity, color: 'navy'},
          {value: line.pendingQuantity, color: 'progress'},
        ]}
      />
    </ListRow>
  );
}

interface SegmentFooterProps {
  detail: Redacted<PurchaseOrderDetail>;
  segment: OrderSegment;
}

function SegmentFooter({
  detail: {order, moneyDocs, deliveries},
  segment,
}: SegmentFooterProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  switch (segment) {
    case 'lines':
      return (
        <DetailList
          details={[
            ...order.plans.map(({id, number}) => ({
              label: t('purchasing.plan'),
              value: number,
              onPress: getOpener('purchasePlans', id),
            })),
            {label: t('core.note'), value: order.note},
          ]}
        />
      );
    case 'payments':
      return moneyDocs.length > 0 ? (
        moneyDocs.map(moneyDoc => <MoneyDocListRow key={moneyDoc.id} moneyDoc={moneyDoc} />)
      ) : (
        <EmptyState icon="cash" message={t('purchasing.noPayments')} />
      );
    case 'deliveries':
      return deliveries.length > 0 ? (
        deliveries.map(note => <StockDocListRow key={note.id} note={note} />)
      ) : (
        <EmptyState icon="truck-outline" message={t('purchasing.noDeliveries')} />
      );
    case 'history':
      return <HistoryList collection="purchaseOrders" id={order.id} />;
  }
}

export interface PurchaseOrderBodyProps {
  detail: Redacted<PurchaseOrderDetail>;
  refetch: () => Promise<unknown>;
}

export function PurchaseOrderBody({detail, refetch}: PurchaseOrderBodyProps): ReactNode {
  const t = useTranslate();
  const [segment, setSegment] = useState<OrderSegment>('lines');
  const {lines, currency} = detail.order;
  return (
    <RowList
      source={{
        data: segment === 'lines' ? lines.map(line => ({...line, id: line.productId})) : [],
        refetch,
      }}
      renderRow={line => <OrderLineRow line={line} currency={currency} />}
      empty={null}
      header={
        <>
          <PurchaseOrderSummary {...detail} />
          <Segments
            value={segment}
            onChange={setSegment}
            options={[
              {value: 'lines', label: t('stockDocs.lines')},
              {value: 'payments', label: t('purchasing.payments')},
              {value: 'deliveries', label: t('purchasing.deliveries')},
              {value: 'history', label: t('core.historyTitle')},
            ]}
          />
        </>
      }
      footer={<SegmentFooter detail={detail} segment={segment} />}
    />
  );
}
