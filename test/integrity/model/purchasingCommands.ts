import {isRejectedRefund} from '../../../domain/purchasing/payments';
import {pick} from 'es-toolkit';
import {sumByProduct, type ProductQuantity} from '../../../domain/core/productLines';
import {getUnorderedLines, isPlanEditable} from '../../../domain/purchasing/plans';
import {
  getReceivableQuantity,
  hasPendingReceipts,
  hasReceipts,
  isFullyReceived,
  isOrderEditable,
  isOrderOpen,
} from '../../../domain/purchasing/progress';
import {buildNewInput, defineGenerator, toReasonInput, toVersionedInput} from './commandGenerator';
import type {CompanyModel} from './CompanyModel';

function pickPlanFields(model: CompanyModel) {
  return {
    warehouseId: model.pickWarehouseId(),
    dueDate: model.pickFutureDate(),
    note: '',
    lines: model.pickLines(),
  };
}

/** Orders less than, exactly or more than each of `neededLines`. */
function buildOrderInput(neededLines: ProductQuantity[], model: CompanyModel) {
  const {random} = model;
  return {
    ...buildNewInput(),
    supplierId: model.listRecords('suppliers')[0].id,
    currency: random.pickItem(['CNY', 'EUR'] as const),
    exchangeRate: '7.8125',
    expectedDate: model.pickFutureDate(),
    warehouseId: model.pickWarehouseId(),
    depositPercent: random.pickItem(['0', '0', '30']),
    note: '',
    planIds: [],
    lines: sumByProduct(neededLines).map(({productId, quantity}) => ({
      productId,
      quantity: Math.max(1, random.pickPortion(quantity) + random.pickItem([0, 0, 5])),
      purchasePrice: random.pickPrice(),
    })),
  };
}

const BUYER = {caller: 'buyer', from: 'purchaseOrders'} as const;

export const purchasingCommands = [
  defineGenerator('purchasing.savePlan', {
    weight: 1,
    caller: 'buyer',
    from: 'suppliers',
    buildInput: (_supplier, model) => ({...buildNewInput(), ...pickPlanFields(model)}),
  }),
  defineGenerator('purchasing.savePlan', {
    weight: 2,
    caller: 'owner',
    from: 'purchasePlans',
    filter: isPlanEditable,
    buildInput: (plan, model) => ({...toVersionedInput(plan), ...pickPlanFields(model)}),
  }),
  defineGenerator('purchasing.cancelPlan', {
    weight: 1,
    caller: 'buyer',
    from: 'purchasePlans',
    filter: plan => plan.status === 'open',
    buildInput: toReasonInput,
  }),
  defineGenerator('purchasing.acknowledgeArrival', {
    weight: 2,
    caller: 'owner',
    from: 'purchasePlans',
    filter: plan => plan.hasArrivals,
    buildInput: toVersionedInput,
  }),
  defineGenerator('purchasing.saveOrder', {
    weight: 8,
    caller: 'buyer',
    from: 'purchasePlans',
    filter: plan => plan.status === 'open',
    buildInput({warehouseId}, model) {
      const plans = model
        .listRecords('purchasePlans')
        .filter(plan => plan.status === 'open' && plan.warehouseId === warehouseId);
      return {
        ...buildOrderInput(plans.flatMap(getUnorderedLines), model),
        warehouseId,
        planIds: plans.map(plan => plan.id),
      };
    },
  }),
  defineGenerator('purchasing.saveOrder', {
    weight: 1,
    caller: 'buyer',
    from: 'suppliers',
    buildInput: (_supplier, model) => buildOrderInput(model.pickLines(), model),
  }),
  defineGenerator('purchasing.saveOrder', {
    ...BUYER,
    weight: 3,
    filter: isOrderEditable,
    buildInput: (order, model) => ({
      ...buildOrderInput([...order.lines.slice(1), ...model.pickLines()], model),
      ...pick(order, ['id', 'version', 'supplierId', 'currency', 'exchangeRate', 'planIds']),
      ...(order.planIds.length > 0 && {warehouseId: order.warehouseId}),
    }),
  }),
  defineGenerator('purchasing.receive', {
    weight: 12,
    caller: 'warehouseClerk',
    from: 'purchaseOrders',
    filter: order =>
      isOrderOpen(order) && order.lines.some(line => getReceivableQuantity(line) > 0),
    buildInput: ({id, lines}, {random}) => ({
      id,
      lines: lines.map(line => ({
        productId: line.productId,
        quantity: random.pickPortion(getReceivableQuantity(line)),
      })),
    }),
  }),
  defineGenerator('purchasing.resendPayments', {
    ...BUYER,
    weight: 4,
    filter: order => order.payments.some(payment => payment.status === 'rejected'),
    buildInput: toVersionedInput,
  }),
  defineGenerator('purchasing.withdrawRefund', {
    ...BUYER,
    weight: 2,
    filter: order => order.payments.some(isRejectedRefund),
    buildInput: toReasonInput,
  }),
  defineGenerator('purchasing.closeOrder', {
    ...BUYER,
    weight: 4,
    filter: order => isOrderOpen(order) && isFullyReceived(order),
    buildInput: toVersionedInput,
  }),
  defineGenerator('purchasing.closeOrderShort', {
    ...BUYER,
    weight: 5,
    filter: order =>
      isOrderOpen(order) &&
      hasReceipts(order) &&
      !isFullyReceived(order) &&
      !hasPendingReceipts(order),
    buildInput: toReasonInput,
  }),
  defineGenerator('purchasing.cancelOrder', {
    ...BUYER,
    weight: 2,
    filter: isOrderEditable,
    buildInput: toReasonInput,
  }),
];
