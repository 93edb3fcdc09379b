import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {purchaseShortfall, raiseOutbound, shipPlan, stockPlan} from '../../dev/scenarios/shipping';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {compareCosts} from '../../domain/orders/costComparison';
import {getOrderDependencies} from '../../domain/orders/nextSteps';
import type {ListOrdersInput} from '../../domain/orders/operations';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let productId: string;

async function listIds(caller: StaffKey, filters: ListOrdersInput = {}) {
  return (await company.call(caller, 'orders.list', filters)).rows.map(row => row.id);
}

beforeAll(async () => {
  company = await SimulatedCompany.create();
  productId = await createProduct(company);
});

describe('the order list', () => {
  let customerId: string;
  let closedId: string;
  let draftId: string;
  let cancelledId: string;

  beforeAll(async () => {
    const lines = [{productId, quantity: 10}];
    customerId = await createCustomer(company, {channel: 'referral'});
    company.setDaysAgo(10);
    closedId = (
      await createClosedOrder(company, {customerId, lines, currency: 'USD', exchangeRate: '7'})
    ).orderId;
    company.setDaysAgo(0);
    const otherOrder = {
      owner: 'salesManager' as const,
      lines: [{productId: await createProduct(company), quantity: 1}],
    };
    draftId = await createDraftOrder(company, otherOrder);
    cancelledId = await createDraftOrder(company, otherOrder);
    await company.call('salesManager', 'orders.cancel', {
      id: cancelledId,
      version: 1,
      reason: 'Entered twice',
    });
  });

  test('shows a salesperson only their own orders', async () => {
    expect(await listIds('salesperson')).toEqual([closedId]);
  });

  test('totals in the base currency, with cancelled orders at zero', async () => {
    expect((await company.call('admin', 'orders.list', {})).totals).toMatchObject({
      count: 3,
      amount: '355.00',
    });
  });

  test('filters by period, latest first', async () => {
    const today = company.getToday();
    expect(await listIds('salesManager', {period: {from: today, to: today}})).toEqual([
      cancelledId,
      draftId,
    ]);
  });

  test('hides cost and margin from a salesperson', async () => {
    expect(JSON.stringify(await company.call('salesperson', 'orders.list', {}))).not.toMatch(
      /cost|margin/i,
    );
  });

  test.each(['admin', 'salesManager'] as const)(
    'of %s applies every combination of filters',
    async caller => {
      const ownerId = await company.getUserId('salesperson');
      const statusFilters: ListOrdersInput[] = [{}, {status: 'closed'}, {status: 'booked'}];
      const subjectFilters: ListOrdersInput[] = [
        {},
        {customerId},
        {channel: 'referral'},
        {productId},
      ];
      const combinations = statusFilters
        .flatMap(status => subjectFilters.map(subject => ({...status, ...subject})))
        .flatMap(filters => [filters, {...filters, ownerId}])
        .slice(1);
      const results = await Promise.all(combinations.map(filters => listIds(caller, filters)));
      expect(results).toEqual(combinations.map(() => [closedId]));
    },
  );
});

describe('the audience of an order', () => {
  async function createOrder() {
    const order = await createClosedOrder(company, {lines: [{productId, quantity: 1}]});
    return {...order, target: await company.readVersion('orders', order.orderId)};
  }

  test('takes in a new team member, on its plans too', async () => {
    const {target, shippingPlanId} = await createOrder();
    const memberIds = [await company.getUserId('soloSalesperson')];
    await company.call('salesManager', 'orders.setTeam', {...target, memberIds});
    expect((await company.readRecord('shippingPlans', shippingPlanId)).sharedWith).toEqual(
      memberIds,
    );
  });

  test('refuses someone who is not a member', async () => {
    const {target} = await createOrder();
    await expectRefusal(
      company.call('salesManager', 'orders.setTeam', {...target, memberIds: ['sell']}),
      'core.unknownMember',
    );
  });

  test('moves its payment tasks to a new owner', async () => {
    const {target, collectionItemIds} = await createOrder();
    const ownerId = await company.getUserId('soloSalesperson');
    await company.call('salesManager', 'activity.reassign', {
      ...target,
      collection: 'orders',
      ownerId,
    });
    const item = await company.readRecord('collectionItems', collectionItemIds[0]!);
    expect(item.pendingSteps).toMatchObject([{assignee: ownerId}]);
  });
});

describe('the order detail', () => {
  async function orderTenUnits(onHand: number) {
    const newProductId = await createProduct(company, {onHand});
    const order = await createClosedOrder(company, {
      paymentTerms: 'net30',
      lines: [{productId: newProductId, quantity: 10}],
    });
    return {...order, productId: newProductId};
  }

  async function readDependencies(id: string) {
    return getOrderDependencies(
      await company.call('salesperson', 'orders.get', {id}),
      company.getToday(),
    );
  }

  test('waits for the purchase that covers a shortfall', async () => {
    const {orderId, shippingPlanId} = await orderTenUnits(8);
    await stockPlan(company, shippingPlanId);
    await purchaseShortfall(company, shippingPlanId);
    expect(await readDependencies(orderId)).toMatchObject([
      {supply: {collection: 'purchasePlans', incomingQuantity: 2}},
    ]);
  });

  test('waits for the approval of the outbound note', async () => {
    const {orderId, shippingPlanId} = await orderTenUnits(10);
    await stockPlan(company, shippingPlanId);
    await raiseOutbound(company, shippingPlanId);
    expect(await readDependencies(orderId)).toMatchObject([
      {step: {assignee: 'approveStock'}, link: {collection: 'stockDocs'}},
    ]);
  });

  test('waits for the payment once the goods have shipped', async () => {
    const {orderId, shippingPlanId} = await orderTenUnits(10);
    await shipPlan(company, shippingPlanId);
    expect(await readDependencies(orderId)).toMatchObject([{step: {type: 'collections.collect'}}]);
  });

  test('compares the cost as quoted with the cost as shipped', async () => {
    const order = await orderTenUnits(0);
    await addOpeningStock(company, {productId: order.productId, quantity: 10, unitCost: '3.50'});
    await shipPlan(company, order.shippingPlanId);
    const detail = await company.call('admin', 'orders.get', {id: order.orderId});
    expect(compareCosts(detail.order)).toMatchObject({
      quotedCost: '30.00',
      shippedCost: '35.00',
      costDifference: '5.00',
      margin: '15.00',
    });
  });
});

test('the last price is that of the latest booked order, after its discount', async () => {
  const customerId = await createCustomer(company);
  await createClosedOrder(company, {
    customerId,
    lines: [{productId, quantity: 1, unitPrice: '6.00'}],
  });
  await createClosedOrder(company, {
    customerId,
    lines: [{productId, quantity: 1, discountPercent: '2'}],
  });
  await createDraftOrder(company, {
    customerId,
    lines: [{productId, quantity: 1, unitPrice: '7.00'}],
  });
  const {lastPrices} = await company.call('salesperson', 'orders.getCustomerInsight', {
    id: customerId,
  });
  expect(lastPrices).toMatchObject([{productId, unitPrice: '4.90'}]);
});

test('a customer’s last ports and marks come from the latest order that has any', async () => {
  const customerId = await createCustomer(company);
  const lines = [{productId: await createProduct(company), quantity: 1}];
  await createClosedOrder(company, {customerId, lines, shippingMarks: 'GULF LINE'});
  await createClosedOrder(company, {
    customerId,
    lines,
    loadingPort: '',
    dischargePort: '',
    shippingMarks: '',
  });
  const {lastRouting} = await company.call('salesperson', 'orders.getCustomerInsight', {
    id: customerId,
  });
  expect(lastRouting).toMatchObject({shippingMarks: 'GULF LINE'});
});
