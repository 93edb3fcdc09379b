import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectOrder, reversePayment, writeOffBalance} from '../../dev/scenarios/collections';
import {createCustomer} from '../../dev/scenarios/customers';
import {
  closeDeal,
  createClosedOrder,
  createDraftOrder,
  type SalesOptions,
} from '../../dev/scenarios/orders';
import {createProduct, editProduct, type ProductOptions} from '../../dev/scenarios/products';
import {shipPlan, shipReadyPart, stockPlan} from '../../dev/scenarios/shipping';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {VALUATION_BATCH_SIZE} from '../../functions/stock/applyFirstCost';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let customerId: string;
let stockedProductId: string;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  customerId = await createCustomer(company);
  stockedProductId = await createProduct(company, {onHand: 1000});
});

/** 10 units at 5.00, which cost 3.00 each. */
function buildOptions(productId = stockedProductId): SalesOptions {
  return {customerId, lines: [{productId, quantity: 10}]};
}

async function orderNewProduct(productOptions: ProductOptions) {
  const productId = await createProduct(company, productOptions);
  return {productId, ...(await createClosedOrder(company, buildOptions(productId)))};
}

function readOrder(id: string) {
  return company.readRecord('orders', id);
}

async function readStepTypes(id: string) {
  return (await readOrder(id)).pendingSteps?.map(step => step.type);
}

async function endOrder(name: 'orders.cancel' | 'orders.closeShort', id: string) {
  return company.call('salesperson', name, {
    ...(await company.readVersion('orders', id)),
    reason: 'The buyer withdrew',
  });
}

describe('Close deal', () => {
  test('creates both plans and leaves the owner no task', async () => {
    const {orderId} = await createClosedOrder(company, buildOptions());
    expect(await company.call('salesperson', 'orders.get', {id: orderId})).toMatchObject({
      order: {status: 'closed', pendingSteps: []},
      shipments: [{quantity: 10}],
      collectionItems: [{status: 'pending'}, {status: 'pending'}],
    });
  });

  test('gives the owner a task for each plan left for later', async () => {
    const id = await createDraftOrder(company, buildOptions());
    await closeDeal(company, id, {installments: null, shipment: null});
    expect(await readStepTypes(id)).toEqual(['orders.planCollection', 'orders.planShipping']);
  });

  test('ends that task when the plan is created', async () => {
    const id = await createDraftOrder(company, buildOptions());
    await closeDeal(company, id, {shipment: null});
    await company.call('salesperson', 'shipping.createPlan', {
      id,
      warehouseId: 'main',
      shipDate: company.getToday(),
    });
    expect(await readStepTypes(id)).toEqual([]);
  });

  test('freezes the rate that it is given', async () => {
    const id = await createDraftOrder(company, {
      ...buildOptions(),
      currency: 'USD',
      exchangeRate: '7',
    });
    await closeDeal(company, id, {exchangeRate: '7.2'});
    expect(await readOrder(id)).toMatchObject({totalBaseCents: 36000, outstandingBaseCents: 36000});
  });

  test('freezes the unit cost', async () => {
    const {productId, orderId} = await orderNewProduct({unitCost: '3.00'});
    await editProduct(company, productId, {unitCost: '4.00'});
    expect((await readOrder(orderId)).totalCost).toBe('30.00');
  });

  test('refuses a plan above the total', async () => {
    const id = await createDraftOrder(company, buildOptions());
    const installments = [{dueDate: company.getToday(), amount: '50.01'}];
    await expectRefusal(closeDeal(company, id, {installments}), 'collections.planTooLarge');
  });

  test('by two people at once creates one shipping plan', async () => {
    const id = await createDraftOrder(company, buildOptions());
    await Promise.allSettled([closeDeal(company, id), closeDeal(company, id, {owner: 'admin'})]);
    expect(await company.readRecords('shippingPlans', {orderId: id})).toHaveLength(1);
  });

  test('ends editing', async () => {
    const {orderId} = await createClosedOrder(company, buildOptions());
    const edit = createDraftOrder(company, {
      ...buildOptions(),
      ...(await company.readVersion('orders', orderId)),
    });
    await expectRefusal(edit, 'orders.notDraft');
  });
});

describe('an unknown cost', () => {
  test('leaves the total cost unknown', async () => {
    const {orderId} = await orderNewProduct({unitCost: null});
    expect((await readOrder(orderId)).totalCost).toBeNull();
  });

  test('is filled in by the first cost given, also for what has shipped', async () => {
    const {productId, orderId, shippingPlanId} = await orderNewProduct({
      unitCost: null,
      onHand: 12,
    });
    await shipPlan(company, shippingPlanId);
    await editProduct(company, productId, {unitCost: '2.50'});
    expect(await readOrder(orderId)).toMatchObject({
      totalCost: '25.00',
      lines: [{shippedCost: '25.00'}],
    });
  });

  test('is filled in on more orders than one transaction takes', async () => {
    const productId = await createProduct(company, {unitCost: null});
    const orderIds: string[] = [];
    while (orderIds.length <= VALUATION_BATCH_SIZE) {
      orderIds.push((await createClosedOrder(company, buildOptions(productId))).orderId);
    }
    await editProduct(company, productId, {unitCost: '2.50'});
    const orders = await Promise.all(orderIds.map(readOrder));
    expect(orders.map(order => order.totalCost)).toEqual(orderIds.map(() => '25.00'));
  });

  test('is filled in by the next stock change when the server failed after saving it', async () => {
    const productId = await createProduct(company, {unitCost: null});
    const {orderId} = await createClosedOrder(company, buildOptions(productId));
    const {firestore} = company.environment;
    const runTransaction = firestore.runTransaction.bind(firestore);
    const transactionSpy = jest
      .spyOn(firestore, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Connection lost'));
    await expect(editProduct(company, productId, {unitCost: '2.50'})).rejects.toThrow(
      'Connection lost',
    );
    transactionSpy.mockRestore();

    await addOpeningStock(company, {productId, quantity: 1, unitCost: '2.50'});

    expect((await readOrder(orderId)).totalCost).toBe('25.00');
  });
});

describe('a shipped order', () => {
  let order: Awaited<ReturnType<typeof createClosedOrder>>;

  beforeEach(async () => {
    order = await createClosedOrder(company, {...buildOptions(), paymentTerms: 'net30'});
    await shipPlan(company, order.shippingPlanId);
  });

  test('stays closed until it is settled', async () => {
    expect((await readOrder(order.orderId)).status).toBe('closed');
  });

  test('is completed once it is paid', async () => {
    await collectOrder(company, order.orderId);
    expect((await readOrder(order.orderId)).status).toBe('completed');
  });

  test('is completed by a write-off', async () => {
    await writeOffBalance(company, order.orderId, {amount: '50.00'});
    expect((await readOrder(order.orderId)).status).toBe('completed');
  });

  test('reopens when its payment is reversed', async () => {
    await collectOrder(company, order.orderId);
    await reversePayment(company, order.collectionItemIds[0]!);
    expect(await readOrder(order.orderId)).toMatchObject({
      status: 'closed',
      outstandingBaseCents: 5000,
    });
  });

  test('cannot be cancelled', async () => {
    await expectRefusal(endOrder('orders.cancel', order.orderId), 'orders.alreadyShipped');
  });
});

describe('cancelling', () => {
  test('frees the locks', async () => {
    const {productId, orderId, shippingPlanId} = await orderNewProduct({onHand: 10});
    await stockPlan(company, shippingPlanId);
    await endOrder('orders.cancel', orderId);
    expect((await company.readRecord('stock', productId)).locked).toBe(0);
  });

  test('ends the tasks of the order and its plans', async () => {
    const {orderId, shippingPlanId, collectionItemIds} = await createClosedOrder(
      company,
      buildOptions(),
    );
    await endOrder('orders.cancel', orderId);
    const sourceIds = [orderId, shippingPlanId, ...collectionItemIds];
    const openTasks = await company.readRecords('tasks', {status: 'open'});
    expect(openTasks.filter(task => sourceIds.includes(task.source?.id ?? ''))).toEqual([]);
  });
});

describe('closing short', () => {
  test('is refused before anything has shipped', async () => {
    const {orderId} = await createClosedOrder(company, buildOptions());
    await expectRefusal(endOrder('orders.closeShort', orderId), 'orders.nothingShipped');
  });

  describe('a paid order of which 8 of 10 units shipped', () => {
    let orderId: string;

    beforeAll(async () => {
      const order = await orderNewProduct({onHand: 8});
      orderId = order.orderId;
      await shipReadyPart(company, order.shippingPlanId);
      await collectOrder(company, orderId);
      await endOrder('orders.closeShort', orderId);
    });

    test('lowers the total to what shipped', async () => {
      expect(await readOrder(orderId)).toMatchObject({
        status: 'completed',
        total: '40.00',
        totalCost: '24.00',
        cancelledLines: [{quantity: 2}],
      });
    });

    test('makes the excess a payable', async () => {
      expect(await company.readRecords('moneyDocs', {orderId})).toMatchObject([
        {kind: 'payable', amount: '10.00'},
      ]);
    });
  });
});

describe('shipping details', () => {
  async function saveMarks(orderId: string) {
    return company.call('salesperson', 'orders.saveShippingDetails', {
      ...(await company.readVersion('orders', orderId)),
      incotermPlace: '',
      loadingPort: '',
      dischargePort: '',
      buyerReference: '',
      shippingMarks: 'GULF LINE',
      note: '',
    });
  }

  test('can be edited after the deal is closed', async () => {
    const {orderId} = await createClosedOrder(company, buildOptions());
    await saveMarks(orderId);
    expect(await readOrder(orderId)).toMatchObject({status: 'closed', shippingMarks: 'GULF LINE'});
  });

  test('cannot be edited on a cancelled order', async () => {
    const orderId = await createDraftOrder(company, buildOptions());
    await endOrder('orders.cancel', orderId);
    await expectRefusal(saveMarks(orderId), 'orders.alreadyCancelled');
  });
});
