import {useState, type ReactNode} from 'react';
import {PURCHASE_ORDER_FILTERS} from '../../../domain/purchasing/operations';
import {PURCHASE_PLAN_STATUSES, type PurchasePlanStatus} from '../../../domain/purchasing/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Segments} from '../../components/blocks/Segments';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Screen} from '../../components/frame/Screen';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {PurchaseOrderListRow} from './PurchaseOrderListRow';
import {PurchasePlanList} from './PurchasePlanList';

export function PurchasingListScreen({
  navigation,
  route,
}: ScreenProps<'PurchasingList'>): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const [segment, setSegment] = useState<'plans' | 'orders'>(
    route.params?.segment ?? (canCall('purchasing.saveOrder') ? 'plans' : 'orders'),
  );
  const [planStatus, setPlanStatus] = useState<PurchasePlanStatus | undefined>('open');
  const [orderStatus, setOrderStatus] = useState(route.params?.status);
  const [period, setPeriod] = useState(route.params?.period);
  const orderFilters = {status: orderStatus, period};
  const showsPlans = segment === 'plans';
  const orders = usePagedQuery('purchasing.listOrders', showsPlans ? null : orderFilters);
  const exportPlansItem = useExportMenuItem('purchasing.listPlans', {status: planStatus});
  const exportOrdersItem = useExportMenuItem('purchasing.listOrders', orderFilters);

  const newPlanAction = canCall('purchasing.savePlan') && {
    label: t('purchasing.newPlan'),
    onPress: () => navigation.push('PurchasePlanForm', {}),
  };
  const newOrderAction = canCall('purchasing.saveOrder') && {
    label: t('purchasing.newOrder'),
    onPress: () => navigation.push('PurchaseOrderEditor', {}),
  };
  const createAction = showsPlans ? newPlanAction : newOrderAction;
  const segments = (
    <Segments
      value={segment}
      onChange={setSegment}
      options={[
        {value: 'plans', label: t('purchasing.plans')},
        {value: 'orders', label: t('purchasing.orders')},
      ]}
    />
  );

  return (
    <Screen
      title={t('purchasing.title')}
      actions={[createAction && {...createAction, icon: 'plus'}]}
      menu={[showsPlans ? exportPlansItem : exportOrdersItem]}>
      <Strip>
        {showsPlans ? (
          <StatusFilter
            statuses={PURCHASE_PLAN_STATUSES}
            getLabel={status => t(`purchasing.planStatuses.${status}`)}
            value={planStatus}
            onChange={setPlanStatus}
          />
        ) : (
          <>
            <StatusFilter
              statuses={PURCHASE_ORDER_FILTERS}
              getLabel={status => t(`purchasing.orderStatuses.${status}`)}
              value={orderStatus}
              onChange={setOrderStatus}
            />
            <PeriodFilter
              value={period}
              onChange={setPeriod}
              onClear={() => setPeriod(undefined)}
            />
          </>
        )}
      </Strip>
      {showsPlans ? (
        <PurchasePlanList status={planStatus} header={segments} createAction={newPlanAction} />
      ) : (
        <RowList
          header={segments}
          source={orders}
          renderRow={order => <PurchaseOrderListRow order={order} showsSupplier />}
          empty={{
            icon: 'truck-outline',
            message: t('purchasing.noOrders'),
            action: newOrderAction || newPlanAction,
          }}
        />
      )}
    </Screen>
  );
}
