import {zipObject} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {addMemberWithRole, changeMember} from '../../dev/scenarios/company';
import {createCustomer} from '../../dev/scenarios/customers';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createAssembly} from '../../dev/scenarios/routes';
import {createId} from '../../domain/core/ids';
import type {ExportEntity} from '../../domain/importExport/exportEntities';
import type {Order} from '../../domain/orders/records';
import type {Identity} from '../../functions/core/environment';
import {setUpBatch} from '../production/setUpPlan';
import {expectRefusal} from '../support/expectRefusal';
import {buildSheet, readList} from './exportList';

let company: SimulatedCompany;
/** A salesperson who may export and owns no order. */
let exporter: Identity;
let order: Order;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  exporter = await addMemberWithRole(company, 'salesperson', {modules: {importExport: 'all'}});
  const teamId = createId();
  await company.call('admin', 'company.saveTeam', {id: teamId, name: 'Gulf desk'});
  await changeMember(company, exporter.userId, {name: 'Erin Ma', teamId});
  const productId = await createAssembly(company, {sku: 'BP-1', onHand: 3});
  const {orderId} = await createClosedOrder(company, {
    customerId: await createCustomer(company, {name: 'Gulf Line Spares'}),
    lines: [{productId, quantity: 10, unitPrice: '5'}],
    currency: 'USD',
    exchangeRate: '7',
  });
  order = await company.readRecord('orders', orderId);
});

/** Returns the exported rows, each keyed by the column headings. */
async function exportRows(caller: StaffKey | Identity, entity: ExportEntity, filters = {}) {
  const {records} = await readList(company, caller, entity, filters);
  const {columns, rows} = await buildSheet(company, entity, records);
  const headings = columns.map(column => column.heading);
  return rows.map(cells => zipObject(headings, cells));
}

describe('aged receivables', () => {
  test('have a column for each age, in the base currency', async () => {
    expect(await exportRows('admin', 'agedReceivables')).toEqual([
      {
        Customer: 'Gulf Line Spares',
        'Outstanding (base currency)': '350.00',
        'Not overdue': '350.00',
        'Total overdue': '0.00',
        '1–30 days late': '0.00',
        '31–60 days late': '0.00',
        '61–90 days late': '0.00',
        'Over 90 days late': '0.00',
      },
    ]);
  });

  test('leave out the orders outside the scope', async () => {
    expect(await exportRows(exporter, 'agedReceivables')).toEqual([]);
  });
});

test('piece pay has a row for each worker', async () => {
  await setUpBatch(company, {steps: [{laborRate: '0.50'}]});
  const period = {from: company.getToday(), to: company.getToday()};
  const rows = await exportRows('admin', 'workerEarnings', {period});
  expect(rows.map(Object.values)).toEqual([['Jun Li', '10', '5.00']]);
});

describe('performance', () => {
  function exportDay(caller: StaffKey | Identity, date: string) {
    return exportRows(caller, 'performance', {period: {from: date, to: date}});
  }

  test('has the figures of the period', async () => {
    const [topRow] = await exportDay('admin', order.date);
    expect(topRow).toMatchObject({'Orders closed': '1', 'Order amount (base currency)': '350.00'});
  });

  test('leaves out the orders of other periods', async () => {
    const [topRow] = await exportDay('admin', '2024-01-01');
    expect(topRow).toMatchObject({'Orders closed': '0'});
  });

  test('has only the row of a caller with own scope', async () => {
    expect(await exportDay(exporter, order.date)).toMatchObject([
      {Name: 'Erin Ma', Team: 'Gulf desk'},
    ]);
  });
});

test('order demand has the quantity that stock does not cover', async () => {
  expect(await exportRows('admin', 'orderDemand')).toMatchObject([
    {Order: order.number, SKU: 'BP-1', 'To plan': '7', 'Covered by stock': '3'},
  ]);
});

describe('users', () => {
  test('have the names of their role and team', async () => {
    const {roleId, email} = await company.readRecord('users', exporter.userId);
    const role = await company.readRecord('roles', roleId);
    expect(await exportRows('admin', 'users')).toContainEqual({
      Name: 'Erin Ma',
      Email: email,
      Role: role.name,
      Team: 'Gulf desk',
      Status: 'Active',
    });
  });

  test('include a pending invitation', async () => {
    const email = `${createId().toLowerCase()}@example.com`;
    await company.call('admin', 'company.invite', {
      name: 'Ivy Lu',
      email,
      roleId: 'admin',
      teamId: null,
    });
    expect(await exportRows('admin', 'users')).toContainEqual({
      Name: 'Ivy Lu',
      Email: email,
      Role: 'Admin',
      Team: '',
      Status: 'Invited',
    });
  });
});

describe('templates', () => {
  beforeAll(async () => {
    await company.call('admin', 'templates.saveEmail', {
      id: createId(),
      version: 0,
      name: 'Formal',
      entity: 'quote',
      subject: 'Quotation',
      body: 'Dear customer',
    });
    await company.call('admin', 'templates.saveColumns', {
      id: createId(),
      version: 0,
      name: 'Short',
      kind: 'export',
      entity: 'products',
      columns: [
        {field: 'sku', heading: 'Part'},
        {field: 'name', heading: 'Description'},
      ],
    });
  });

  test.each([
    ['email', {Name: 'Formal', Type: 'Email', 'Used for': 'Quote', Subject: 'Quotation'}],
    [
      'export',
      {Name: 'Short', Type: 'Export', 'Used for': 'Products', Columns: 'Part\nDescription'},
    ],
  ])('are filtered by the kind %s', async (kind, expectedRow) => {
    expect(await exportRows('admin', 'templates', {kind})).toMatchObject([expectedRow]);
  });
});

test('an unpaged list is read whole, whatever minRowCount is', async () => {
  const {users, invitations} = await company.call('admin', 'company.getPeople', {});
  const {records, cursor} = await company.call('admin', 'importExport.readList', {
    listName: 'company.getPeople',
    filters: {},
    minRowCount: 1,
  });
  expect([records.length, cursor]).toEqual([users.length + invitations.length, null]);
});

test.each(['orderDemand', 'users', 'templates'] as const)(
  'a role that may not open %s cannot export it',
  entity => expectRefusal(readList(company, exporter, entity), 'core.forbidden'),
);
