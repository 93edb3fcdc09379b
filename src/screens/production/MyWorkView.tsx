import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {WorkOrderRow} from '../../../domain/production/replies';
import {usePagedQuery} from '../../api/usePagedQuery';
import {getDuePill} from '../../components/base/commonPills';
import type {PillProps} from '../../components/base/Pill';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RowList} from '../../components/states/RowList';
import {useRefreshOnTaskChange} from '../../components/states/useRefreshOnTaskChange';
import {formatReference, formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import type {WorkFilterProps} from './MyWorkFilters';
import {getWorkKinds} from './workOrder/workKinds';

function getWorkPill(workOrder: WorkOrderRow): PillProps {
  if (workOrder.queue === 'upcoming') {
    return {label: translate('production.myWork.waiting'), tone: 'neutral'};
  }
  if (workOrder.rejectionReason !== '') {
    return {label: translate('production.rejection.pill'), tone: 'danger'};
  }
  const [kind = 'draw'] = getWorkKinds(workOrder);
  return {
    label: translate(`production.myWork.next.${kind}`),
    tone: kind === 'report' ? 'success' : 'warning',
  };
}

function WorkOrderListRow({workOrder}: {workOrder: WorkOrderRow}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  return (
    <ListRow
      title={`${workOrder.sku} ${workOrder.name}`}
      amount={formatUnits(
        workOrder.readyQuantity || workOrder.quantity - workOrder.reportedQuantity,
        workOrder.unit,
      )}
      facts={[
        formatReference(workOrder.number),
        workOrder.stepName,
        getDuePill(workOrder.dueDate).label,
        getEntryName(company.members, workOrder.ownerId),
        workOrder.reportedQuantity > 0 &&
          t('production.counts.reported', {quantity: workOrder.reportedQuantity}),
      ]}
      pill={getWorkPill(workOrder)}
      onPress={() => navigation.push('WorkOrderDetail', {id: workOrder.id})}>
      <ProgressBar
        total={workOrder.quantity}
        segments={[{value: workOrder.reportedQuantity, color: 'navy'}]}
      />
    </ListRow>
  );
}

/** The work orders in the caller's scope that have units waiting, soonest due first. */
export function MyWorkView({filter, onFilterChange}: WorkFilterProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const workOrders = usePagedQuery('production.listWorkOrders', filter);
  useRefreshOnTaskChange('production.listWorkOrders');
  const {queue} = filter;
  const otherQueue = queue === 'ready' ? 'upcoming' : 'ready';
  const showOtherQueue = (): void => onFilterChange({...filter, queue: otherQueue});
  return (
    <RowList
      source={workOrders}
      header={
        <>
          <Notice
            tone="info"
            icon="cash-multiple"
            title={t('production.output.link')}
            onPress={() => navigation.push('WorkerOutput')}
          />
          <SectionHeading
            icon="hammer-wrench"
            title={t(`production.myWork.queues.${queue}`)}
            count={workOrders.hasNextPage ? undefined : workOrders.data?.length}
            action={{
              label: t(`production.myWork.queues.${otherQueue}`),
              onPress: showOtherQueue,
            }}
          />
        </>
      }
      renderRow={workOrder => <WorkOrderListRow workOrder={workOrder} />}
      empty={{
        icon: 'hammer-wrench',
        message: t(`production.myWork.empty.${queue}`),
        action: {
          label: t(`production.myWork.show.${otherQueue}`),
          onPress: showOtherQueue,
        },
      }}
    />
  );
}
