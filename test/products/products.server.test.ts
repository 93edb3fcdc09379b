import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct, editProduct} from '../../dev/scenarios/products';
import {addOpeningStock} from '../../dev/scenarios/stock';
import {EMPTY_CARTON, PRODUCT_LIMITS} from '../../domain/products/productFields';
import {toSaveProductInput} from '../../domain/products/saveInput';
import type {CompanyContext} from '../../functions/core/context';
import {runCompanyTransaction} from '../../functions/core/transaction';
import {createProduct as writeProduct} from '../../functions/products/productWrites';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function getProduct(id: string) {
  return company.call('admin', 'products.get', {id});
}

function runInTransaction(target: SimulatedCompany, work: (context: CompanyContext) => unknown) {
  return runCompanyTransaction(
    target.environment,
    {companyId: target.id, actorId: null},
    async context => work(context),
  );
}

describe('SKU', () => {
  test.each(['1809.40', '1813.E2', '00002887', '__a/b 刹车__'])(
    '%s is stored as written',
    async sku => {
      const id = await createProduct(company, {sku, oemNumbers: [sku]});
      expect(await getProduct(id)).toMatchObject({sku, oemNumbers: [sku]});
    },
  );

  test('is unique whatever its letter case', async () => {
    await createProduct(company, {sku: 'OF-0915'});
    await expectRefusal(createProduct(company, {sku: 'of-0915'}), 'products.duplicateSku', {
      sku: 'of-0915',
    });
  });

  test('is unique within one transaction', async () => {
    const transaction = runInTransaction(company, context =>
      Promise.all(['AF-1', 'af-1'].map(sku => writeProduct(context, {sku, name: 'Air filter'}))),
    );
    await expectRefusal(transaction, 'products.duplicateSku');
  });

  test('cannot be changed to that of another product', async () => {
    await createProduct(company, {sku: 'SL-4820'});
    await expectRefusal(
      editProduct(company, await createProduct(company), {sku: 'SL-4820'}),
      'products.duplicateSku',
    );
  });

  test('can be reused after a rename', async () => {
    await editProduct(company, await createProduct(company, {sku: 'CF-1'}), {sku: 'CF-2'});
    expect(await getProduct(await createProduct(company, {sku: 'CF-1'}))).toMatchObject({
      sku: 'CF-1',
    });
  });

  test('is mirrored to the stock list after a rename', async () => {
    const id = await createProduct(company);
    await editProduct(company, id, {sku: 'WP-7'});
    const {rows} = await company.call('admin', 'stock.list', {});
    expect(rows.find(row => row.id === id)?.sku).toBe('WP-7');
  });
});

describe('unit cost', () => {
  test('is typed while the product has no stock', async () => {
    const id = await createProduct(company);
    await editProduct(company, id, {unitCost: '4.125'});
    expect((await getProduct(id)).unitCost).toBe('4.125');
  });

  test('cannot be typed over a moving average', async () => {
    const id = await createProduct(company, {onHand: 1});
    await expectRefusal(editProduct(company, id, {unitCost: '9'}), 'products.costIsAverage');
  });

  test('values the stock on hand when it is first given', async () => {
    const id = await createProduct(company, {unitCost: null, onHand: 10});
    await editProduct(company, id, {unitCost: '2.5'});
    expect((await getProduct(id)).stockCost).toBe('25.00');
  });
});

describe('products.save', () => {
  test('does not conflict with a stock movement', async () => {
    const product = await getProduct(await createProduct(company));
    await addOpeningStock(company, {productId: product.id, quantity: 5, unitCost: '7'});
    await company.call('admin', 'products.save', {...toSaveProductInput(product), name: 'Renamed'});
    expect(await getProduct(product.id)).toMatchObject({
      name: 'Renamed',
      onHand: 5,
      unitCost: '7.00',
    });
  });

  test('leaves the fields that the role cannot see unchanged', async () => {
    await runInTransaction(company, ({store}) =>
      store.create('roles', {
        id: 'editor',
        name: 'Editor',
        preset: null,
        modules: {products: 'all'},
        actions: ['editProducts'],
        hiddenFields: ['unitCost', 'listPrice'],
      }),
    );
    const editor = await company.addMember('editor', {name: 'Editor', roleId: 'editor'});
    const product = await getProduct(await createProduct(company, {unitCost: '3', listPrice: '5'}));
    await company.call(editor, 'products.save', {
      ...toSaveProductInput(product),
      unitCost: '1',
      listPrice: null,
    });
    expect(await getProduct(product.id)).toMatchObject({unitCost: '3.00', listPrice: '5.00'});
  });

  test('refuses a new unit once stock has moved', async () => {
    const id = await createProduct(company, {onHand: 1});
    await expectRefusal(editProduct(company, id, {unit: 'set'}), 'products.unitInUse');
  });

  test('refuses a gross weight below the net weight', async () => {
    await expectRefusal(
      createProduct(company, {carton: {...EMPTY_CARTON, netKg: '10', grossKg: '9'}}),
      'products.grossBelowNet',
    );
  });

  test('refuses two prices for one currency and quantity', async () => {
    const listPriceBreaks = ['1', '2'].map(unitPrice => ({
      currency: 'USD' as const,
      minQuantity: 100,
      unitPrice,
    }));
    await expectRefusal(createProduct(company, {listPriceBreaks}), 'products.duplicatePriceBreak');
  });

  test('refuses more than 500 OEM numbers', async () => {
    await expectRefusal(
      createProduct(company, {oemNumbers: range(501).map(String)}),
      'core.invalidInput',
      {limit: '500'},
    );
  });

  test('refuses a product beyond the company limit', async () => {
    const fullCompany = await SimulatedCompany.create();
    await runInTransaction(fullCompany, ({store}) =>
      store.create('counters', {id: 'products', lastValue: PRODUCT_LIMITS.products - 1}),
    );
    await createProduct(fullCompany);
    await expectRefusal(createProduct(fullCompany), 'products.tooMany', {limit: 50_000});
  });
});

test('an archived product keeps its stock and stays in the export list', async () => {
  const id = await createProduct(company, {onHand: 4});
  await company.call('admin', 'products.setArchived', {
    ...(await company.readVersion('products', id)),
    isArchived: true,
  });
  const {rows} = await company.call('admin', 'products.list', {});
  expect(rows.find(row => row.id === id)).toMatchObject({isArchived: true, onHand: 4});
});
