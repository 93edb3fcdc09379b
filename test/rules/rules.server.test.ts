import {readFileSync} from 'node:fs';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {ROLE_PRESETS} from '../../domain/access/presets';
import {COLLECTION_NAMES} from '../../domain/registry/records';

const COMPANY_PATH = 'companies/acme';
const DRAFT_PATH = `${COMPANY_PATH}/users/owner/drafts/quote`;
const DIRECTLY_READABLE = ['company', 'users', 'roles', 'tasks', 'reminders'];
const USERS = {
  owner: {roleId: 'salesperson', isActive: true},
  colleague: {roleId: 'finance', isActive: true},
  admin: {roleId: 'admin', isActive: true},
  deactivated: {roleId: 'admin', isActive: false},
};
const CALLERS = [...Object.keys(USERS), 'otherCompany', 'signedOut'];
const NON_OWNERS = CALLERS.filter(caller => caller !== 'owner');

let environment: RulesTestEnvironment;
const clients = new Map();

function getClient(
  caller: string,
): ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']> {
  if (!clients.has(caller)) {
    // Every token claims the Admin role, to show that only the stored user decides.
    const claims = {companyId: caller === 'otherCompany' ? 'rival' : 'acme', roleId: 'admin'};
    const context =
      caller === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(caller, claims);
    clients.set(caller, context.firestore());
  }
  return clients.get(caller);
}

function seedDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) => firestore.doc(path).set(data)),
    );
  });
}

/** Returns the callers for whom `attempt` is not denied. */
async function listAllowedCallers(
  attempt: (client: ReturnType<typeof getClient>, caller: string) => Promise<unknown>,
  callers = CALLERS,
) {
  const outcomes = await Promise.allSettled(
    callers.map(caller => attempt(getClient(caller), caller)),
  );
  return callers.filter((_caller, index) => {
    const outcome = outcomes[index];
    return outcome.status === 'fulfilled' || outcome.reason.code !== 'permission-denied';
  });
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-axleport-rules',
    firestore: {rules: readFileSync('firestore.rules', 'utf8')},
  });
  await environment.clearFirestore();
  await seedDocuments({
    [COMPANY_PATH]: {name: 'Acme'},
    'accounts/owner': {companyId: 'acme'},
    'companies/rival/users/otherCompany': {roleId: 'admin', isActive: true},
    ...Object.fromEntries(
      Object.entries(USERS).map(([id, user]) => [`${COMPANY_PATH}/users/${id}`, user]),
    ),
    ...Object.fromEntries(
      Object.entries(ROLE_PRESETS).map(([id, role]) => [`${COMPANY_PATH}/roles/${id}`, role]),
    ),
    ...Object.fromEntries(
      COLLECTION_NAMES.map(name => [
        `${COMPANY_PATH}/${name}/record`,
        {ownerId: 'owner', assignee: 'owner', version: 1},
      ]),
    ),
  });
});

afterAll(() => environment.cleanup());

describe('server-owned data', () => {
  test.each(COLLECTION_NAMES.filter(name => !DIRECTLY_READABLE.includes(name)))(
    'nobody reads %s',
    async name => {
      expect(
        await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/${name}/record`).get()),
      ).toEqual([]);
      expect(
        await listAllowedCallers(client => client.collection(`${COMPANY_PATH}/${name}`).get()),
      ).toEqual([]);
    },
  );

  test.each(COLLECTION_NAMES)('nobody creates, replaces or deletes %s', async name => {
    const record = {ownerId: 'owner', assignee: 'owner', version: 2, total: '0.00'};
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/${name}/new`).set(record)),
    ).toEqual([]);
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/${name}/record`).set(record)),
    ).toEqual([]);
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/${name}/record`).delete()),
    ).toEqual([]);
  });

  test('nobody changes their own role', async () => {
    expect(
      await listAllowedCallers((client, caller) =>
        client.doc(`${COMPANY_PATH}/users/${caller}`).set({roleId: 'admin', isActive: true}),
      ),
    ).toEqual([]);
  });

  test('nobody grants the company an entitlement', async () => {
    expect(
      await listAllowedCallers(client => client.doc(COMPANY_PATH).update({plan: 'paid'})),
    ).toEqual([]);
  });

  test.each(['accounts/owner', 'storefrontSlugs/acme'])(
    'nobody reaches %s, which is outside a company',
    async path => {
      expect(await listAllowedCallers(client => client.doc(path).get())).toEqual([]);
      expect(
        await listAllowedCallers(client => client.doc(path).set({companyId: 'rival'})),
      ).toEqual([]);
    },
  );
});

describe('membership', () => {
  test('only active members read the company', async () => {
    expect(await listAllowedCallers(client => client.doc(COMPANY_PATH).get())).toEqual([
      'owner',
      'colleague',
      'admin',
    ]);
  });

  test('only its user reads a user document', async () => {
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/users/owner`).get()),
    ).toEqual(['owner']);
  });

  test('only its active holders read a role', async () => {
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/roles/admin`).get()),
    ).toEqual(['admin']);
  });
});

describe('drafts', () => {
  const draft = {json: '{}', version: 1, updatedAt: 1};

  beforeEach(() => seedDocuments({[DRAFT_PATH]: draft}));

  test('only the owner reads a draft', async () => {
    expect(await listAllowedCallers(client => client.doc(DRAFT_PATH).parent.get())).toEqual([
      'owner',
    ]);
  });

  test('the owner creates, updates and deletes a draft', async () => {
    const reference = getClient('owner').doc(`${DRAFT_PATH}-2`);
    await assertSucceeds(reference.set(draft));
    await assertSucceeds(reference.set({...draft, version: 2}));
    await assertSucceeds(reference.delete());
  });

  test('nobody else writes a draft', async () => {
    expect(
      await listAllowedCallers(
        client => client.doc(DRAFT_PATH).set({...draft, version: 2}),
        NON_OWNERS,
      ),
    ).toEqual([]);
    expect(await listAllowedCallers(client => client.doc(DRAFT_PATH).delete(), NON_OWNERS)).toEqual(
      [],
    );
  });

  test('a deactivated user cannot write their own draft', () =>
    assertFails(
      getClient('deactivated').doc(`${COMPANY_PATH}/users/deactivated/drafts/quote`).set(draft),
    ));

  test.each([
    ['a stale version', {version: 1}],
    ['a skipped version', {version: 3}],
    ['an extra field', {version: 2, roleId: 'admin'}],
    ['a wrong type', {version: 2, json: 5}],
    ['oversized content', {version: 2, json: 'x'.repeat(300_001)}],
  ])('a draft with %s is denied', (_description, changes) =>
    assertFails(
      getClient('owner')
        .doc(DRAFT_PATH)
        .set({...draft, ...changes}),
    ),
  );
});

describe('tasks and reminders', () => {
  const completion = {status: 'done', completedAt: 1, completedById: 'owner', version: 2};
  const updateAsOwner = (path: string, changes: object) =>
    getClient('owner').doc(`${COMPANY_PATH}/${path}`).update(changes);

  beforeEach(() =>
    seedDocuments({
      [`${COMPANY_PATH}/tasks/free`]: {
        type: 'tasks.free',
        assignee: 'owner',
        status: 'open',
        version: 1,
      },
      [`${COMPANY_PATH}/tasks/step`]: {
        type: 'orders.closeDeal',
        assignee: 'owner',
        status: 'open',
        version: 1,
      },
      [`${COMPANY_PATH}/tasks/approval`]: {
        type: 'collections.confirm',
        assignee: 'confirmPayments',
        status: 'open',
        version: 1,
      },
      [`${COMPANY_PATH}/reminders/due`]: {assignee: 'owner', isRead: false, fireAt: 1, version: 1},
    }),
  );

  test.each(['tasks', 'reminders'])('only the assignee lists their %s', async name => {
    expect(
      await listAllowedCallers(client =>
        client.collection(`${COMPANY_PATH}/${name}`).where('assignee', '==', 'owner').get(),
      ),
    ).toEqual(['owner']);
  });

  test('only the holders of an action read its tasks', async () => {
    expect(
      await listAllowedCallers(client => client.doc(`${COMPANY_PATH}/tasks/approval`).get()),
    ).toEqual(['colleague', 'admin']);
  });

  test('the assignee completes a free task', () =>
    assertSucceeds(updateAsOwner('tasks/free', completion)));

  test('nobody else completes a free task', async () => {
    expect(
      await listAllowedCallers(
        (client, caller) =>
          client.doc(`${COMPANY_PATH}/tasks/free`).update({...completion, completedById: caller}),
        NON_OWNERS,
      ),
    ).toEqual([]);
  });

  test('the assignee cannot complete a process step', () =>
    assertFails(updateAsOwner('tasks/step', completion)));

  test('the assignee cannot reassign a free task', () =>
    assertFails(updateAsOwner('tasks/free', {...completion, assignee: 'colleague'})));

  test('only the assignee marks a reminder read', async () => {
    expect(
      await listAllowedCallers(client =>
        client.doc(`${COMPANY_PATH}/reminders/due`).update({isRead: true, version: 2}),
      ),
    ).toEqual(['owner']);
  });

  test('the assignee cannot postpone a reminder', () =>
    assertFails(updateAsOwner('reminders/due', {fireAt: 2, version: 2})));
});
