import {uniqBy} from 'es-toolkit';
import type Joi from 'joi';
import {getEmulatorEnvironment} from '../../dev/server/environment';
import {SCOPES} from '../../domain/access/permissions';
import {LIMITS} from '../../domain/core/limits';
import {getOperationDefinition} from '../../domain/registry/operations';
import {createReadOnlyStore} from '../../functions/core/readOnlyStore';
import {queryCatalog} from '../../functions/storefront/site/catalogQuery';
import {QUERY_EXAMPLES} from './examples';
import type {Example} from './examples/example';
import {dryRun, isInternalError} from './support/dryRun';
import {createFixture, FIXTURE_TIMEOUT_MS, type Fixture} from './support/fixture';
import {DEFECT_REASON} from './support/fixtureRecords';
import {buildScopedRole, buildTeamOverrides} from './support/scopes';

// The emulator records the index that each of these queries needs, for scripts/firestoreIndexes.ts.

/** Their options select a file's content, not a query. */
const FILE_OPERATIONS = /^(documents|importExport)\./;

/** Enumerated filters whose values all give one query shape. */
const UNIFORM_FILTERS = ['action', 'channel', 'kind'];

let fixture: Fixture;

beforeAll(async () => {
  fixture = await createFixture();
}, FIXTURE_TIMEOUT_MS);

function getSampleValue(key: string) {
  const samples = {
    period: fixture.period,
    searchText: 'Gulf',
    defectReason: DEFECT_REASON,
    number: 'MP-0001',
    type: 'tasks.free',
    actions: ['confirmPayments'],
    warehouseId: fixture.secondWarehouseId,
    ownerId: fixture.members.admin.userId,
  };
  const value = samples[key] ?? (key.endsWith('Id') ? 'anyId' : undefined);
  if (value === undefined) {
    throw new Error(`getSampleValue has no value for the optional key ${key}`);
  }
  return value;
}

function listKeyValues(key: string, {flags = {}, allow}: Joi.Description, exampleValue: unknown) {
  const {only: isEnum, presence} = flags as {only?: boolean; presence?: string};
  const givenValues = isEnum
    ? allow.slice(0, UNIFORM_FILTERS.includes(key) ? 1 : undefined)
    : [exampleValue ?? getSampleValue(key)];
  return presence === 'optional' ? [undefined, ...givenValues] : givenValues;
}

/** Returns the example's input with every combination of its optional and enumerated keys. */
function listFilterCombinations({name, buildInput}: Example) {
  const exampleInput = buildInput(fixture);
  if (FILE_OPERATIONS.test(name)) {
    return [exampleInput];
  }
  const keys = Object.entries<Joi.Description>(
    getOperationDefinition(name).input.describe().keys ?? {},
  );
  let inputs = [{}];
  // A cursor needs no index of its own.
  for (const [key, description] of keys.filter(([candidate]) => candidate !== 'cursor')) {
    const values = listKeyValues(key, description, exampleInput[key]);
    inputs = inputs.flatMap(input => values.map(value => ({...input, [key]: value})));
  }
  return uniqBy([exampleInput, ...inputs], input => JSON.stringify(input));
}

describe.each(SCOPES)('in a full team with %s scope', scope => {
  test.each(uniqBy(QUERY_EXAMPLES, ({name}) => name))(
    '$name runs with every combination of filters',
    async example => {
      // Each preset gets other figures on Home.
      const roles = example.name === 'home.getSummary' ? example.roles : example.roles.slice(0, 1);
      for (const role of roles) {
        const caller = fixture.members[role];
        const overrides = {
          ...buildTeamOverrides(fixture, caller, LIMITS.teamMembers),
          [`roles/${role}`]: buildScopedRole(role, scope),
          [`customers/${fixture.customer.id}`]: {ownerId: caller.userId},
        };
        const outcomes = await Promise.all(
          listFilterCombinations(example).map(input =>
            dryRun(caller, example.name, input, overrides),
          ),
        );
        expect(outcomes.filter(isInternalError)).toEqual([]);
      }
    },
  );
});

test.each(QUERY_EXAMPLES)(
  '$title runs for the owner of the records in a full team',
  async ({name, buildInput}) => {
    const {salesperson} = fixture.members;
    const overrides = {
      ...buildTeamOverrides(fixture, salesperson, LIMITS.teamMembers),
      'roles/salesperson': buildScopedRole('admin', 'team'),
    };
    expect(isInternalError(await dryRun(salesperson, name, buildInput(fixture), overrides))).toBe(
      false,
    );
  },
);

test.each([
  {after: 'PART', before: ''},
  {after: '', before: 'PART'},
])('a storefront search runs for the page %j', async page => {
  const store = createReadOnlyStore(getEmulatorEnvironment(), fixture.companyId);
  expect(await queryCatalog(store, {searchText: 'brake', ...page})).toMatchObject({listings: []});
});

test('an account without a company looks for its invitations in every company', async () => {
  const email = fixture.members.admin.email.replace('admin', 'invitee');
  const {reply} = await dryRun(
    {userId: 'invitee', email, isEmailVerified: true},
    'account.getStatus',
    {},
  );
  expect(reply).toMatchObject({invitations: [{invitationId: fixture.invitation.id}]});
});

test('a server test fails when it queries an exempted field', async () => {
  const store = createReadOnlyStore(getEmulatorEnvironment(), fixture.companyId);
  await expect(store.query('orders', {filters: [['note', '==', '']]})).rejects.toThrow(
    'exempt from indexing',
  );
});
