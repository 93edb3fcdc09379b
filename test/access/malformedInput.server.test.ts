import {inspect} from 'node:util';
import {EXAMPLES} from './examples';
import type {Example} from './examples/example';
import {dryRun, isInternalError} from './support/dryRun';
import {createFixture, FIXTURE_TIMEOUT_MS, type Fixture} from './support/fixture';
import {BOUNDARY_VALUES, listInputVariants, MALFORMED_VALUES} from './support/inputVariants';

/** The fields of an example that rightly get past its schema with some of MALFORMED_VALUES. */
const LENIENT_FIELDS = {
  // The fields of the other types of case are dropped.
  'afterSales.open (goods)': ['amount', 'payer', 'returnId'],
  'afterSales.open (money)': ['warehouseId', 'lines', 'returnId'],
  // The handler checks a file's size and content.
  'media.put': ['base64'],
  'importExport.preview': ['file.base64'],
  // A cell can hold all of a product's OEM numbers.
  'importExport.writeFile': ['rows.0.0'],
  // A cursor's sort value is any text or number.
  'products.getCatalogChanges': ['settled.sortValue'],
  // An adjustment is signed.
  'stock.postAdjustment': ['lines.0.quantity'],
};

let fixture: Fixture;

beforeAll(async () => {
  fixture = await createFixture();
}, FIXTURE_TIMEOUT_MS);

function runVariants(
  {name, roles: [role], buildInput}: Example,
  replacements: typeof MALFORMED_VALUES,
) {
  return Promise.all(
    listInputVariants(name, buildInput(fixture), replacements).map(async variant => ({
      ...variant,
      ...(await dryRun(fixture.members[role], name, variant.input)),
    })),
  );
}

function describeOutcome({field, value, status}) {
  return `${field} = ${inspect(value, {depth: 0, maxArrayLength: 2, maxStringLength: 20, breakLength: Infinity})}: ${status}`;
}

test.each(EXAMPLES)('$title refuses malformed input and writes nothing', async example => {
  const outcomes = await runVariants(example, MALFORMED_VALUES);
  const failures = outcomes.filter(outcome =>
    LENIENT_FIELDS[example.title]?.includes(outcome.field)
      ? isInternalError(outcome)
      : outcome.status !== 'core.invalidInput' || outcome.writtenPaths.length > 0,
  );
  expect(failures.map(describeOutcome)).toEqual([]);
});

test.each(EXAMPLES)('$title has no internal error on boundary values', async example => {
  const outcomes = await runVariants(example, BOUNDARY_VALUES);
  expect(outcomes.filter(isInternalError).map(describeOutcome)).toEqual([]);
});

test.each(['orders.unknown', 'constructor', '__proto__'])('%s is not an operation', async name => {
  expect((await dryRun(fixture.members.admin, name, {})).status).toBe('core.unknownOperation');
});

test('a dry run records the writes of valid input', async () => {
  const {members, lostLead, companyId} = fixture;
  const {writtenPaths} = await dryRun(members.salesperson, 'leads.reopen', lostLead);
  expect(writtenPaths).toContain(`companies/${companyId}/leads/${lostLead.id}`);
});
