import type {ReactNode} from 'react';
import type {Order} from '../../../domain/orders/records';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {Strip, StripItem} from '../frame/Strip';

interface OrderStripProps {
  order: Pick<Order, 'id' | 'number' | 'customerId' | 'customerName'>;
}

export function OrderStrip({order}: OrderStripProps): ReactNode {
  const getOpener = useRecordOpener();
  return (
    <Strip>
      <StripItem
        icon="account-outline"
        label={order.customerName}
        onPress={getOpener('customers', order.customerId)}
      />
      <StripItem icon="cart-outline" label={order.number} onPress={getOpener('orders', order.id)} />
    </Strip>
  );
}
