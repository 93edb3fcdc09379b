import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createId} from '../../domain/core/ids';
import type {SaveColumnsInput, SaveEmailInput} from '../../domain/templates/operations';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

function saveEmail(fields: Partial<SaveEmailInput>) {
  return company.call('admin', 'templates.saveEmail', {
    id: createId(),
    version: 0,
    name: createId(),
    entity: 'quote',
    subject: '{{number}}',
    body: 'Attached.',
    ...fields,
  });
}

function saveColumns(fields: Partial<SaveColumnsInput>) {
  return company.call('admin', 'templates.saveColumns', {
    id: createId(),
    version: 0,
    name: createId(),
    kind: 'export',
    entity: 'products',
    columns: [{field: 'sku', heading: 'Code'}],
    ...fields,
  });
}

test('any member is offered the email templates of one entity', async () => {
  const {id} = await saveEmail({entity: 'order', name: 'Thanks'});
  await saveEmail({entity: 'quote'});
  expect(
    await company.call('salesperson', 'templates.listEmailOptions', {entity: 'order'}),
  ).toEqual([{id, name: 'Thanks'}]);
});

test('an unknown placeholder is an error when saving', () =>
  expectRefusal(saveEmail({body: 'Dear {{custmer}}'}), 'templates.unknownPlaceholder', {
    name: 'custmer',
  }));

test('two templates for one list cannot share a name', async () => {
  await saveColumns({name: 'Catalogue'});
  await expectRefusal(saveColumns({name: 'catalogue'}), 'company.nameTaken');
});

test('an edit keeps the order of the columns', async () => {
  const {id, version} = await saveColumns({entity: 'stock'});
  const columns: SaveColumnsInput['columns'] = [
    {field: 'onHand', heading: 'Qty'},
    {field: 'sku', heading: 'Code'},
  ];
  await saveColumns({id, version, entity: 'stock', columns});
  expect(
    await company.call('salesManager', 'templates.listColumnOptions', {
      kind: 'export',
      entity: 'stock',
    }),
  ).toMatchObject([{columns}]);
});

test('a column of another entity is refused', () =>
  expectRefusal(saveColumns({columns: [{field: 'bankFee', heading: 'Fee'}]}), 'core.invalidInput'));

test('a template cannot change its kind', async () => {
  await expectRefusal(saveEmail(await saveColumns({})), 'core.notFound');
});

test('a deleted template is no longer listed', async () => {
  const {id, version} = await saveEmail({});
  await company.call('admin', 'templates.delete', {id, version});
  expect(
    (await company.call('admin', 'templates.list', {})).map(template => template.id),
  ).not.toContain(id);
});
