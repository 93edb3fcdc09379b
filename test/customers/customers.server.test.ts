import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {createCustomer} from '../../dev/scenarios/customers';
import {importFile} from '../../dev/scenarios/importExport';
import {createOpportunity} from '../../dev/scenarios/opportunities';
import {createClosedOrder, createDraftOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {CUSTOMER_DEFAULTS, EMPTY_CONTACT} from '../../domain/customers/customerFields';
import {expectRefusal} from '../support/expectRefusal';
import {overrideRole} from '../support/overrideRole';
import {reassignRecord} from '../support/reassignRecord';

let company: SimulatedCompany;
let lines: {productId: string; quantity: number}[];

beforeAll(async () => {
  company = await SimulatedCompany.create();
  lines = [{productId: await createProduct(company), quantity: 10}];
});

function renameCustomer(caller: StaffKey, id: string, version = 1) {
  return company.call(caller, 'customers.save', {
    ...CUSTOMER_DEFAULTS,
    id,
    version,
    name: 'Renamed',
  });
}

async function searchIds(caller: StaffKey, searchText?: string) {
  return (await company.call(caller, 'customers.list', {searchText})).rows.map(row => row.id);
}

async function setOrderTeam(orderId: string, keys: StaffKey[]) {
  await company.call('admin', 'orders.setTeam', {
    ...(await company.readVersion('orders', orderId)),
    memberIds: await Promise.all(keys.map(key => company.getUserId(key))),
  });
}

test('a blank contact is not stored', async () => {
  const id = await createCustomer(company, {contacts: [EMPTY_CONTACT]});
  expect((await company.readRecord('customers', id)).contacts).toEqual([]);
});

test('only the owner edits a customer', async () => {
  await expectRefusal(
    renameCustomer('salesManager', await createCustomer(company)),
    'core.ownerOnly',
  );
});

test('a stale version conflicts', async () => {
  const id = await createCustomer(company);
  await renameCustomer('salesperson', id);
  await expectRefusal(renameCustomer('salesperson', id), 'core.conflict');
});

test.each<[StaffKey, boolean]>([
  ['salesperson', true],
  ['salesManager', true],
  ['finance', true],
  ['secondSalesperson', false],
])('list, search and picker apply the scope of %s', async (caller, isVisible) => {
  const id = await createCustomer(company, {name: 'Baltic Fleet Service'});
  const recentIds = (await company.call(caller, 'customers.listRecent', {})).map(row => row.id);
  const idLists = [await searchIds(caller), await searchIds(caller, 'fleet'), recentIds];
  expect(idLists.map(ids => ids.includes(id))).toEqual([isVisible, isVisible, isVisible]);
});

test('the detail carries the outstanding balance', async () => {
  const customerId = await createCustomer(company);
  await createClosedOrder(company, {customerId, lines});
  expect((await company.call('salesperson', 'customers.get', {id: customerId})).balance).toEqual({
    outstanding: '50.00',
    overdue: '0.00',
  });
});

test('the new owner of an opportunity may open its customer', async () => {
  const customerId = await createCustomer(company);
  await reassignRecord(
    company,
    'opportunities',
    await createOpportunity(company, {customerId}),
    'soloSalesperson',
  );
  expect(await searchIds('soloSalesperson')).toContain(customerId);
});

describe('an order team', () => {
  let customerId: string;
  let orderId: string;

  beforeEach(async () => {
    customerId = await createCustomer(company, {name: 'Andes Repuestos'});
    orderId = await createDraftOrder(company, {customerId, lines});
    await setOrderTeam(orderId, ['soloSalesperson']);
  });

  test('finds the customer', async () => {
    expect(await searchIds('soloSalesperson', 'andes')).toContain(customerId);
  });

  test('loses the customer with its last order', async () => {
    await setOrderTeam(orderId, []);
    await expectRefusal(
      company.call('soloSalesperson', 'customers.get', {id: customerId}),
      'core.notFound',
    );
  });

  test('keeps the customer through another order', async () => {
    await setOrderTeam(await createDraftOrder(company, {customerId, lines}), ['soloSalesperson']);
    await setOrderTeam(orderId, []);
    expect(await searchIds('soloSalesperson')).toContain(customerId);
  });

  test('keeps the customer after the customer is reassigned', async () => {
    await reassignRecord(company, 'customers', customerId, 'secondSalesperson');
    expect(await searchIds('salesperson')).toContain(customerId);
  });
});

test('a save by a role that cannot see contacts leaves them unchanged', async () => {
  const id = await createCustomer(company, {owner: 'salesManager'});
  await overrideRole(company, 'salesManager', {hiddenFields: ['customerContact']});
  await renameCustomer('salesManager', id);
  expect((await company.readRecord('customers', id)).contacts).toHaveLength(1);
});

test('a name is found among more than a page of names with the same first 12 letters', async () => {
  const otherCompany = await SimulatedCompany.create();
  const names = range(100, 200).map(number => `International Parts ${number}`);
  await importFile(otherCompany, 'customers', ['Company', ...names].join('\n'));
  const {rows} = await otherCompany.call('admin', 'customers.list', {
    searchText: 'international parts 15',
  });
  expect(rows.map(row => row.name)).toEqual(names.slice(50, 60));
});
