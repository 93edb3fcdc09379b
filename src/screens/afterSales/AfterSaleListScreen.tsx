import {useState, type ReactNode} from 'react';
import {AFTER_SALE_STATUSES, type AfterSaleStatus} from '../../../domain/afterSales/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Screen} from '../../components/frame/Screen';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {AfterSaleListRow} from './AfterSaleListRow';
import {CompletedOrderPicker} from './CompletedOrderPicker';

export function AfterSaleListScreen({navigation}: ScreenProps<'AfterSaleList'>): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const orderPicker = useDisclosure();
  const [status, setStatus] = useState<AfterSaleStatus>();
  const cases = usePagedQuery('afterSales.list', {status});
  const exportItem = useExportMenuItem('afterSales.list', {status});
  const createAction = canCall('afterSales.open') &&
    canCall('orders.list') && {label: t('afterSales.new'), onPress: orderPicker.open};
  return (
    <Screen
      title={t('afterSales.title')}
      actions={[createAction && {...createAction, icon: 'plus'}]}
      menu={[exportItem]}>
      <Strip>
        <StatusFilter
          statuses={AFTER_SALE_STATUSES}
          getLabel={value => t(`afterSales.statuses.${value}`)}
          value={status}
          onChange={setStatus}
        />
      </Strip>
      <RowList
        source={cases}
        renderRow={afterSale => <AfterSaleListRow afterSale={afterSale} showsCustomer />}
        empty={{icon: 'backup-restore', message: t('afterSales.empty'), action: createAction}}
      />
      {orderPicker.isOpen && (
        <CompletedOrderPicker
          onPick={orderId => navigation.push('AfterSaleForm', {orderId})}
          onClose={orderPicker.close}
        />
      )}
    </Screen>
  );
}
