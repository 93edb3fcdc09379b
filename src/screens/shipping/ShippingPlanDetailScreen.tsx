import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {getEntryName} from '../../../domain/company/directory';
import type {ImageFile} from '../../../domain/media/records';
import type {ShippingPlanDetail} from '../../../domain/shipping/operations';
import {isPlanOpen} from '../../../domain/shipping/shortfalls';
import {hasLocks, isPlanChangeable} from '../../../domain/shipping/stocking';
import {useApiQuery} from '../../api/useApiQuery';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {PhotoSourceSheet} from '../../components/photos/PhotoSourceSheet';
import {useAttachPhotos} from '../../components/photos/useAttachPhotos';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {DocumentSheet} from '../documents/DocumentSheet';
import {QuantitiesSheet} from '../stockDocs/QuantitiesSheet';
import {RescheduleSheet} from './RescheduleSheet';
import {ShippingPlanBody, type PlanSegment} from './ShippingPlanBody';
import {useStockingActions} from './useStockingActions';

const MIN_WIDTH_FOR_THREE_BUTTONS = 360;

interface ShippingPlanViewProps {
  detail: ShippingPlanDetail;
  refetch: () => Promise<unknown>;
}

function ShippingPlanView({detail, refetch}: ShippingPlanViewProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const getOpener = useRecordOpener();
  const attachPhotos = useAttachPhotos();
  const actions = useStockingActions(detail);
  const [segment, setSegment] = useState<PlanSegment>('lines');
  const [sheet, setSheet] = useState<'documents' | 'photo' | 'reschedule' | 'release' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const {plan, stockingLines} = detail;
  const link = {collection: 'shippingPlans', id: plan.id} as const;
  const isClerk = canCall('shipping.stock');
  const {width} = useWindowDimensions();
  const hasRoomForCamera = compact(actions).length < 2 || width >= MIN_WIDTH_FOR_THREE_BUTTONS;

  function addPhoto(file: ImageFile): Promise<unknown> {
    setSegment('photos');
    return attachPhotos(link, [file], '');
  }

  return (
    <Screen
      title={`${t(plan.backorderOf ? 'shipping.backorder' : 'shipping.plan')} ${plan.number}`}
      actions={[
        plan.status !== 'cancelled' && {
          icon: 'share-variant-outline',
          label: t('core.share'),
          onPress: () => setSheet('documents'),
        },
      ]}
      menu={[
        isPlanChangeable(plan) &&
          canCall('shipping.reschedule') && {
            icon: 'calendar-edit',
            label: t('shipping.reschedule'),
            onPress: () => setSheet('reschedule'),
          },
        isPlanChangeable(plan) &&
          isClerk &&
          hasLocks(plan) && {
            icon: 'lock-open-variant-outline',
            label: t('shipping.releaseLocks'),
            onPress: () => setSheet('release'),
          },
      ]}>
      <Strip>
        <StripItem
          icon="account-outline"
          label={plan.customerName}
          onPress={getOpener('customers', plan.customerId)}
        />
        <StripItem
          icon="cart-outline"
          label={`${plan.orderNumber} · ${getEntryName(company.warehouses, plan.warehouseId)}`}
          onPress={getOpener('orders', plan.orderId)}
        />
      </Strip>
      <ShippingPlanBody
        detail={detail}
        segment={segment === 'pickList' && !isPlanOpen(plan) ? 'lines' : segment}
        onSegmentChange={setSegment}
        refetch={refetch}
      />
      <ActionBar
        actions={actions}
        disc={
          isClerk &&
          isPlanOpen(plan) &&
          hasRoomForCamera &&
          segment !== 'photos' && {
            icon: 'camera-outline',
            label: t('media.addPhoto'),
            onPress: () => setSheet('photo'),
          }
        }
      />
      {sheet === 'documents' && <DocumentSheet source={link} onClose={closeSheet} />}
      {sheet === 'photo' && <PhotoSourceSheet onPick={addPhoto} onClose={closeSheet} />}
      {sheet === 'reschedule' && <RescheduleSheet plan={plan} onClose={closeSheet} />}
      {sheet === 'release' && (
        <QuantitiesSheet
          operation="shipping.releaseLocks"
          record={plan}
          label={t('shipping.releaseLocks')}
          message={t('shipping.releaseHelp')}
          fieldLabel={t('shipping.release')}
          startsAtZero={stockingLines.length > 1}
          lines={stockingLines
            .map(line => ({...line, quantity: line.lockedQuantity}))
            .filter(line => line.quantity > 0)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function ShippingPlanDetailScreen({route}: ScreenProps<'ShippingPlanDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('shipping.get', {id: route.params.id});
  return (
    <QueryScreen title={t('shipping.plan')} query={query}>
      {detail => <ShippingPlanView detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
