import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createCompletedOrder} from '../../dev/scenarios/afterSales';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';

let company: SimulatedCompany;

// SO-0001 (Sahel) and SO-0002 (Gulf Line) are completed, and SO-0003 (Sahel) is only closed.
beforeAll(async () => {
  company = await SimulatedCompany.create();
  const lines = [{productId: await createProduct(company, {onHand: 2}), quantity: 1}];
  const customerId = await createCustomer(company, {name: 'Sahel Auto Pièces'});
  await createCompletedOrder(company, {lines, customerId, paymentTerms: 'prepaid'});
  await createCompletedOrder(company, {lines, paymentTerms: 'prepaid'});
  await createClosedOrder(company, {lines, customerId});
});

async function listOrderNumbers(caller: StaffKey, searchText?: string) {
  const {rows} = await company.call(caller, 'afterSales.listOrders', {searchText});
  return rows.map(order => order.number);
}

test.each([
  [undefined, ['SO-0002', 'SO-0001']],
  ['so 1', ['SO-0001']],
  ['2', ['SO-0002']],
  ['pieces', ['SO-0001']],
  ['SO-0003', []],
])('the search %j finds the completed orders %j', async (searchText, expectedNumbers) => {
  expect(await listOrderNumbers('salesperson', searchText)).toEqual(expectedNumbers);
  expect(await listOrderNumbers('admin', searchText)).toEqual(expectedNumbers);
});

test.each(['SO-0001', 'Sahel'])('the search %j finds no order out of scope', async searchText => {
  expect(await listOrderNumbers('soloSalesperson', searchText)).toEqual([]);
});
