import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {LastPurchasePrice} from '../../../domain/suppliers/lastPrices';
import type {SupplierDetail, SupplierRow} from '../../../domain/suppliers/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {usePagedQuery} from '../../api/usePagedQuery';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {HistoryList} from '../../components/records/HistoryList';
import {QueryScreen} from '../../components/states/QueryScreen';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {formatCountry, formatDate, formatPrice, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {ContactRow} from '../customers/ContactRow';
import {PurchaseOrderListRow} from '../purchasing/PurchaseOrderListRow';

function SupplierDetails({supplier}: {supplier: SupplierRow}): ReactNode {
  const t = useTranslate();
  const {representative, phone, email} = supplier;
  return (
    <>
      <ContactRow contact={{name: representative, phone, email}} />
      <DetailList
        details={[
          {label: t('suppliers.address'), value: supplier.address},
          {label: t('suppliers.bankDetails'), value: supplier.bankDetails},
          {label: t('core.note'), value: supplier.note},
        ]}
      />
    </>
  );
}

function LastPriceRow({price}: {price: Redacted<LastPurchasePrice>}): ReactNode {
  const getOpener = useRecordOpener();
  return (
    <ListRow
      title={price.name}
      amount={formatPrice(price.purchasePrice, price.currency)}
      facts={[price.sku, formatDate(price.date), formatReference(price.orderNumber)]}
      onPress={getOpener('purchaseOrders', price.orderId)}
    />
  );
}

interface SupplierViewProps {
  detail: Redacted<SupplierDetail>;
  refetch: () => Promise<unknown>;
}

function SupplierView({detail, refetch}: SupplierViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const [segment, setSegment] = useState<'orders' | 'prices' | 'history'>('orders');
  const {supplier, orders, hasMoreOrders, lastPurchasePrices} = detail;
  const pagedOrders = usePagedQuery(
    'purchasing.listOrders',
    hasMoreOrders ? {supplierId: supplier.id} : null,
  );
  const header = (
    <>
      <SupplierDetails supplier={supplier} />
      <Segments
        value={segment}
        onChange={setSegment}
        options={[
          {value: 'orders', label: t('purchasing.orders')},
          lastPurchasePrices && {value: 'prices', label: t('suppliers.lastPrices')},
          {value: 'history', label: t('core.historyTitle')},
        ]}
      />
    </>
  );
  return (
    <Screen
      title={supplier.name}
      actions={[
        canCall('suppliers.save') && {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: () => navigation.push('SupplierForm', {id: supplier.id}),
        },
      ]}>
      <Strip>
        {supplier.country && <StripItem icon="earth" label={formatCountry(supplier.country)} />}
        <StripItem icon="cash" label={t('suppliers.billsIn', {currency: supplier.currency})} />
      </Strip>
      {segment === 'orders' && (
        <RowList
          header={header}
          source={hasMoreOrders ? pagedOrders : {data: orders, refetch}}
          renderRow={order => <PurchaseOrderListRow order={order} />}
          empty={{icon: 'truck-outline', message: t('suppliers.noOrders')}}
        />
      )}
      {segment === 'prices' && (
        <RowList
          header={header}
          source={{
            data: lastPurchasePrices?.map(price => ({...price, id: price.productId})),
            refetch,
          }}
          renderRow={price => <LastPriceRow price={price} />}
          empty={{icon: 'tag-outline', message: t('suppliers.noPrices')}}
        />
      )}
      {segment === 'history' && (
        <ScrollBody>
          {header}
          <HistoryList collection="suppliers" id={supplier.id} />
        </ScrollBody>
      )}
      <ActionBar
        actions={[
          canCall('purchasing.saveOrder') && {
            label: t('purchasing.newOrder'),
            onPress: () =>
              navigation.push('PurchaseOrderEditor', {
                supplier: pick(supplier, ['id', 'name', 'currency']),
              }),
          },
        ]}
      />
    </Screen>
  );
}

export function SupplierDetailScreen({route}: ScreenProps<'SupplierDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('suppliers.get', {id: route.params.id});
  return (
    <QueryScreen title={t('suppliers.supplier')} query={query}>
      {detail => <SupplierView detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
