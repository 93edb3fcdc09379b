import {useQuery} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import type {CollectionPlan} from '../../../domain/collections/operations';
import {isUnpaid} from '../../../domain/collections/records';
import {useApi} from '../../api/ApiClient';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {PaymentForm} from './PaymentForm';

/** Chooses the item once, so that a reload never moves what was typed to another item. */
function ItemPaymentForm({order, items, itemId}: CollectionPlan & {itemId?: string}): ReactNode {
  const [selectedId] = useState(itemId ?? items.find(isUnpaid)?.id);
  return (
    <PaymentForm order={order} items={items} item={items.find(item => item.id === selectedId)} />
  );
}

export function PaymentFormScreen({route}: ScreenProps<'PaymentForm'>): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const {orderId, itemId} = route.params;
  const query = useQuery<CollectionPlan>({
    queryKey: ['paymentForm', route.key],
    // A role may see an item without seeing its order.
    queryFn: () =>
      itemId
        ? api.call('collections.get', {id: itemId})
        : api.call('collections.getPlan', {id: orderId}),
    // A cached plan could prefill an item that has since been paid.
    persister: undefined,
  });
  return (
    <QueryScreen title={t('collections.submitPayment')} query={query}>
      {({order, items}) => <ItemPaymentForm order={order} items={items} itemId={itemId} />}
    </QueryScreen>
  );
}
