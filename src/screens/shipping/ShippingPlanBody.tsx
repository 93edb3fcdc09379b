import {xor} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {createQuantityLookup} from '../../../domain/core/productLines';
import type {ShippingPlanDetail} from '../../../domain/shipping/operations';
import {isPlanOpen} from '../../../domain/shipping/shortfalls';
import {hasLocks} from '../../../domain/shipping/stocking';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {HistoryList} from '../../components/records/HistoryList';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {StockDocListRow} from '../stockDocs/StockDocListRow';
import {PickListRow} from './PickListRow';
import {ShippingPlanListRow} from './ShippingPlanListRow';
import {ShippingPlanSummary} from './ShippingPlanSummary';
import {StockingLineRow} from './StockingLineRow';

export type PlanSegment = 'lines' | 'pickList' | 'photos' | 'history';

function RelatedDocuments({outbound, relatedPlans}: ShippingPlanDetail): ReactNode {
  const t = useTranslate();
  if (!outbound && relatedPlans.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading icon="link-variant" title={t('shipping.related')} />
      {outbound && <StockDocListRow note={outbound} />}
      {relatedPlans.map(plan => (
        <ShippingPlanListRow key={plan.id} plan={plan} />
      ))}
    </>
  );
}

function SegmentFooter({
  detail,
  segment,
}: {
  detail: ShippingPlanDetail;
  segment: PlanSegment;
}): ReactNode {
  const t = useTranslate();
  const {plan} = detail;
  switch (segment) {
    case 'lines':
      return <RelatedDocuments {...detail} />;
    case 'pickList':
      return (
        <Paragraph>{t(hasLocks(plan) ? 'shipping.pickHelp' : 'shipping.nothingToPick')}</Paragraph>
      );
    case 'photos':
      return (
        <>
          <SectionHeading
            icon="camera-outline"
            title={t('shipping.stockingPhotos')}
            count={plan.photos.length}
          />
          <RecordPhotos
            collection="shippingPlans"
            id={plan.id}
            photos={plan.photos}
            isReadOnly={plan.status === 'cancelled'}
          />
          <Paragraph>{t('shipping.photosHelp')}</Paragraph>
        </>
      );
    case 'history':
      return <HistoryList collection="shippingPlans" id={plan.id} />;
  }
}

interface ShippingPlanBodyProps {
  detail: ShippingPlanDetail;
  segment: PlanSegment;
  onSegmentChange: (segment: PlanSegment) => void;
  refetch: () => Promise<unknown>;
}

export function ShippingPlanBody({
  detail,
  segment,
  onSegmentChange,
  refetch,
}: ShippingPlanBodyProps): ReactNode {
  const t = useTranslate();
  const [pickedIds, setPickedIds] = useState<string[]>([]);
  const {plan} = detail;
  const getIncoming = createQuantityLookup(plan.supplies, supply => supply.incomingQuantity);
  const lines = detail.stockingLines.map(line => ({...line, id: line.productId}));
  const rowsBySegment = {
    lines,
    pickList: lines.filter(line => line.lockedQuantity > 0),
    photos: [],
    history: [],
  };
  return (
    <RowList
      source={{data: rowsBySegment[segment], refetch}}
      renderRow={line =>
        segment === 'pickList' ? (
          <PickListRow
            line={line}
            isPicked={pickedIds.includes(line.id)}
            onToggle={() => setPickedIds(xor(pickedIds, [line.id]))}
          />
        ) : (
          <StockingLineRow
            line={line}
            incomingQuantity={getIncoming(line.id)}
            isOpen={isPlanOpen(plan)}
          />
        )
      }
      empty={null}
      header={
        <>
          <ShippingPlanSummary {...detail} />
          <Segments
            value={segment}
            onChange={onSegmentChange}
            options={[
              {value: 'lines', label: t('stockDocs.lines')},
              isPlanOpen(plan) && {value: 'pickList', label: t('shipping.pickList')},
              {value: 'photos', label: t('shipping.photos')},
              {value: 'history', label: t('core.historyTitle')},
            ]}
          />
        </>
      }
      footer={<SegmentFooter detail={detail} segment={segment} />}
    />
  );
}
