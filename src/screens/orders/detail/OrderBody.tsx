import {useState, type ReactElement, type ReactNode} from 'react';
import type {VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {Segments} from '../../../components/blocks/Segments';
import {HistoryList} from '../../../components/records/HistoryList';
import {QueuedSaveNotice} from '../../../components/records/QueuedSaveNotice';
import {RowList} from '../../../components/states/RowList';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../../navigation/useAppNavigation';
import {QuoteLineRow} from '../../quotes/QuoteLineRow';
import {TermsSection} from '../TermsSection';
import {ContainerSection} from './ContainerSection';
import {OrderFigures} from './OrderFigures';
import {CancelledLines, CostSection, OrderLineRow} from './OrderLines';
import {PackedLineRow, PackingSummary, usePacking} from './OrderPacking';
import {OrderCases, OrderPlans} from './OrderPlans';
import {OrderProgress} from './OrderProgress';
import {OrderTeam} from './OrderTeam';

const SEGMENTS = ['lines', 'plans', 'packing', 'team', 'history'] as const;

interface OrderBodyProps {
  detail: VisibleOrderDetail;
  refetch: () => Promise<unknown>;
  onSharePackingList: () => void;
}

export function OrderBody({detail, refetch, onSharePackingList}: OrderBodyProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getOpener = useRecordOpener();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('lines');
  const {order, containerSizes} = detail;
  const packing = usePacking(order.lines);
  const showsLines = segment === 'lines' || segment === 'packing';

  function renderLine(line: (typeof packing.lines)[number]): ReactElement {
    if (segment === 'packing') {
      return <PackedLineRow line={line} />;
    }
    return order.status === 'draft' ? (
      <QuoteLineRow line={line} currency={order.currency} showsStock />
    ) : (
      <OrderLineRow line={line} detail={detail} />
    );
  }

  return (
    <RowList
      source={{data: showsLines ? packing.lines : [], refetch}}
      renderRow={renderLine}
      empty={null}
      header={
        <>
          <QueuedSaveNotice
            command="orders.save"
            id={order.id}
            onEdit={() => navigation.push('OrderEditor', {id: order.id})}
          />
          <OrderProgress detail={detail} onShowPlans={() => setSegment('plans')} />
          <OrderFigures order={order} />
          <Segments
            options={SEGMENTS.map(value => ({value, label: t(`orders.segments.${value}`)}))}
            value={segment}
            onChange={setSegment}
          />
          {segment === 'lines' && (
            <>
              <OrderCases afterSales={detail.afterSales} />
              <SectionHeading
                icon="cube-outline"
                title={t('orders.segments.lines')}
                count={order.lines.length}
              />
            </>
          )}
          {segment === 'plans' && <OrderPlans detail={detail} />}
          {segment === 'packing' && (
            <PackingSummary
              packing={packing}
              sizes={containerSizes}
              onShare={order.status === 'cancelled' ? undefined : onSharePackingList}
            />
          )}
          {segment === 'team' && <OrderTeam order={order} />}
          {segment === 'history' && <HistoryList collection="orders" id={order.id} />}
        </>
      }
      footer={
        segment === 'lines' && (
          <>
            <CancelledLines order={order} />
            <CostSection order={order} />
            {packing.totals.cartonCount !== null && (
              <ContainerSection packing={packing} sizes={containerSizes} />
            )}
            <TermsSection
              record={order}
              details={[
                {
                  label: t('quotes.quote'),
                  value: order.quoteNumber,
                  onPress: getOpener('quotes', order.quoteId),
                },
              ]}
            />
          </>
        )
      }
    />
  );
}
