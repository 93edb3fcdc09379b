import {omit, range, sortBy} from 'es-toolkit';
import {strFromU8, unzipSync} from 'fflate';
import {readSheet} from 'read-excel-file/node';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {addMemberWithRole} from '../../dev/scenarios/company';
import {importFile} from '../../dev/scenarios/importExport';
import {createLead} from '../../dev/scenarios/leads';
import {createProduct} from '../../dev/scenarios/products';
import type {ExportEntity} from '../../domain/importExport/exportEntities';
import {FILE_FORMATS, type FileFormat} from '../../domain/importExport/exportOperations';
import type {Identity} from '../../functions/core/environment';
import {expectRefusal} from '../support/expectRefusal';
import {buildSheet, readList} from './exportList';

let company: SimulatedCompany;
let exporter: Identity;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  exporter = await addMemberWithRole(company, 'salesperson', {modules: {importExport: 'all'}});
  await createLead(company, {name: '=1+1', channel: 'referral'});
  await createLead(company, {name: '宁波汽配', channel: 'tradeFair'});
  await createProduct(company, {
    sku: '00002887',
    name: '前刹车片 "A", <b> & co',
    unit: 'set',
    oemNumbers: ['1809.40', '1813.E2'],
    vehicleModels: ['Golf 1,6; from 2004'],
    carton: {
      lengthCm: '50.5',
      widthCm: '40',
      heightCm: '30',
      unitsPerCarton: 20,
      netKg: '1.125',
      grossKg: '11.375',
    },
    listPrice: '1.125',
    listPriceBreaks: [{currency: 'USD', minQuantity: 500, unitPrice: '0.1575'}],
    minOrderQuantity: 1000,
    hsCode: '0870.30',
    origin: 'CN',
    unitCost: '0.875',
  });
  await createProduct(company, {
    sku: '-1/2',
    name: "'=SUM(A1)",
    oemNumbers: ['A,B'],
    listPrice: null,
    unitCost: null,
  });
});

async function exportFile(entity: ExportEntity, format: FileFormat) {
  const {records} = await readList(company, 'admin', entity);
  const sheet = await buildSheet(company, entity, records);
  return company.call('admin', 'importExport.writeFile', {baseName: entity, format, ...sheet});
}

async function readProducts(owner: SimulatedCompany) {
  const {rows} = await owner.call('admin', 'products.list', {});
  return sortBy(rows, ['sku']).map(row => omit(row, ['id']));
}

test.each(FILE_FORMATS)(
  'products exported as %s import into an empty company unchanged',
  async format => {
    const emptyCompany = await SimulatedCompany.create();
    await importFile(emptyCompany, 'products', await exportFile('products', format));
    expect(await readProducts(emptyCompany)).toEqual(await readProducts(company));
  },
);

test('a CSV file starts with the byte-order mark that Excel needs for Chinese', async () => {
  const {base64} = await exportFile('leads', 'csv');
  expect(Buffer.from(base64, 'base64').toString()).toMatch(/^\ufeffCompany,.*\r\n宁波汽配,/);
});

test('a lead named =1+1 stays text in a CSV file', async () => {
  const {base64} = await exportFile('leads', 'csv');
  expect(Buffer.from(base64, 'base64').toString()).toContain("\r\n'=1+1,");
});

test('a lead named =1+1 stays text in a workbook', async () => {
  const rows = await readSheet(Buffer.from((await exportFile('leads', 'xlsx')).base64, 'base64'));
  expect(rows.map(([name]) => name)).toEqual(['Company', '宁波汽配', '=1+1']);
});

test('a row of a workbook is as high as its longest list', async () => {
  const files = unzipSync(Buffer.from((await exportFile('products', 'xlsx')).base64, 'base64'));
  expect(strFromU8(files['xl/worksheets/sheet1.xml']!)).toMatch(/<row r="3" ht="30"/);
});

test('a product is exported with its status and storefront settings', async () => {
  const owner = await SimulatedCompany.create();
  const id = await createProduct(owner);
  await owner.call('admin', 'storefront.saveListing', {
    id,
    version: 1,
    isPublished: true,
    currency: 'USD',
    unitPrice: '3.20',
  });
  await owner.call('admin', 'products.setArchived', {id, version: 2, isArchived: true});
  const {records} = await readList(owner, 'admin', 'products');
  const {rows} = await buildSheet(owner, 'products', records);
  expect(rows[0]?.slice(-4)).toEqual(['Archived', 'Published', '3.20', 'USD']);
});

test('the filters of the list apply', async () => {
  expect((await readList(company, 'admin', 'leads', {channel: 'referral'})).records).toMatchObject([
    {companyName: '=1+1'},
  ]);
});

test('the scope of the list applies', async () => {
  expect((await readList(company, exporter, 'leads')).records).toEqual([]);
});

test('a hidden field is left out', async () => {
  const {records} = await readList(company, exporter, 'products');
  expect(records.map(record => 'unitCost' in record)).toEqual([false, false]);
});

test('a list that the role may not open is refused', () =>
  expectRefusal(readList(company, exporter, 'purchaseOrders'), 'core.forbidden'));

test('only list operations can be called', () =>
  expectRefusal(
    company.call('admin', 'importExport.readList', {
      listName: 'company.saveTeam',
      filters: {id: 'a', name: 'A'},
      minRowCount: 1,
    }),
    'core.unknownOperation',
  ));

test('one call reads several pages', async () => {
  await importFile(
    company,
    'suppliers',
    `Supplier${range(60)
      .map(index => `\nMill ${index}`)
      .join('')}`,
  );
  const {records, cursor} = await readList(company, 'admin', 'suppliers');
  expect([records.length, cursor]).toEqual([60, null]);
});
