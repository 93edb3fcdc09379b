import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {collectItem} from '../../dev/scenarios/collections';
import {createOpportunity} from '../../dev/scenarios/opportunities';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {
  createPlan,
  drawMaterials,
  producePlan,
  releasePlan,
  reportOutput,
} from '../../dev/scenarios/production';
import {createProduct} from '../../dev/scenarios/products';
import {createPurchasePlan, savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {saveRoute} from '../../dev/scenarios/routes';
import {shipPlan} from '../../dev/scenarios/shipping';
import {PRESET_NAMES, type PresetName} from '../../domain/access/presets';

const period = {from: '2027-06-01', to: '2027-06-30'};

const SALES_FIGURES = {ordersClosed: ['100.00', 2], toCollect: ['85.00', '15.00']};
const SELLER_FIGURES = {...SALES_FIGURES, collected: ['15.00', '0.00'], pipeline: ['120000.00', 1]};

/** Each figure's value and detail. */
const EXPECTED_FIGURES: Record<PresetName, object> = {
  admin: {...SALES_FIGURES, toShip: [1, 0], inProduction: [1, 1]},
  salesperson: SELLER_FIGURES,
  salesManager: SELLER_FIGURES,
  finance: {...SALES_FIGURES, collected: ['15.00', '0.00'], openPurchases: [1, 1]},
  warehouseClerk: {toShip: [1, 0], openPurchases: [1, 1], shipped: [1, 0]},
  buyer: {toOrder: [1, 0], openPurchases: [1, 1], purchasesPlaced: [1, 0]},
  planner: {inProduction: [1, 1], plansFinished: [1, 10]},
  worker: {reported: [14, 2], earned: ['14.00', 0]},
  inspector: {toInspect: [4, 1], passRate: ['100.0', 0]},
};

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create({startTime: Date.UTC(2027, 5, 1)});
  const productId = await createProduct(company, {onHand: 10});
  const lines = [{productId, quantity: 10}];
  const {shippingPlanId, collectionItemIds} = await createClosedOrder(company, {lines});
  await shipPlan(company, shippingPlanId);
  await collectItem(company, collectionItemIds[0]!);
  await createClosedOrder(company, {lines, buyerReference: 'GL/4471'});
  await createOpportunity(company);
  await createPurchasePlan(company, {lines});
  await savePurchaseOrder(company, {lines});
  await saveRoute(company, productId, {
    bom: [{productId: await createProduct(company, {onHand: 20}), quantityPerUnit: 1}],
  });
  await producePlan(company, await createPlan(company, {productId}));
  const [workOrderId] = await releasePlan(company, await createPlan(company, {productId}));
  await drawMaterials(company, workOrderId!);
  await reportOutput(company, workOrderId!, {quantity: 4});
  company.setTime(Date.UTC(2027, 5, 13));
}, 120_000);

describe.each(PRESET_NAMES)('the Home of %s', preset => {
  test('shows the figures of their work', async () => {
    const {figures} = await company.call(preset, 'home.getSummary', {period});
    expect(
      Object.fromEntries(figures.map(({name, value, detail}) => [name, [value, detail]])),
    ).toEqual(EXPECTED_FIGURES[preset]);
  });

  test('takes at most 40 reads', async () => {
    await company.getIdentity(preset);
    const {readCount} = await company.measureUsage(() =>
      company.call(preset, 'home.getSummary', {period}),
    );
    expect(readCount).toBeLessThanOrEqual(40);
  });
});

describe.each([
  ['collections.list', {status: 'confirmed'}],
  ['shipping.list', {status: 'shipped'}],
  ['purchasing.listOrders', {status: 'undelivered'}],
  ['planning.listPlans', {status: 'done'}],
] as const)('%s, opened from a card,', (name, filters) => {
  test('lists the record that the card counts', async () => {
    expect((await company.call('admin', name, {...filters, period})).rows).toHaveLength(1);
  });

  test('leaves out a record of another period', async () => {
    const earlierPeriod = {from: '2027-05-01', to: '2027-05-31'};
    expect((await company.call('admin', name, {...filters, period: earlierPeriod})).rows).toEqual(
      [],
    );
  });
});

test('orders closed are compared with the preceding days', async () => {
  const {figures} = await company.call('admin', 'home.getSummary', {
    period: {from: '2027-06-02', to: '2027-06-05'},
  });
  expect(figures[0]).toMatchObject({name: 'ordersClosed', changePercent: '-100.0'});
});

test('the Admin of a new company sees the first steps that remain', async () => {
  const {setupSteps} = await company.call('admin', 'home.getSummary', {period});
  expect(setupSteps.filter(step => !step.isDone).map(step => step.name)).toEqual([
    'companyDetails',
    'quote',
  ]);
});

test('other roles see no first steps', async () => {
  expect((await company.call('salesperson', 'home.getSummary', {period})).setupSteps).toEqual([]);
});

test('a document is found by its number as typed', async () => {
  expect(await company.call('salesperson', 'home.search', {searchText: 'so 2'})).toMatchObject([
    {collection: 'orders', number: 'SO-0002', name: 'Gulf Line Spares'},
  ]);
});

test('an order is found by the buyer’s reference', async () => {
  expect(await company.call('salesperson', 'home.search', {searchText: 'gl/4471'})).toMatchObject([
    {number: 'SO-0002'},
  ]);
});

test('bare digits find only the documents that the role may open', async () => {
  const matches = await company.call('inspector', 'home.search', {searchText: '1'});
  expect(matches.map(match => match.number)).toEqual(['MP-0001', 'WO-0001']);
});

test('a customer is found by a word of its name', async () => {
  expect(await company.call('finance', 'home.search', {searchText: 'spares'})).toContainEqual(
    expect.objectContaining({collection: 'customers'}),
  );
});

test.each(['SO-0001', 'GL/4471', 'Gulf'])(
  'the search for %s finds nothing outside the scope',
  async searchText => {
    expect(await company.call('soloSalesperson', 'home.search', {searchText})).toEqual([]);
  },
);
