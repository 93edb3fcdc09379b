import {compact} from 'es-toolkit';
import type {StepReference} from '../../domain/production/records';
import {getDefaultReport} from '../../domain/production/reporting';
import {getSamplingPlan} from '../../domain/production/sampling';
import type {ProductSnapshot} from '../../domain/products/records';
import type {Message, TaskSummary} from '../../domain/tasks/summary';
import type {Summarizer} from '../core/serverModule';

const REWORK_FACT: Message = {key: 'production.rework'};

function summarizeUnits(
  {sku, name, unit}: ProductSnapshot,
  quantity: number,
  facts: (Message | false | null)[],
): TaskSummary {
  return {title: `${sku} ${name}`, quantity, unit, facts: compact(facts)};
}

function getStepFact({stepIndex, stepCount, stepName}: StepReference): Message {
  return {key: 'production.stepOf', values: {position: stepIndex + 1, stepCount, stepName}};
}

export const summarizePlan: Summarizer<'productionPlans'> = (_context, plan) =>
  summarizeUnits(plan, plan.topUpQuantity > 0 ? plan.topUpQuantity : plan.incomingQuantity, [
    plan.demand && {key: 'production.neededFor', values: {number: plan.demand.number}},
  ]);

export const summarizeWorkOrder: Summarizer<'workOrders'> = (_context, workOrder) => {
  const {quantity, isRework} = getDefaultReport(workOrder);
  const reason = workOrder.rejectionReason;
  return summarizeUnits(workOrder, quantity || workOrder.undrawnQuantity, [
    getStepFact(workOrder),
    isRework && REWORK_FACT,
    reason !== '' && {key: 'production.rejection.fact', values: {reason}},
  ]);
};

export const summarizeBatch: Summarizer<'batches'> = (_context, batch) =>
  summarizeUnits(batch, batch.reportedQuantity, [
    getStepFact(batch),
    batch.isRework && REWORK_FACT,
    batch.aql && {
      key: 'production.samplingPlan',
      values: {...getSamplingPlan(batch.aql, batch.reportedQuantity)},
    },
  ]);
