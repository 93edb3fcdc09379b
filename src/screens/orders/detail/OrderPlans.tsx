import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OrderSupply, VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {getOrderedQuantity} from '../../../../domain/orders/progress';
import {layout} from '../../../components/base/layout';
import {ProgressBar} from '../../../components/blocks/bars';
import {Paragraph} from '../../../components/blocks/containers';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {ButtonRow} from '../../../components/frame/ActionBar';
import type {Tone} from '../../../constants/theme';
import {useAccess} from '../../../hooks/useAccess';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatReference} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {AfterSaleListRow} from '../../afterSales/AfterSaleListRow';
import {OrderCollections} from '../../collections/OrderCollections';
import {ShippingPlanListRow} from '../../shipping/ShippingPlanListRow';
import {ShippingPlanSheet} from '../../shipping/ShippingPlanSheet';

const STAGE_TONES: Record<OrderSupply['stage'], Tone> = {
  planned: 'neutral',
  inProduction: 'warning',
  ordered: 'info',
  ended: 'success',
};

function SupplyRow({supply}: {supply: OrderSupply}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {name, productCount, stage, dueDate, quantity, receivedQuantity} = supply;
  return (
    <ListRow
      title={productCount > 1 ? t('orders.andMore', {text: name, count: productCount - 1}) : name}
      amount={t('orders.supply.received', {receivedQuantity, quantity})}
      facts={[
        t(`orders.supply.kinds.${supply.collection}`),
        formatReference(supply.number),
        stage !== 'ended' && dueDate && t('core.dueOn', {date: dueDate}),
      ]}
      pill={{label: t(`orders.supply.stages.${stage}`), tone: STAGE_TONES[stage]}}
      onPress={getOpener(supply.collection, supply.id)}>
      <ProgressBar segments={[{value: receivedQuantity, color: 'navy'}]} total={quantity} />
    </ListRow>
  );
}

export function OrderPlans({detail}: {detail: VisibleOrderDetail}): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const planSheet = useDisclosure();
  const {order, shipments, supplies} = detail;
  const canPlanShipping =
    order.status === 'closed' &&
    order.plannedQuantity < getOrderedQuantity(order) &&
    canCall('shipping.createPlan', order);
  if (order.status === 'draft') {
    return <Paragraph>{t('orders.noPlansYet')}</Paragraph>;
  }
  return (
    <>
      <OrderCollections order={order} items={detail.collectionItems} />
      <SectionHeading icon="ferry" title={t('orders.shipments')} />
      {shipments.map(shipment => (
        <ShippingPlanListRow key={shipment.id} plan={shipment} />
      ))}
      {shipments.length === 0 && <Paragraph>{t('orders.noShipments')}</Paragraph>}
      {canPlanShipping && (
        <View style={layout.block}>
          <ButtonRow
            actions={[
              {label: t('orders.createShippingPlan'), variant: 'primary', onPress: planSheet.open},
            ]}
          />
        </View>
      )}
      {supplies.length > 0 && (
        <SectionHeading icon="factory" title={t('orders.supply.title')} count={supplies.length} />
      )}
      {supplies.map(supply => (
        <SupplyRow key={supply.id} supply={supply} />
      ))}
      {planSheet.isOpen && <ShippingPlanSheet orderId={order.id} onClose={planSheet.close} />}
    </>
  );
}

export function OrderCases({afterSales}: Pick<VisibleOrderDetail, 'afterSales'>): ReactNode {
  const t = useTranslate();
  return (
    afterSales.length > 0 && (
      <>
        <SectionHeading
          icon="backup-restore"
          title={t('access.modules.afterSales')}
          count={afterSales.length}
        />
        {afterSales.map(afterSale => (
          <AfterSaleListRow key={afterSale.id} afterSale={afterSale} />
        ))}
      </>
    )
  );
}
