import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {getEntryName} from '../../../domain/company/directory';
import type {PurchasePlanDetail} from '../../../domain/purchasing/operations';
import {isPlanEditable} from '../../../domain/purchasing/plans';
import type {PurchasePlan, PurchasePlanLine} from '../../../domain/purchasing/records';
import {toPurchasePlanRow, type PurchaseOrderRow} from '../../../domain/purchasing/rows';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import {ProgressBar} from '../../components/blocks/bars';
import {Paragraph} from '../../components/blocks/containers';
import {Figures} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {QueryScreen} from '../../components/states/QueryScreen';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDate, formatNumber, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {PurchaseOrderListRow} from './PurchaseOrderListRow';
import {describeDemand} from './PurchasePlanListRow';

function PlanLineRow({line}: {line: PurchasePlanLine}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {quantity, orderedQuantity, receivedQuantity} = line;
  return (
    <ListRow
      title={line.name}
      amount={formatUnits(quantity, line.unit)}
      facts={[
        line.sku,
        t('purchasing.orderedCount', {quantity: orderedQuantity}),
        t('purchasing.receivedCount', {quantity: receivedQuantity}),
      ]}
      onPress={getOpener('products', line.productId)}>
      <ProgressBar
        total={quantity}
        segments={[
          {value: receivedQuantity, color: 'navy'},
          {value: orderedQuantity - receivedQuantity, color: 'progress'},
        ]}
      />
    </ListRow>
  );
}

function PlanSummary({plan}: {plan: PurchasePlan}): ReactNode {
  const t = useTranslate();
  const {quantity, orderedQuantity, receivedQuantity} = toPurchasePlanRow(plan);
  return (
    <>
      {plan.status === 'cancelled' && (
        <Notice
          tone="danger"
          title={t('purchasing.planStatuses.cancelled')}
          detail={t('purchasing.cancelPlanHelp')}
        />
      )}
      <NextSteps steps={plan.pendingSteps} />
      <Figures
        figures={[
          {label: t('shipping.needed'), value: formatNumber(quantity)},
          {label: t('purchasing.planStatuses.ordered'), value: formatNumber(orderedQuantity)},
          {
            label: t('purchasing.received'),
            value: formatNumber(receivedQuantity),
            color: receivedQuantity === quantity ? 'green' : undefined,
          },
          plan.dueDate && {label: t('purchasing.neededBy'), value: formatDate(plan.dueDate, 'day')},
        ]}
      />
      {plan.note !== '' && <Paragraph variant="body">{plan.note}</Paragraph>}
    </>
  );
}

function PlanOrders({orders}: {orders: readonly Redacted<PurchaseOrderRow>[]}): ReactNode {
  const t = useTranslate();
  return (
    orders.length > 0 && (
      <>
        <SectionHeading icon="truck-outline" title={t('purchasing.orders')} count={orders.length} />
        {orders.map(order => (
          <PurchaseOrderListRow key={order.id} order={order} showsSupplier />
        ))}
      </>
    )
  );
}

interface PurchasePlanViewProps extends Redacted<PurchasePlanDetail> {
  refetch: () => Promise<unknown>;
}

function PurchasePlanView({plan, orders, refetch}: PurchasePlanViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const getOpener = useRecordOpener();
  const cancelSheet = useDisclosure();
  const acknowledge = useCommand('purchasing.acknowledgeArrival');
  const [segment, setSegment] = useState<'lines' | 'history'>('lines');
  const {id, version, demand} = plan;
  const isOpen = plan.status === 'open';
  return (
    <Screen
      title={`${t('purchasing.plan')} ${plan.number}`}
      menu={[
        isPlanEditable(plan) &&
          canCall('purchasing.savePlan', plan) && {
            icon: 'pencil-outline',
            label: t('core.edit'),
            onPress: () => navigation.push('PurchasePlanForm', {id}),
          },
        isOpen &&
          canCall('purchasing.cancelPlan', plan) && {
            icon: 'close-circle-outline',
            label: t('purchasing.cancelPlan'),
            isDestructive: true,
            onPress: cancelSheet.open,
          },
      ]}>
      <Strip>
        <StripItem
          icon="link-variant"
          label={describeDemand(demand)}
          onPress={demand ? getOpener(demand.collection, demand.id) : undefined}
        />
        <StripItem icon="warehouse" label={getEntryName(company.warehouses, plan.warehouseId)} />
      </Strip>
      <RowList
        source={{
          data: segment === 'lines' ? plan.lines.map(line => ({...line, id: line.productId})) : [],
          refetch,
        }}
        renderRow={line => <PlanLineRow line={line} />}
        empty={null}
        header={
          <>
            <PlanSummary plan={plan} />
            <Segments
              value={segment}
              onChange={setSegment}
              options={[
                {value: 'lines', label: t('stockDocs.lines')},
                {value: 'history', label: t('core.historyTitle')},
              ]}
            />
          </>
        }
        footer={
          segment === 'lines' ? (
            <PlanOrders orders={orders} />
          ) : (
            <HistoryList collection="purchasePlans" id={id} />
          )
        }
      />
      <ActionBar
        actions={[
          plan.hasArrivals &&
            canCall('purchasing.acknowledgeArrival', plan) && {
              ...acknowledge.buttonProps,
              label: t('purchasing.steps.acknowledgeArrival.approve'),
              variant: 'secondary',
              onPress: () => acknowledge.run({id, version}),
            },
          isOpen &&
            canCall('purchasing.saveOrder') && {
              label: t('purchasing.createOrder'),
              onPress: () => navigation.push('PurchaseOrderEditor', {planIds: [id]}),
            },
        ]}
      />
      {cancelSheet.isOpen && (
        <ReasonSheet
          operation="purchasing.cancelPlan"
          record={plan}
          label={t('purchasing.cancelPlan')}
          message={t('purchasing.cancelPlanHelp')}
          onClose={cancelSheet.close}
        />
      )}
    </Screen>
  );
}

export function PurchasePlanDetailScreen({route}: ScreenProps<'PurchasePlanDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('purchasing.getPlan', {id: route.params.id});
  return (
    <QueryScreen title={t('purchasing.plan')} query={query}>
      {detail => <PurchasePlanView {...detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
