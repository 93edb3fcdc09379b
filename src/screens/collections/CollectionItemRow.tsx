import type {ReactNode} from 'react';
import {getListedAmount, type CollectionItem} from '../../../domain/collections/records';
import {isPositive} from '../../../domain/core/decimal';
import {ListRow} from '../../components/blocks/ListRow';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {describeItem, getItemPill} from './itemText';

interface CollectionItemRowProps {
  item: CollectionItem;
  /** Titles the row with the customer, for lists that span orders. */
  showsCustomer?: boolean;
}

export function CollectionItemRow({item, showsCustomer}: CollectionItemRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {currency, bankFee, paidDate} = item;
  return (
    <ListRow
      title={showsCustomer ? item.customerName : describeItem(item)}
      amount={formatMoney(getListedAmount(item), currency)}
      amountColor={item.status === 'reversed' || item.status === 'cancelled' ? 'muted' : undefined}
      facts={[
        showsCustomer && describeItem(item),
        formatReference(item.number),
        paidDate && formatDate(paidDate),
        isPositive(bankFee) && t('collections.bankFeeOf', {amount: bankFee, currency}),
      ]}
      pill={getItemPill(item)}
      onPress={getOpener('collectionItems', item.id)}
    />
  );
}
