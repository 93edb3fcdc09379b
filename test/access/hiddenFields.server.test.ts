import {HIDEABLE_FIELDS, type HideableField} from '../../domain/access/hiddenFields';
import type {PresetName} from '../../domain/access/presets';
import {AppError} from '../../domain/core/errors';
import {registry} from '../../functions/registry/modules';
import {EXAMPLES, listExportExamples} from './examples';
import type {Example} from './examples/example';
import {dryRun} from './support/dryRun';
import {createFixture, FIXTURE_TIMEOUT_MS, type Fixture} from './support/fixture';
import {BOUNDARY_VALUES, listInputVariants} from './support/inputVariants';
import {listNodes} from './support/jsonNodes';
import {findPlantedValues, PLANTED} from './support/plantedValues';

const EXAMPLES_AND_EXPORTS = [...EXAMPLES, ...listExportExamples(EXAMPLES)];

const HIDDEN_FIELDS_BY_PRESET: [PresetName, HideableField[]][] = [
  ['salesperson', ['unitCost', 'purchasePrice', 'laborRate']],
  ['warehouseClerk', ['unitCost', 'purchasePrice', 'laborRate']],
  ['inspector', ['unitCost', 'purchasePrice', 'laborRate']],
  ['buyer', ['unitCost', 'laborRate']],
  ['worker', ['unitCost', 'purchasePrice']],
];

const PUBLIC_FRACTIONS = ['hsCode', 'nextStagePercent'];

let fixture: Fixture;

beforeAll(async () => {
  fixture = await createFixture();
}, FIXTURE_TIMEOUT_MS);

function runHiding(
  hiddenFields: HideableField[],
  {name, roles: [role], buildInput}: Example,
  input = buildInput(fixture),
) {
  return dryRun(fixture.members[role], name, input, {[`roles/${role}`]: {hiddenFields}});
}

/** Runs `findLeaks` on each of `examples`, and prefixes what it returns with the example's title. */
async function collectLeaks(
  examples: Example[],
  findLeaks: (example: Example) => Promise<string[]>,
) {
  const leaks: string[] = [];
  for (const example of examples) {
    leaks.push(...(await findLeaks(example)).map(leak => `${example.title}: ${leak}`));
  }
  return leaks;
}

test.each<[HideableField, string]>([
  ['unitCost', 'products.getCatalogPage'],
  ['unitCost', 'production.get'],
  ['unitCost', 'analysis.getSales (product)'],
  ['unitCost', 'importExport.readList (orders.list)'],
  ['purchasePrice', 'tasks.list'],
  ['purchasePrice', 'importExport.readList (finance.list)'],
  ['purchasePrice', 'documents.render (purchaseOrder as pdf)'],
  ['purchasePrice', 'documents.render (purchaseOrder as xlsx)'],
  ['laborRate', 'routes.get'],
  ['laborRate', 'quality.getShopFloorReport'],
  ['listPrice', 'importExport.readList (products.list)'],
  ['acquisitionSpend', 'analysis.getFunnel'],
  ['customerContact', 'leads.get'],
  ['customerContact', 'documents.render (quotation as pdf)'],
  ['customerContact', 'documents.render (quotation as xlsx)'],
])('the Admin sees the planted %s in %s', async (field, title) => {
  const {name, buildInput} = EXAMPLES_AND_EXPORTS.find(example => example.title === title)!;
  const {reply} = await dryRun(fixture.members.admin, name, buildInput(fixture));
  expect(findPlantedValues(reply, [field])).not.toEqual([]);
});

test.each(HIDEABLE_FIELDS)(
  'no reply, export or document reveals %s to a role that hides only that field',
  async field => {
    const leaks = await collectLeaks(EXAMPLES_AND_EXPORTS, async example =>
      findPlantedValues((await runHiding([field], example)).reply, [field]),
    );
    expect(leaks).toEqual([]);
  },
);

test.each(HIDDEN_FIELDS_BY_PRESET)('no reply to the %s reveals %j', async (preset, fields) => {
  const leaks = await collectLeaks(EXAMPLES, async ({name, buildInput}) => {
    const {reply} = await dryRun(fixture.members[preset], name, buildInput(fixture));
    return findPlantedValues(reply, fields);
  });
  expect(leaks).toEqual([]);
});

test('Home reveals no earnings to a worker whose role hides labor rates', async () => {
  const {members, period} = fixture;
  const findEarnings = async (hiddenFields: HideableField[]) => {
    const {reply} = await dryRun(
      members.worker,
      'home.getSummary',
      {period},
      {'roles/worker': {hiddenFields}},
    );
    return findPlantedValues(reply, ['laborRate']);
  };
  expect(await findEarnings([])).not.toEqual([]);
  expect(await findEarnings(['laborRate'])).toEqual([]);
});

test('a role that hides every field gets no figure with cents, however it was derived', async () => {
  const leaks = await collectLeaks(EXAMPLES_AND_EXPORTS, async example =>
    listNodes((await runHiding(HIDEABLE_FIELDS, example)).reply)
      .filter(
        ({path, value}) =>
          typeof value !== 'object' &&
          /^-?\d+\.\d*[1-9]\d*$/.test(String(value)) &&
          !PUBLIC_FRACTIONS.includes(path.at(-1)!),
      )
      .map(({path, value}) => `${path.join('.')} = ${value}`),
  );
  expect(leaks).toEqual([]);
});

test('no refusal of a zero or excessive figure reveals a hidden field', async () => {
  const errorCodes = new Set<string>();
  const leaks = await collectLeaks(EXAMPLES, async example => {
    const outcomes = await Promise.all(
      listInputVariants(example.name, example.buildInput(fixture), BOUNDARY_VALUES)
        .filter(({value}) => /^\d+$/.test(String(value)))
        .map(({input}) => runHiding(HIDEABLE_FIELDS, example, input)),
    );
    outcomes.forEach(({status}) => errorCodes.add(status));
    return findPlantedValues(
      outcomes.map(outcome => outcome.reply),
      HIDEABLE_FIELDS,
    );
  });
  expect(errorCodes).toContain('collections.writeOffTooLarge');
  expect(leaks).toEqual([]);
});

test('a refusal by a trigger reveals no hidden field', async () => {
  const refuse = () => {
    throw new AppError('stock.refused', {sku: 'PART', unitCost: PLANTED.partCost});
  };
  const getTriggers = jest.spyOn(registry, 'getTriggers').mockReturnValue([refuse]);
  const {reply} = await dryRun(fixture.members.salesperson, 'leads.reopen', fixture.lostLead);
  getTriggers.mockRestore();
  expect(reply).toEqual({sku: 'PART'});
});

test.each(['history', 'tasks', 'reminders', 'company', 'users', 'roles'])(
  'the stored %s, which are read without omitting fields, hold no planted value',
  collection => {
    const records = fixture.storedRecords.filter(record => record.collection === collection);
    expect(records).not.toEqual([]);
    expect(findPlantedValues(records, HIDEABLE_FIELDS)).toEqual([]);
  },
);
