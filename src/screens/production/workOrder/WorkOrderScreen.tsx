import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {useApiQuery} from '../../../api/useApiQuery';
import {Paragraph} from '../../../components/blocks/containers';
import {Figures} from '../../../components/blocks/Figures';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {ActionBar} from '../../../components/frame/ActionBar';
import {Screen} from '../../../components/frame/Screen';
import {ScrollBody} from '../../../components/frame/ScrollBody';
import {ProductStrip, Strip, StripItem} from '../../../components/frame/Strip';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {useTranslate} from '../../../locales/i18n';
import type {ScreenProps} from '../../../navigation/types';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {formatStepPosition, toCountFigure} from '../productionText';
import {useWorkEntry} from './useWorkEntry';
import {useWorkOrderActions} from './useWorkOrderActions';
import {WorkOrderBatches} from './WorkOrderBatches';
import {WorkOrderDetails} from './WorkOrderDetails';
import {WorkOrderMaterials} from './WorkOrderMaterials';
import {WorkPanel} from './WorkPanel';

/** Says why a running work order has nothing to report. */
function WaitingNotice({workOrder}: {workOrder: Redacted<WorkOrderDetail>}): ReactNode {
  const t = useTranslate();
  if (workOrder.queue === 'upcoming') {
    return (
      <Notice
        tone="info"
        icon="timer-sand"
        title={t('production.workOrder.waitingForStep', {step: workOrder.previousStepName})}
        detail={t('production.workOrder.waitingForStepHelp')}
      />
    );
  }
  return (
    workOrder.status === 'reported' && (
      <Notice
        tone="info"
        icon="timer-sand"
        title={t('production.workOrder.waitingForInspection')}
      />
    )
  );
}

interface WorkOrderPageProps {
  workOrder: Redacted<WorkOrderDetail>;
  onRefresh: () => Promise<unknown>;
}

function WorkOrderPage({workOrder, onRefresh}: WorkOrderPageProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const entry = useWorkEntry(workOrder);
  const {menu, returnItem, assignItem, sheet} = useWorkOrderActions(workOrder);
  const {step} = workOrder;
  return (
    <Screen title={t('production.workOrder.title', {number: workOrder.number})} menu={menu}>
      <ProductStrip
        sku={workOrder.sku}
        name={workOrder.name}
        onPress={getOpener('products', workOrder.productId)}
      />
      <Strip>
        <StripItem icon="cog-outline" label={formatStepPosition(workOrder)} />
        <StripItem icon="calendar" label={t('core.dueOn', {date: workOrder.dueDate})} />
      </Strip>
      <ScrollBody onRefresh={onRefresh}>
        <Figures
          figures={[
            toCountFigure(t('production.ready'), workOrder.readyQuantity, 'navy'),
            toCountFigure(t('production.reported'), step.reportedQuantity),
            toCountFigure(t('production.passed'), step.passedQuantity, 'green'),
            toCountFigure(
              t('production.scrapped'),
              step.scrappedQuantity + step.abandonedQuantity,
              'red',
            ),
          ]}
        />
        <WaitingNotice workOrder={workOrder} />
        {workOrder.queue !== null && workOrder.rejectionReason !== '' && (
          <Notice
            tone="danger"
            title={t('production.rejection.notice')}
            detail={workOrder.rejectionReason}
          />
        )}
        {entry && <WorkPanel workOrder={workOrder} entry={entry} />}
        <WorkOrderMaterials
          workOrder={workOrder}
          drawQuantity={(entry?.kind === 'draw' && !entry.errorMessage && entry.quantity) || 0}
          onReturn={returnItem?.onPress}
        />
        {workOrder.instructions !== '' && (
          <>
            <SectionHeading
              icon="text-box-outline"
              title={t('production.workOrder.instructions')}
            />
            <Paragraph variant="body" selectable>
              {workOrder.instructions}
            </Paragraph>
          </>
        )}
        <WorkOrderBatches batches={workOrder.batches} />
        <WorkOrderDetails workOrder={workOrder} />
      </ScrollBody>
      <ActionBar actions={[entry?.button ?? (assignItem && {...assignItem, variant: 'primary'})]} />
      {sheet}
    </Screen>
  );
}

export function WorkOrderScreen({route}: ScreenProps<'WorkOrderDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('production.getWorkOrder', {id: route.params.id});
  return (
    <QueryScreen title={t('production.workOrder.name')} query={query}>
      {workOrder => <WorkOrderPage workOrder={workOrder} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
