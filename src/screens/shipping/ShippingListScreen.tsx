import {useState, type ReactNode} from 'react';
import {SHIPPING_FILTERS, type ShippingFilter} from '../../../domain/shipping/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Screen} from '../../components/frame/Screen';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {ShippingPlanListRow} from './ShippingPlanListRow';

export function ShippingListScreen({navigation, route}: ScreenProps<'ShippingList'>): ReactNode {
  const t = useTranslate();
  const {hasModule} = useAccess();
  const [status, setStatus] = useState<ShippingFilter | undefined>(route.params?.status ?? 'open');
  const [period, setPeriod] = useState(route.params?.period);
  const plans = usePagedQuery('shipping.list', {status, period});
  const exportItem = useExportMenuItem('shipping.list', {status, period});
  const notesLink = {label: t('stockDocs.title'), onPress: () => navigation.push('StockDocList')};
  const ordersLink = {label: t('shipping.openOrders'), onPress: () => navigation.push('OrderList')};
  return (
    <Screen
      title={t('shipping.title')}
      menu={[{...notesLink, icon: 'file-document-outline', isLink: true}, exportItem]}>
      <Strip>
        <StatusFilter
          statuses={SHIPPING_FILTERS}
          getLabel={value => t(`shipping.statuses.${value}`)}
          value={status}
          onChange={setStatus}
        />
        {status === 'shipped' && (
          <PeriodFilter value={period} onChange={setPeriod} onClear={() => setPeriod(undefined)} />
        )}
      </Strip>
      <RowList
        source={plans}
        renderRow={plan => <ShippingPlanListRow plan={plan} showsCustomer />}
        empty={{
          icon: 'ferry',
          message: t('shipping.empty'),
          action: hasModule('orders') ? ordersLink : notesLink,
        }}
      />
    </Screen>
  );
}
