import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {purchaseShortfall} from '../../dev/scenarios/shipping';
import {createSupplier} from '../../dev/scenarios/suppliers';
import type {Identity} from '../../functions/core/environment';
import {createOrderOfTen} from '../shipping/serverFixtures';
import {placeOrderOfFive} from './orderFixtures';

let company: SimulatedCompany;
let ownScopeBuyer: Identity;
let supplierId: string;
let purchasePlanId: string;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  const role = await company.call('admin', 'company.saveRole', {
    id: 'ownScopeBuyer',
    version: 0,
    name: 'Junior buyer',
    modules: {purchasing: 'own', shipping: 'own', stock: 'own'},
    actions: ['purchase'],
    hiddenFields: [],
  });
  ownScopeBuyer = await company.addMember('junior', {name: 'Ada Ren', roleId: role.id});
  supplierId = await createSupplier(company);
  await placeOrderOfFive(company, {supplierId});
  purchasePlanId = await purchaseShortfall(company, (await createOrderOfTen(company, 8)).planId);
});

test.each([
  ['purchasing.listOrders', {}],
  ['purchasing.listOrders', {status: 'placed'}],
  ['shipping.list', {}],
  ['shipping.list', {status: 'open'}],
  ['shipping.list', {status: 'stocking'}],
  ['stockDocs.list', {}],
  ['stockDocs.list', {kind: 'opening'}],
  ['stockDocs.list', {status: 'approved'}],
  ['stockDocs.list', {kind: 'opening', status: 'approved'}],
] as const)('%s with %j omits the records of other owners', async (name, input) => {
  expect((await company.call(ownScopeBuyer, name, input)).rows).toEqual([]);
});

test('a supplier omits the orders and prices of other buyers', async () => {
  expect(await company.call(ownScopeBuyer, 'suppliers.get', {id: supplierId})).toMatchObject({
    orders: [],
    lastPurchasePrices: [],
  });
});

test.each([{}, {status: 'open'}] as const)(
  'purchase plans are listed for every buyer with %j',
  async input => {
    const {rows} = await company.call(ownScopeBuyer, 'purchasing.listPlans', input);
    expect(rows).toMatchObject([{id: purchasePlanId}]);
  },
);
