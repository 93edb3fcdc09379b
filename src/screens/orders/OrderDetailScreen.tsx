import {useState, type ReactNode} from 'react';
import {addCurrentStock} from '../../../domain/orders/currentStock';
import type {VisibleOrderDetail} from '../../../domain/orders/orderDetail';
import {useApiQuery} from '../../api/useApiQuery';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {DocumentSheet} from '../documents/DocumentSheet';
import {OrderBody} from './detail/OrderBody';
import {useOrderActions, type OrderDocument} from './detail/useOrderActions';
import {PartyStrip} from './PartyStrip';
import {SalesTotalsBand} from './salesTotals';

function LoadedOrder({
  detail,
  refetch,
}: {
  detail: VisibleOrderDetail;
  refetch: () => Promise<unknown>;
}): ReactNode {
  const t = useTranslate();
  const order = {...detail.order, lines: addCurrentStock(detail.order.lines, detail.currentStock)};
  const [sharedDocument, setSharedDocument] = useState<OrderDocument>();
  const actions = useOrderActions(detail, setSharedDocument);
  return (
    <Screen
      title={t('orders.detailTitle', {number: order.number})}
      actions={actions.barActions}
      menu={actions.menu}>
      <PartyStrip record={order} />
      <OrderBody
        detail={{...detail, order}}
        refetch={refetch}
        onSharePackingList={() =>
          setSharedDocument({source: {collection: 'orders', id: order.id}, kind: 'packingList'})
        }
      />
      <SalesTotalsBand label={t('orders.grandTotal')} amounts={order} />
      <ActionBar actions={actions.buttons} />
      {actions.overlays}
      {sharedDocument && (
        <DocumentSheet {...sharedDocument} onClose={() => setSharedDocument(undefined)} />
      )}
    </Screen>
  );
}

export function OrderDetailScreen({route}: ScreenProps<'OrderDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('orders.get', {id: route.params.id});
  return (
    <QueryScreen title={t('orders.order')} query={query}>
      {detail => <LoadedOrder detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
