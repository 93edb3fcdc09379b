import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {PRESET_NAMES, type PresetName} from '../../domain/access/presets';
import type {Identity} from '../../functions/core/environment';
import {EXAMPLES} from './examples';
import {COLLECTION_VIEWERS} from './examples/collectionViewers';
import {dryRun, isInternalError, type Overrides} from './support/dryRun';
import {createFixture, FIXTURE_TIMEOUT_MS, type Fixture} from './support/fixture';
import {findNamedRecords} from './support/scopes';

const ACCESS_ERRORS = ['core.forbidden', 'core.notFound', 'core.ownerOnly', 'core.teamOnly'];

/** Shorter ids, such as "main", occur in every company. */
const MIN_GENERATED_ID_LENGTH = 16;

const MEMBER_EXAMPLES = EXAMPLES.filter(({name}) => !name.startsWith('account.'));

let fixture: Fixture;
let otherCompanyAdmin: Identity;

beforeAll(async () => {
  fixture = await createFixture();
  otherCompanyAdmin = await (await SimulatedCompany.create()).getIdentity('admin');
}, FIXTURE_TIMEOUT_MS);

async function getStatusByRole(name: string, input: object, overrides?: Overrides) {
  const entries = await Promise.all(
    PRESET_NAMES.map(async role => {
      const {status} = await dryRun(fixture.members[role], name, input, overrides);
      return [role, ACCESS_ERRORS.includes(status) ? 'denied' : status];
    }),
  );
  return Object.fromEntries(entries);
}

function buildExpectedStatuses(allowedRoles: readonly PresetName[]) {
  return Object.fromEntries(
    PRESET_NAMES.map(role => [role, allowedRoles.includes(role) ? 'ok' : 'denied']),
  );
}

test.each(EXAMPLES)('$title admits only the listed roles', async ({name, roles, buildInput}) => {
  expect(await getStatusByRole(name, buildInput(fixture))).toEqual(buildExpectedStatuses(roles));
});

test.each(Object.entries(COLLECTION_VIEWERS))(
  'only the listed roles open a record of %s',
  async (collection, roles) => {
    const id = fixture.storedRecords.find(record => record.collection === collection)?.id ?? 'any';
    // The override makes the record exist even where the fixture has none.
    const overrides = {[`${collection}/${id}`]: {id}};
    expect(await getStatusByRole('activity.listHistory', {collection, id}, overrides)).toEqual(
      buildExpectedStatuses(roles),
    );
  },
);

test.each(EXAMPLES)('$title refuses a signed-out caller', async ({name, buildInput}) => {
  expect((await dryRun(null, name, buildInput(fixture))).status).toBe('core.signedOut');
});

test.each(MEMBER_EXAMPLES)('$title refuses a deactivated Admin', async ({name, buildInput}) => {
  const {status} = await dryRun(fixture.members.deactivated, name, buildInput(fixture));
  expect(status).toBe('core.deactivated');
});

test('an invitation does not bring a deactivated Admin back', async () => {
  const {companyId, invitation, members} = fixture;
  const {writtenPaths} = await dryRun(
    members.deactivated,
    'account.acceptInvitation',
    {companyId, invitationId: invitation.id},
    {[`invitations/${invitation.id}`]: {email: members.deactivated.email}},
  );
  expect(writtenPaths).toEqual([]);
});

test.each(MEMBER_EXAMPLES)(
  '$title refuses a non-member whose token claims the company',
  async ({name, buildInput}) => {
    const identity = {...otherCompanyAdmin, companyId: fixture.companyId};
    expect((await dryRun(identity, name, buildInput(fixture))).status).toBe('core.noCompany');
  },
);

test.each(EXAMPLES.filter(({roles}) => !roles.includes('worker')))(
  '$title refuses a worker whose token claims the Admin role',
  async ({name, buildInput}) => {
    const identity = {...fixture.members.worker, roleId: 'admin'};
    expect(ACCESS_ERRORS).toContain((await dryRun(identity, name, buildInput(fixture))).status);
  },
);

test.each(EXAMPLES)(
  '$title reaches no record for the Admin of another company',
  async ({name, buildInput}) => {
    const outcome = await dryRun(otherCompanyAdmin, name, buildInput(fixture));
    expect(isInternalError(outcome)).toBe(false);
    expect(
      findNamedRecords(fixture, outcome.reply).filter(
        ({id}) => id.length >= MIN_GENERATED_ID_LENGTH,
      ),
    ).toEqual([]);
    expect(
      outcome.writtenPaths.filter(path => path.startsWith(`companies/${fixture.companyId}`)),
    ).toEqual([]);
  },
);

test('the Admin of another company is refused wherever the input names a record', async () => {
  const acceptedTitles: string[] = [];
  for (const {name, title, buildInput} of EXAMPLES) {
    const input = buildInput(fixture);
    const namesRecord = findNamedRecords(fixture, input).some(
      ({id}) => id.length >= MIN_GENERATED_ID_LENGTH,
    );
    if (namesRecord && (await dryRun(otherCompanyAdmin, name, input)).status === 'ok') {
      acceptedTitles.push(title);
    }
  }
  // Removing an unknown photo is a no-op, and a list filtered by an unknown id is empty.
  expect(acceptedTitles).toEqual([
    'media.remove',
    'leads.listCounted',
    'orders.list (of a product and an owner)',
  ]);
});
