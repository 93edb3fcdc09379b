import {pick} from 'es-toolkit';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {findReversalRefusal} from '../../../domain/production/inspection';
import {canCancelPlan} from '../../../domain/production/lifecycle';
import {SETTLEMENTS} from '../../../domain/production/materials';
import {getStepMaterials, isPlanStarted} from '../../../domain/production/progress';
import {DISPOSITIONS, type Batch, type WorkOrder} from '../../../domain/production/records';
import {canUndoReport, getDefaultReport} from '../../../domain/production/reporting';
import {getAvailable} from '../../../domain/stock/levels';
import {
  buildNewInput,
  defineGenerator,
  REASON,
  toIdInput,
  toReasonInput,
  toVersionedInput,
} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';

function listMaterials({planId, stepIndex}: WorkOrder, model: CompanyModel) {
  return getStepMaterials(model.getRecord('productionPlans', planId), stepIndex);
}

function listHeldMaterials(workOrder: WorkOrder, model: CompanyModel) {
  return listMaterials(workOrder, model).filter(material => material.heldQuantity > 0);
}

function hasComponentsInStock({planId, componentIds}: WorkOrder, model: CompanyModel) {
  const {warehouseId} = model.getRecord('productionPlans', planId);
  return componentIds.every(id => getAvailable(model.getRecord('stock', id), warehouseId) > 0);
}

function isUndoable(batch: Batch, model: CompanyModel) {
  return canUndoReport(model.getRecord('productionPlans', batch.planId), batch);
}

function isReversible(batch: Batch, model: CompanyModel) {
  const {planId, productId, receipt, passedQuantity} = batch;
  const lot = model.getRecord('stock', productId).lots.find(({lotId}) => lotId === receipt?.id);
  return (
    !findReversalRefusal(model.getRecord('productionPlans', planId), batch) &&
    (!receipt || lot?.quantity === passedQuantity)
  );
}

const PLANNER = {caller: 'planner', from: 'productionPlans'} as const;
const WORKER = {caller: 'worker', from: 'workOrders'} as const;

const planCommands = [
  defineGenerator('production.save', {
    weight: 3,
    caller: 'planner',
    from: 'products',
    filter: product => product.hasRoute,
    buildInput: ({id}, model) => ({
      ...buildNewInput(),
      productId: id,
      quantity: model.random.pickInteger(3, 20),
      dueDate: model.pickFutureDate(),
      warehouseId: DEFAULT_WAREHOUSE_ID,
    }),
  }),
  defineGenerator('production.save', {
    ...PLANNER,
    weight: 2,
    filter: plan => plan.status === 'draft',
    buildInput: (plan, {random}) => ({
      ...pick(plan, ['id', 'version', 'productId', 'dueDate', 'warehouseId']),
      quantity: random.pickInteger(3, 20),
    }),
  }),
  defineGenerator('production.release', {
    ...PLANNER,
    weight: 20,
    filter: plan => plan.status === 'draft',
    buildInput: toVersionedInput,
  }),
  defineGenerator('planning.coverShortages', {
    ...PLANNER,
    weight: 3,
    filter: plan => plan.endedDate === null,
    buildInput: toIdInput,
  }),
  defineGenerator('production.reschedule', {
    ...PLANNER,
    weight: 1,
    filter: plan => plan.status === 'released',
    buildInput: (plan, model) => ({...toVersionedInput(plan), dueDate: model.pickFutureDate()}),
  }),
  defineGenerator('production.assign', {
    ...PLANNER,
    weight: 1,
    filter: plan => plan.status === 'released',
    buildInput: ({id}, {random, userIds}) => ({
      id,
      stepIndex: null,
      assigneeId: random.pickItem([null, userIds.get('worker')!]),
    }),
  }),
  defineGenerator('production.topUp', {
    ...PLANNER,
    weight: 1,
    filter: plan => plan.topUpQuantity > 0,
    buildInput: toVersionedInput,
  }),
  defineGenerator('production.declineTopUp', {
    ...PLANNER,
    weight: 1,
    filter: plan => plan.topUpQuantity > 0,
    buildInput: toReasonInput,
  }),
  defineGenerator('production.keepForStock', {
    ...PLANNER,
    weight: 4,
    filter: plan => plan.isDemandWithdrawn,
    buildInput: toVersionedInput,
  }),
  defineGenerator('production.cancel', {
    ...PLANNER,
    weight: 1,
    filter: canCancelPlan,
    buildInput: toReasonInput,
  }),
  defineGenerator('production.closeEarly', {
    ...PLANNER,
    weight: 2,
    filter: plan => plan.status === 'released' && isPlanStarted(plan),
    buildInput: (plan, {random}) => ({
      ...toReasonInput(plan),
      leftovers: random.pickItem(SETTLEMENTS),
    }),
  }),
];

const shopFloorCommands = [
  defineGenerator('production.drawMaterials', {
    ...WORKER,
    weight: 20,
    filter: (workOrder, model) =>
      workOrder.undrawnQuantity > 0 && hasComponentsInStock(workOrder, model),
    buildInput: ({id, undrawnQuantity}, {random}) => ({
      id,
      quantity: random.pickPortion(undrawnQuantity),
    }),
  }),
  defineGenerator('production.drawExtra', {
    ...WORKER,
    weight: 2,
    filter: (workOrder, model) =>
      workOrder.queue !== null && hasComponentsInStock(workOrder, model),
    buildInput: (workOrder, model) => ({
      id: workOrder.id,
      reason: REASON,
      lines: listMaterials(workOrder, model).map(({id}) => ({
        materialId: id,
        quantity: model.random.pickInteger(1, 3),
      })),
    }),
  }),
  ...(['production.returnMaterials', 'production.spoilMaterials'] as const).map(name =>
    defineGenerator(name, {
      ...WORKER,
      weight: 2,
      filter: (workOrder, model) => listHeldMaterials(workOrder, model).length > 0,
      buildInput(workOrder, model) {
        const {id, heldQuantity} = model.random.pickItem(listHeldMaterials(workOrder, model));
        return {
          id: workOrder.id,
          reason: REASON,
          lines: [{materialId: id, quantity: model.random.pickInteger(1, heldQuantity)}],
        };
      },
    }),
  ),
  defineGenerator('production.reportOutput', {
    ...WORKER,
    weight: 30,
    filter: workOrder => getDefaultReport(workOrder).quantity > 0,
    buildInput(workOrder, {random}) {
      const {isRework, quantity} = getDefaultReport(workOrder);
      return {id: workOrder.id, isRework, quantity: random.pickPortion(quantity)};
    },
  }),
  defineGenerator('production.undoReport', {
    weight: 3,
    caller: 'worker',
    from: 'batches',
    filter: isUndoable,
    buildInput: toVersionedInput,
  }),
  defineGenerator('production.rejectReport', {
    weight: 2,
    caller: 'inspector',
    from: 'batches',
    filter: isUndoable,
    buildInput: toReasonInput,
  }),
  defineGenerator('production.reverseInspection', {
    weight: 3,
    caller: 'inspector',
    from: 'batches',
    filter: isReversible,
    buildInput: toReasonInput,
  }),
  defineGenerator('production.inspectBatch', {
    weight: 30,
    caller: 'inspector',
    from: 'batches',
    filter: batch => batch.status === 'pending',
    buildInput(batch, {random}) {
      const quantity = random.pickBoolean(40) ? random.pickInteger(1, batch.reportedQuantity) : 0;
      return {
        ...toVersionedInput(batch),
        failedQuantity: quantity,
        defects:
          quantity > 0
            ? [{reason: 'Crack', quantity, disposition: random.pickItem(DISPOSITIONS)}]
            : [],
        leftovers: random.pickItem(SETTLEMENTS),
      };
    },
  }),
];

export const productionCommands = [...planCommands, ...shopFloorCommands];
