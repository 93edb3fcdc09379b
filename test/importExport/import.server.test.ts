import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {addMemberWithRole} from '../../dev/scenarios/company';
import {createCustomer} from '../../dev/scenarios/customers';
import {importFile, previewFile} from '../../dev/scenarios/importExport';
import {createProduct} from '../../dev/scenarios/products';
import type {ExcludedRow} from '../../domain/importExport/importOperations';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

const getCodes = (rows: ExcludedRow[]) => rows.map(row => [row.rowNumber, row.problems[0]?.code]);
const createProducts = (...skus: string[]) =>
  importFile(company, 'products', `SKU,Name\n${skus.map(sku => `${sku},Part`).join('\n')}`);

describe('products', () => {
  test('a preview saves nothing', async () => {
    const usage = await company.measureUsage(() =>
      previewFile(company, 'products', 'SKU,Name\nP-1,Pad'),
    );
    expect(usage.writeCount).toBe(0);
  });

  test('the valid rows are saved and the others are not', async () => {
    await importFile(
      company,
      'products',
      'SKU;Name;Price;Units per carton\nP-2;Mixed;1,50;20\nP-3;Mixed;ask;20',
    );
    expect(await company.readRecords('products', {name: 'Mixed'})).toMatchObject([
      {sku: 'P-2', listPrice: '1.50', carton: {unitsPerCarton: 20, netKg: null}},
    ]);
  });

  test('stored and repeated SKUs are skipped, whatever their letter case', async () => {
    await createProducts('P-4');
    const {skippedRows} = await previewFile(
      company,
      'products',
      'SKU,Name\np-4,Pad\nP-5,Disc\np-5,Drum',
    );
    expect(getCodes(skippedRows)).toEqual([
      [2, 'importExport.alreadyExists'],
      [4, 'importExport.repeatedRow'],
    ]);
  });

  test('a batch that is sent again saves nothing more', async () => {
    const [rows = []] = (await createProducts('P-6')).batches;
    expect(
      await company.call('admin', 'importExport.saveRows', {entity: 'products', mode: 'add', rows}),
    ).toEqual({savedCount: 0});
  });

  test('a long file is split into batches', async () => {
    const {batches} = await previewFile(
      company,
      'products',
      `SKU,Name${range(1001)
        .map(index => `\nL-${index},Pad`)
        .join('')}`,
    );
    expect(batches.map(rows => rows.length)).toEqual([1000, 1]);
  });

  test('a saved template maps headings that are otherwise unknown', async () => {
    const columns = [
      {field: 'sku' as const, heading: 'Kod'},
      {field: 'name' as const, heading: 'Nazwa'},
    ];
    await company.call('admin', 'templates.saveColumns', {
      id: 'polish',
      version: 0,
      kind: 'import',
      entity: 'products',
      name: 'Polish',
      columns,
    });
    const {batches} = await previewFile(company, 'products', 'NAZWA;kod;Price\nPad;P-7;5', {
      templateId: 'polish',
    });
    expect(batches).toEqual([[{rowNumber: 2, values: {sku: 'P-7', name: 'Pad'}}]]);
  });
});

describe('update mode', () => {
  test('changes the filled cells of mapped columns and nothing else', async () => {
    const id = await createProduct(company, {
      sku: 'U-1',
      oemNumbers: ['1K0 615 301'],
      listPrice: '9.00',
    });
    const {version, updatedAt, ...before} = await company.readRecord('products', id);
    await importFile(company, 'products', 'SKU,OEM,Price\nu-1,1k0615301; 5Q0 615,', {
      mode: 'update',
    });
    expect(await company.readRecord('products', id)).toMatchObject({
      ...before,
      oemNumbers: ['1K0 615 301', '5Q0 615'],
    });
  });

  test('creates no product', async () => {
    const {errorRows} = await previewFile(company, 'products', 'SKU,Name\nU-2,Pad', {
      mode: 'update',
    });
    expect(getCodes(errorRows)).toEqual([[2, 'importExport.unknownSku']]);
  });

  test('previews the refusal to overwrite an average cost', async () => {
    await createProduct(company, {sku: 'U-3', unitCost: '2.00', onHand: 5});
    const {errorRows} = await previewFile(company, 'products', 'SKU,Cost\nU-3,4', {mode: 'update'});
    expect(getCodes(errorRows)).toEqual([[2, 'products.costIsAverage']]);
  });

  test('refuses a batch whose row has become invalid since the preview', async () => {
    await createProduct(company, {sku: 'U-4', unitCost: '2.00'});
    const [rows = []] = (
      await previewFile(company, 'products', 'SKU,Cost\nU-4,4', {mode: 'update'})
    ).batches;
    await importFile(company, 'openingStock', 'SKU,Stock\nU-4,1');
    await expectRefusal(
      company.call('admin', 'importExport.saveRows', {entity: 'products', mode: 'update', rows}),
      'importExport.previewOutdated',
      {rowNumber: 2},
    );
  });
});

describe('opening stock', () => {
  test('follows from the file that the products came from', async () => {
    const text = 'Código;Descripción;Stock\nS-1;Fuse;17\nS-2;Fuse;-37\nS-3;Fuse;0';
    const {stockMapping} = await importFile(company, 'products', text);
    const {errorRows} = await importFile(company, 'openingStock', text, {
      mapping: stockMapping ?? [],
    });
    const stocks = await company.readRecords('stock', {name: 'Fuse'});
    expect(Object.fromEntries(stocks.map(stock => [stock.sku, stock.onHand]))).toEqual({
      'S-1': 17,
      'S-2': 0,
      'S-3': 0,
    });
    expect(errorRows).toMatchObject([{rowNumber: 3}]);
  });

  test('goes to the warehouse that each row names', async () => {
    await company.call('admin', 'stock.saveWarehouse', {id: 'port', name: 'Port'});
    const id = await createProduct(company, {sku: 'S-4'});
    await importFile(
      company,
      'openingStock',
      'SKU,Qty,Warehouse\nS-4,3,main\nS-4,5,PORT\nS-4,7,Elsewhere',
    );
    expect((await company.readRecord('stock', id)).levels).toMatchObject([
      {warehouseId: 'main', onHand: 3},
      {warehouseId: 'port', onHand: 5},
    ]);
  });
});

describe('BOM lines', () => {
  test('a product without a route gets the steps that its rows name', async () => {
    await createProducts('B-1', 'B-2', 'B-3');
    await importFile(
      company,
      'bomLines',
      'Parent;Component;Qty;Step\nB-1;B-2;0,07;Press\nB-1;B-3;4;Pack',
    );
    const [route] = await company.readRecords('routes', {sku: 'B-1'});
    const lines = route?.bom.map(line => [
      line.sku,
      line.quantityPerUnit,
      route.steps.find(step => step.id === line.stepId)?.name,
    ]);
    expect(lines).toEqual([
      ['B-2', '0.07', 'Press'],
      ['B-3', '4', 'Pack'],
    ]);
  });

  test('a cycle within the file is an error in the preview', async () => {
    await createProducts('C-1', 'C-2', 'C-3');
    const {errorRows} = await previewFile(
      company,
      'bomLines',
      'Parent,Component,Qty\nC-1,C-2,1\nC-2,C-3,1\nC-3,C-1,1',
    );
    expect(getCodes(errorRows)).toEqual([[2, 'routes.cycle']]);
  });
});

test('a customer is saved with its contact and terms, for the importing member', async () => {
  await importFile(
    company,
    'customers',
    'Company,Name,E-mail,Country,Payment terms\nNordteile,Jan,JAN@example.test,Germany,50/50',
  );
  expect(await company.readRecords('customers', {name: 'Nordteile'})).toMatchObject([
    {
      contacts: [{name: 'Jan', email: 'jan@example.test'}],
      country: 'DE',
      paymentTerms: 'deposit50',
      ownerId: await company.getUserId('admin'),
    },
  ]);
});

test.each([
  ['openingStock', 'SKU,Stock\nR-1,5\nR-2,6'],
  ['bomLines', 'Parent,Component,Qty\nR-1,R-2,2\nR-2,R-3,2'],
  ['customers', 'Company\nAndes\nSahel'],
  ['suppliers', 'Supplier\nEastfield\nWestfield'],
  ['leads', 'Company,Contact\nMekong,Lan\nMekong,Minh'],
] as const)('a second run of a file of %s doubles nothing', async (entity, text) => {
  await createProducts('R-1', 'R-2', 'R-3');
  const firstRun = await importFile(company, entity, text);
  const secondRun = await importFile(company, entity, text);
  expect([firstRun.savedCount, secondRun.savedCount, secondRun.skippedRows.length]).toEqual([
    2, 0, 2,
  ]);
});

describe('access', () => {
  const addCostBlindEditor = () =>
    addMemberWithRole(company, 'salesperson', {
      modules: {importExport: 'all'},
      actions: ['sell', 'editProducts'],
    });

  test('a role that may not create products cannot import them', () =>
    expectRefusal(
      previewFile(company, 'products', 'SKU,Name\nA-1,Pad', {caller: 'salesManager'}),
      'core.forbidden',
    ));

  test('a hidden column is left out of the suggested mapping', async () => {
    const {mapping} = await previewFile(company, 'products', 'SKU,Name,Cost\nA-2,Pad,3', {
      caller: await addCostBlindEditor(),
    });
    expect(mapping.map(column => column.field)).toEqual(['sku', 'name']);
  });

  test('a row with a hidden field is refused', async () => {
    const rows = [{rowNumber: 2, values: {sku: 'A-3', name: 'Pad', unitCost: '3'}}];
    await expectRefusal(
      company.call(await addCostBlindEditor(), 'importExport.saveRows', {
        entity: 'products',
        mode: 'add',
        rows,
      }),
      'core.forbidden',
    );
  });

  test('a preview does not reveal a customer outside the scope', async () => {
    await createCustomer(company, {name: 'Baltic Fleet'});
    const {skippedRows} = await previewFile(company, 'customers', 'Company\nBaltic Fleet', {
      caller: await addCostBlindEditor(),
    });
    expect(skippedRows).toEqual([]);
  });

  test('a row without a required field is refused', () =>
    expectRefusal(
      company.call('admin', 'importExport.saveRows', {
        entity: 'products',
        mode: 'add',
        rows: [{rowNumber: 2, values: {sku: 'A-4'}}],
      }),
      'core.invalidInput',
    ));
});
