import {buildInstallments} from '../../../domain/collections/installments';
import {isPositive} from '../../../domain/core/decimal';
import {createId} from '../../../domain/core/ids';
import {hasShipped, isFullyShipped} from '../../../domain/orders/progress';
import {PAYMENT_TERMS} from '../../../domain/orders/terms';
import {buildNewInput, defineGenerator, toReasonInput, toVersionedInput} from './commandGenerator';
import {SELLERS, type CompanyModel} from './CompanyModel';

function buildOrderFields(customerId: string, model: CompanyModel) {
  const {random} = model;
  // A second set of lines can repeat a product.
  const lines = [...model.pickLines(), ...(random.pickBoolean(20) ? model.pickLines() : [])];
  return {
    customerId,
    opportunityId: null,
    currency: random.pickItem(['CNY', 'USD'] as const),
    exchangeRate: '7.123456',
    paymentTerms: random.pickItem(PAYMENT_TERMS),
    incoterm: 'FOB' as const,
    incotermPlace: 'Ningbo',
    loadingPort: '',
    dischargePort: '',
    buyerReference: '',
    shippingMarks: '',
    note: '',
    lines: lines.map(line => ({
      ...line,
      id: createId(),
      unitPrice: random.pickPrice(),
      discountPercent: random.pickItem(['0', '2.5']),
      buyerPartNumber: '',
    })),
  };
}

function getOtherSellerId(ownerId: string | null, model: CompanyModel) {
  return SELLERS.map(key => model.userIds.get(key)!).find(userId => userId !== ownerId)!;
}

export const salesCommands = [
  defineGenerator('leads.save', {
    weight: 1,
    caller: 'owner',
    from: 'customers',
    buildInput: () => ({
      ...buildNewInput(),
      name: `Lead ${createId()}`,
      contact: {name: 'Katrin Vogel', email: `${createId()}@lead.test`, phone: ''},
      country: 'DE',
      channel: 'tradeFair',
      acquisitionSpend: '80.50',
      note: '',
      isUnassigned: false,
    }),
  }),
  defineGenerator('leads.convert', {
    weight: 1,
    caller: 'owner',
    from: 'leads',
    filter: lead => !lead.convertedDate,
    buildInput: toVersionedInput,
  }),
  defineGenerator('orders.save', {
    weight: 10,
    caller: 'owner',
    from: 'customers',
    buildInput: ({id}, model) => ({...buildNewInput(), ...buildOrderFields(id, model)}),
  }),
  defineGenerator('orders.save', {
    weight: 3,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status === 'draft',
    buildInput: (order, model) => ({
      ...toVersionedInput(order),
      ...buildOrderFields(order.customerId, model),
    }),
  }),
  defineGenerator('orders.closeDeal', {
    weight: 40,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status === 'draft',
    buildInput({id, version, total, paymentTerms}, model) {
      const shipment = {warehouseId: model.pickWarehouseId(), shipDate: model.pickFutureDate()};
      const installments = buildInstallments(
        total,
        paymentTerms,
        model.company.getToday(),
        shipment.shipDate,
      );
      return {
        id,
        version,
        paymentTerms,
        exchangeRate: '7.0891',
        installments: model.random.pickBoolean(90) ? installments : null,
        shipment: model.random.pickBoolean(90) ? shipment : null,
      };
    },
  }),
  defineGenerator('orders.cancel', {
    weight: 1,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status !== 'cancelled' && !hasShipped(order),
    buildInput: toReasonInput,
  }),
  defineGenerator('orders.cancel', {
    weight: 2,
    caller: 'owner',
    from: 'orders',
    filter: order => order.status === 'closed' && !hasShipped(order) && isPositive(order.collected),
    buildInput: toReasonInput,
  }),
  defineGenerator('orders.closeShort', {
    weight: 5,
    caller: 'owner',
    from: 'orders',
    filter: order => hasShipped(order) && !isFullyShipped(order),
    buildInput: toReasonInput,
  }),
  defineGenerator('orders.setTeam', {
    weight: 1,
    caller: 'salesManager',
    from: 'orders',
    buildInput: (order, model) => ({
      ...toVersionedInput(order),
      memberIds: order.sharedWith.length > 0 ? [] : [getOtherSellerId(order.ownerId, model)],
    }),
  }),
  defineGenerator('activity.reassign', {
    weight: 3,
    caller: 'salesManager',
    from: 'orders',
    buildInput: (order, model) => ({
      ...toVersionedInput(order),
      collection: 'orders',
      ownerId: getOtherSellerId(order.ownerId, model),
    }),
  }),
  defineGenerator('company.handOver', {
    weight: 1,
    caller: 'admin',
    from: 'afterSales',
    buildInput: ({ownerId}, model) => ({
      id: ownerId!,
      successorId: getOtherSellerId(ownerId, model),
    }),
  }),
];
