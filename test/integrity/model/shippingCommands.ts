import {getShortfalls} from '../../../domain/shipping/shortfalls';
import type {ShippingPlan} from '../../../domain/shipping/records';
import {hasLocks, isPlanChangeable, needsStocking} from '../../../domain/shipping/stocking';
import {defineGenerator, toIdInput, toVersionedInput} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';

function listShortfalls(plan: ShippingPlan) {
  return needsStocking(plan) ? [] : getShortfalls(plan, plan.supplies);
}

function pickSchedule(model: CompanyModel) {
  return {warehouseId: model.pickWarehouseId(), shipDate: model.pickFutureDate()};
}

const CLERK = {caller: 'warehouseClerk', from: 'shippingPlans'} as const;

export const shippingCommands = [
  defineGenerator('shipping.createPlan', {
    weight: 10,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status === 'closed' && order.plannedQuantity === 0,
    buildInput: ({id}, model) => ({id, ...pickSchedule(model)}),
  }),
  defineGenerator('shipping.reschedule', {
    ...CLERK,
    weight: 1,
    filter: isPlanChangeable,
    buildInput: (plan, model) => ({...toVersionedInput(plan), ...pickSchedule(model)}),
  }),
  defineGenerator('shipping.stock', {
    ...CLERK,
    weight: 30,
    filter: needsStocking,
    buildInput: toIdInput,
  }),
  defineGenerator('shipping.stock', {
    ...CLERK,
    weight: 3,
    filter: plan => plan.status === 'stocking',
    buildInput: toIdInput,
  }),
  defineGenerator('shipping.releaseLocks', {
    ...CLERK,
    weight: 2,
    filter: plan => isPlanChangeable(plan) && hasLocks(plan),
    buildInput(plan, {random}) {
      const {productId, lockedQuantity} = random.pickItem(
        plan.lines.filter(line => line.lockedQuantity > 0),
      );
      return {
        ...toVersionedInput(plan),
        lines: [{productId, quantity: random.pickPortion(lockedQuantity)}],
      };
    },
  }),
  defineGenerator('shipping.generatePurchasePlan', {
    ...CLERK,
    weight: 4,
    filter: plan => listShortfalls(plan).length > 0,
    buildInput: toIdInput,
  }),
  defineGenerator('shipping.generateProductionPlans', {
    ...CLERK,
    weight: 10,
    filter: (plan, model) =>
      listShortfalls(plan).some(line => model.getRecord('products', line.productId).hasRoute),
    buildInput: toIdInput,
  }),
  defineGenerator('shipping.raiseOutbound', {
    ...CLERK,
    weight: 25,
    filter: plan => isPlanChangeable(plan) && plan.status === 'ready',
    buildInput: toVersionedInput,
  }),
  defineGenerator('shipping.shipReady', {
    ...CLERK,
    weight: 8,
    filter: plan => isPlanChangeable(plan) && hasLocks(plan),
    buildInput: toVersionedInput,
  }),
];
