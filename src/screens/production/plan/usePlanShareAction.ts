import {compact} from 'es-toolkit';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanDetail, StepRow} from '../../../../domain/production/replies';
import type {IconAction} from '../../../components/base/IconButton';
import {showError} from '../../../components/overlays/dialogs';
import {formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useServices} from '../../../services/ServicesContext';
import {describeStepCounts, formatPlanStatus} from '../productionText';

function joinFacts(...facts: (string | null)[]): string {
  return compact(facts).join(' · ');
}

function formatStepProgress(step: Redacted<StepRow>, index: number): string {
  return joinFacts(
    `${index + 1}. ${step.name}`,
    translate(`production.workOrderStatuses.${step.status}`),
    ...describeStepCounts(step),
  );
}

/** Omits costs and the customer's name, because the text leaves the app's access control. */
function formatPlanProgress(plan: Redacted<PlanDetail>): string {
  return [
    joinFacts(translate('production.plan.title', {number: plan.number}), formatPlanStatus(plan)),
    `${plan.sku} ${plan.name}`,
    joinFacts(
      translate('production.plan.progress', {
        quantity: plan.receivedQuantity,
        units: formatUnits(plan.quantity, plan.unit),
      }),
      translate('core.dueOn', {date: plan.dueDate}),
      plan.order && translate('production.neededFor', {number: plan.order.number}),
    ),
    ...plan.steps.map(formatStepProgress),
  ].join('\n');
}

/** Returns the top bar action that shares the plan's progress as a text message. */
export function usePlanShareAction(plan: Redacted<PlanDetail>): IconAction {
  const t = useTranslate();
  const {sharer} = useServices();
  const subject = t('production.plan.title', {number: plan.number});
  return {
    icon: 'share-variant',
    label: t('core.share'),
    onPress: () => sharer.share({subject, message: formatPlanProgress(plan)}).catch(showError),
  };
}
