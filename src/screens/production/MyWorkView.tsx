import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {WorkOrderRow} from '../../../domain/production/replies';
import type {WorkQueue} from '../../../domain/production/workOrderOperations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {getDuePill} from '../../components/base/commonPills';
import type {PillProps} from '../../components/base/Pill';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RowList} from '../../components/states/RowList';
import {useRefreshOnTaskChange} from '../../components/states/useRefreshOnTaskChange';
import {useAccess} from '../../hooks/useAccess';
import {formatReference, formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {getWorkKinds} from './workOrder/workKinds';

function getWorkPill(workOrder: WorkOrderRow): PillProps {
  if (workOrder.queue === 'upcoming') {
    return {label: translate('production.myWork.waiting'), tone: 'neutral'};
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

interface MyWorkViewProps {
  queue: WorkQueue;
  onQueueChange: (queue: WorkQueue) => void;
}

/** The work orders in the caller's scope that have units waiting, soonest due first. */
export function MyWorkView({queue, onQueueChange}: MyWorkViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const hasOutput = useAccess().canCall('production.listMyOutput');
  const workOrders = usePagedQuery('production.listWorkOrders', {queue});
  useRefreshOnTaskChange('production.listWorkOrders');
  const otherQueue = queue === 'ready' ? 'upcoming' : 'ready';
  return (
    <RowList
      source={workOrders}
      header={
        <>
          {hasOutput && (
            <Notice
              tone="info"
              icon="cash-multiple"
              title={t('production.output.link')}
              onPress={() => navigation.push('MyOutput')}
            />
          )}
          <SectionHeading
            icon="hammer-wrench"
            title={t(`production.myWork.queues.${queue}`)}
            count={workOrders.hasNextPage ? undefined : workOrders.data?.length}
            action={{
              label: t(`production.myWork.queues.${otherQueue}`),
              onPress: () => onQueueChange(otherQueue),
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
          onPress: () => onQueueChange(otherQueue),
        },
      }}
    />
  );
}
