import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {
  getOrderDependencies,
  getOrderStages,
  type Dependency,
} from '../../../../domain/orders/nextSteps';
import type {OrderSupply, VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {getDuePill} from '../../../components/base/commonPills';
import {Notice} from '../../../components/blocks/Notice';
import {StageBar} from '../../../components/blocks/StageBar';
import {NextSteps} from '../../../components/records/NextSteps';
import {describeAssignee, describeStep} from '../../../locales/describe';
import {formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {getToday} from '../../../store/companyClock';
import {useCaller} from '../../../store/MemberContext';

const SUPPLY_ASSIGNEES = {productionPlans: 'planProduction', purchasePlans: 'purchase'} as const;

interface OrderProgressProps {
  detail: VisibleOrderDetail;
  onShowPlans: () => void;
}

function describeWait({collection, productCount, incomingQuantity, unit}: OrderSupply): string {
  const shortage =
    productCount === 1
      ? formatUnits(incomingQuantity, unit)
      : translate('orders.supply.productCount', {count: productCount});
  return translate(`orders.supply.waiting.${collection}`, {shortage});
}

function DependencyNotice({
  dependency,
  onShowPlans,
}: {
  dependency: Dependency;
  onShowPlans: () => void;
}): ReactNode {
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  const {link} = dependency;
  const {assignee, dueDate} =
    dependency.kind === 'step'
      ? dependency.step
      : {...dependency.supply, assignee: SUPPLY_ASSIGNEES[dependency.supply.collection]};
  return (
    <Notice
      icon="arrow-right-circle-outline"
      tone={dueDate && dueDate < getToday() ? 'danger' : 'warning'}
      title={
        dependency.kind === 'step'
          ? describeStep(dependency.step.type, 'title')
          : describeWait(dependency.supply)
      }
      detail={compact([
        describeAssignee(company, assignee),
        link.number,
        dueDate && getDuePill(dueDate).label,
      ]).join(' · ')}
      onPress={getOpener(link.collection, link.id) ?? onShowPlans}
    />
  );
}

/** The stage bar, and a card for each thing that the order waits for. */
export function OrderProgress({detail, onShowPlans}: OrderProgressProps): ReactNode {
  const t = useTranslate();
  const {status, endReason, pendingSteps} = detail.order;
  if (status === 'cancelled') {
    return <Notice tone="danger" title={t('orders.statuses.cancelled')} detail={endReason} />;
  }
  return (
    <>
      <StageBar
        stages={getOrderStages(detail).map(({name, isDone}) => ({
          label: t(`orders.stages.${name}`),
          isDone,
        }))}
      />
      {status === 'completed' && (
        <Notice
          tone="success"
          title={t('orders.statuses.completed')}
          detail={t('orders.completedHelp')}
        />
      )}
      {endReason !== '' && (
        <Notice tone="info" title={t('orders.closedShort')} detail={endReason} />
      )}
      <NextSteps steps={pendingSteps} onPress={status === 'draft' ? undefined : onShowPlans} />
      {getOrderDependencies(detail, getToday()).map(dependency => (
        <DependencyNotice
          key={dependency.link.id}
          dependency={dependency}
          onShowPlans={onShowPlans}
        />
      ))}
    </>
  );
}
