import {useState, type ReactNode} from 'react';
import type {DocumentKind} from '../../../domain/documents/kinds';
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
import {useOrderActions} from './detail/useOrderActions';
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
  const [sharedKind, setSharedKind] = useState<DocumentKind>();
  const actions = useOrderActions(order, () => setSharedKind('proformaInvoice'));
  return (
    <Screen
      title={t('orders.detailTitle', {number: order.number})}
      actions={actions.barActions}
      menu={actions.menu}>
      <PartyStrip record={order} />
      <OrderBody
        detail={{...detail, order}}
        refetch={refetch}
        onSharePackingList={() => setSharedKind('packingList')}
      />
      <SalesTotalsBand label={t('orders.grandTotal')} amounts={order} />
      <ActionBar actions={actions.buttons} />
      {actions.overlays}
      {sharedKind && (
        <DocumentSheet
          source={{collection: 'orders', id: order.id}}
          kind={sharedKind}
          onClose={() => setSharedKind(undefined)}
        />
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
