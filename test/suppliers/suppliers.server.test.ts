import {omit} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {createSupplier} from '../../dev/scenarios/suppliers';
import {placeOrderOfFive} from '../purchasing/orderFixtures';
import {readReasonInput} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

async function searchNames(searchText: string) {
  const {rows} = await company.call('buyer', 'suppliers.list', {searchText});
  return rows.map(row => row.name);
}

test('a name that differs only in case and punctuation is a duplicate', async () => {
  await createSupplier(company, {name: 'Eastfield Steel Co.'});
  await expectRefusal(
    createSupplier(company, {name: 'eastfield steel co'}),
    'suppliers.duplicateName',
    {name: 'Eastfield Steel Co.'},
  );
});

test('a renamed supplier is found by any word of its new name', async () => {
  const id = await createSupplier(company);
  const {supplier} = await company.call('buyer', 'suppliers.get', {id});
  await company.call('buyer', 'suppliers.save', {
    ...omit(supplier, ['createdAt', 'updatedAt']),
    name: 'Ruian Filter Media',
  });
  expect(await searchNames('filt')).toEqual(['Ruian Filter Media']);
});

test('a search tells apart names that share their first 12 letters', async () => {
  await createSupplier(company, {name: 'Ningbo Precision Casting'});
  await createSupplier(company, {name: 'Ningbo Precision Rubber'});
  expect(await searchNames('ningbo precision r')).toEqual(['Ningbo Precision Rubber']);
});

test('the list is sorted by name', async () => {
  await createSupplier(company, {name: 'anhui Castings'});
  expect((await searchNames(''))[0]).toBe('anhui Castings');
});

test('the last price comes from the latest order that is not cancelled', async () => {
  const [supplierId, productId] = [await createSupplier(company), await createProduct(company)];
  const orderAtPrice = (purchasePrice: string) =>
    savePurchaseOrder(company, {supplierId, lines: [{productId, quantity: 1, purchasePrice}]});
  await orderAtPrice('2.00');
  await orderAtPrice('2.15');
  await company.call(
    'buyer',
    'purchasing.cancelOrder',
    await readReasonInput(company, 'purchaseOrders', await orderAtPrice('9.00')),
  );
  const {lastPurchasePrices} = await company.call('buyer', 'suppliers.get', {id: supplierId});
  expect(lastPurchasePrices).toMatchObject([{productId, purchasePrice: '2.15'}]);
});

test('orders can be listed for one supplier', async () => {
  const supplierId = await createSupplier(company);
  await placeOrderOfFive(company);
  const {orderId} = await placeOrderOfFive(company, {supplierId});
  expect((await company.call('buyer', 'purchasing.listOrders', {supplierId})).rows).toMatchObject([
    {id: orderId},
  ]);
});
