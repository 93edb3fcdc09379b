import {difference} from 'es-toolkit';
import {isMatch} from 'es-toolkit/compat';
import type {Action, Permissions, Scope} from '../../domain/access/permissions';
import type {PresetName} from '../../domain/access/presets';
import {isOwnedRecord} from '../../domain/access/scope';
import {LIMITS} from '../../domain/core/limits';
import {getRecordPath} from '../../domain/registry/records';
import {EXAMPLES, listExportExamples, QUERY_EXAMPLES} from './examples';
import type {Example} from './examples/example';
import {dryRun} from './support/dryRun';
import {createFixture, FIXTURE_TIMEOUT_MS, type Fixture} from './support/fixture';
import {listNodes} from './support/jsonNodes';
import {buildScopedRole, buildTeamOverrides, findNamedOwnedRecords} from './support/scopes';

let fixture: Fixture;

beforeAll(async () => {
  fixture = await createFixture();
}, FIXTURE_TIMEOUT_MS);

function runAsNewcomer(role: Partial<Permissions>, name: string, input: object) {
  const {newcomer} = fixture.members;
  return dryRun(newcomer, name, input, {
    ...buildTeamOverrides(fixture, newcomer, 2),
    [`roles/${newcomer.roleId}`]: role,
  });
}

describe('each record that an input names', () => {
  /** The collections whose scope an example deliberately does not check. */
  const UNCHECKED_COLLECTIONS = {
    // An unchanged link, so that a document stays editable after its customer is reassigned.
    'opportunities.save': ['customers'],
    'quotes.save': ['customers'],
    'orders.save': ['customers'],
    // The item must belong to the order, whose audience it shares.
    'collections.writeOff': ['collectionItems'],
    // A lot has the id of its stock note but, like stock, no scope.
    'quality.traceLot': ['stockDocs'],
    // A planner covers the demand of every order.
    'planning.planDemand': ['shippingPlans'],
  };

  const buildAudience = (ownerId: string) => ({ownerId, sharedWith: [], pendingSteps: []});

  test.each(EXAMPLES)(
    'is checked for scope by $title',
    async ({name, title, roles: [role], buildInput}) => {
      const input = buildInput(fixture);
      const caller = fixture.members[role];
      const records = findNamedOwnedRecords(fixture, input);
      const ownedByCaller = {
        [`roles/${role}`]: buildScopedRole(role, 'own'),
        ...Object.fromEntries(
          fixture.storedRecords
            .filter(isOwnedRecord)
            .map(record => [getRecordPath(record), buildAudience(caller.userId)]),
        ),
      };
      expect((await dryRun(caller, name, input, ownedByCaller)).status).toBe('ok');

      const uncheckedCollections: string[] = [];
      for (const record of records) {
        const {status} = await dryRun(caller, name, input, {
          ...ownedByCaller,
          [getRecordPath(record)]: buildAudience(fixture.members.newcomer.userId),
        });
        if (status !== 'core.notFound') {
          uncheckedCollections.push(record.collection);
        }
      }
      expect(uncheckedCollections).toEqual(UNCHECKED_COLLECTIONS[title] ?? []);
    },
  );
});

describe('a member who owns nothing', () => {
  /** Queries of data that belongs to the company or is addressed to an action. */
  const UNSCOPED_QUERIES =
    /^(company|importExport|integrity|products|routes|stock|suppliers|templates)\.|^(planning\.listDemand|quality\.traceLot|tasks\.list)$/;
  const scopedExamples = QUERY_EXAMPLES.filter(({name}) => !UNSCOPED_QUERIES.test(name));

  const UNSCOPED_FIGURES = ['capacityMinutes', 'uncoveredNeedCount'];

  /** Their holders may open the records of the fixture that wait for them. */
  const ACTIONS_WITH_PENDING_WORK: Action[] = [
    'assignLeads',
    'makePayments',
    'stockOrders',
    'receiveGoods',
    'approveStock',
    'purchase',
    'inspect',
  ];

  /** Lists the owned records and the non-zero figures in `reply`. */
  function listDisclosures(reply: unknown) {
    const figures = listNodes(reply).filter(
      ({path, value}) =>
        ['string', 'number'].includes(typeof value) &&
        Number(value) &&
        !UNSCOPED_FIGURES.includes(path.at(-1)!),
    );
    return [
      ...findNamedOwnedRecords(fixture, reply).map(getRecordPath),
      ...figures.map(({path}) => path.join('.')),
    ];
  }

  async function listNewcomerDisclosures(
    {name, buildInput}: Example,
    preset: PresetName,
    scope: Scope,
  ) {
    const role = buildScopedRole(preset, scope);
    const actions = difference(role.actions, ACTIONS_WITH_PENDING_WORK);
    const {status, reply} = await runAsNewcomer({...role, actions}, name, buildInput(fixture));
    expect(['ok', 'core.notFound', 'core.forbidden']).toContain(status);
    return listDisclosures(reply);
  }

  describe.each(['own', 'team'] as const)('with %s scope', scope => {
    test.each([...scopedExamples, ...listExportExamples(scopedExamples)])(
      'gets no record or figure from $title',
      async example => {
        const disclosures = await Promise.all(
          example.roles.map(preset => listNewcomerDisclosures(example, preset, scope)),
        );
        expect(disclosures.flat()).toEqual([]);
      },
    );
  });

  test.each(['orders.list', 'home.getSummary', 'home.search', 'importExport.readList'])(
    'gets records or figures from %s with all scope',
    async name => {
      const example = QUERY_EXAMPLES.find(candidate => candidate.name === name)!;
      expect(await listNewcomerDisclosures(example, 'admin', 'all')).not.toEqual([]);
    },
  );

  test('gets none of the orders of a supplier', async () => {
    const {reply} = await runAsNewcomer(buildScopedRole('buyer', 'own'), 'suppliers.get', {
      id: fixture.supplier.id,
    });
    expect(reply).toMatchObject({orders: [], lastPurchasePrices: []});
  });

  test('gets neither the plan nor the inspections of a traced lot', async () => {
    const {reply} = await runAsNewcomer(buildScopedRole('worker', 'own'), 'quality.traceLot', {
      productId: fixture.assembly.id,
      lotId: fixture.producedLot.id,
    });
    expect(reply).toMatchObject({lot: {plan: {id: null}}, inspections: []});
  });

  test.each(['todo', 'later', 'waiting', 'done'])('has no %s tasks', async view => {
    const {reply} = await runAsNewcomer({}, 'tasks.list', {view, order: 'oldestFirst'});
    expect(reply).toMatchObject({rows: [], waitingCount: 0});
  });
});

test('a write-off refuses the item of another order', async () => {
  const input = EXAMPLES.find(({name}) => name === 'collections.writeOff')!.buildInput(fixture);
  const otherItem = fixture.storedRecords.find(record =>
    isMatch(record, {
      collection: 'collectionItems',
      orderId: fixture.unplannedOrder.id,
      status: 'pending',
    }),
  )!;
  const {status} = await dryRun(fixture.members.finance, 'collections.writeOff', {
    ...input,
    itemId: otherItem.id,
  });
  expect(status).toBe('core.notFound');
});

test.each([
  ['collections.list', {status: 'unpaid'}],
  ['collections.getAgedReceivables', {}],
  ['shipping.list', {status: 'open'}],
])(
  '%s gives the owner of every record in a full team what it gives the Admin',
  async (name, input) => {
    const {admin, salesperson} = fixture.members;
    const overrides = {
      ...buildTeamOverrides(fixture, salesperson, LIMITS.teamMembers),
      'roles/salesperson': buildScopedRole('admin', 'team'),
    };
    const outcome = await dryRun(salesperson, name, input, overrides);
    expect(outcome.status).toBe('ok');
    expect(outcome).toEqual(await dryRun(admin, name, input));
  },
);

describe('all scope in one module', () => {
  test.each([
    ['collections.list', {collections: 'own', orders: 'all'}],
    ['finance.list', {collections: 'own', purchasing: 'all'}],
    ['shipping.list', {shipping: 'own', orders: 'all'}],
    ['stockDocs.list', {shipping: 'own', purchasing: 'all'}],
    ['purchasing.listPlans', {purchasing: 'own', stock: 'all'}],
  ] as const)('does not widen %s for %j', async (name, modules) => {
    const {reply} = await runAsNewcomer({modules, actions: ['makePayments']}, name, {});
    expect(reply).toMatchObject({rows: []});
  });

  test.each([
    ['purchasing', 'caseRefund', 'finance.get'],
    ['purchasing', 'pendingOutbound', 'stockDocs.get'],
    ['afterSales', 'supplierPayment', 'finance.get'],
    ['orders', 'approvedInbound', 'stockDocs.get'],
  ] as const)('such as %s does not open the unrelated %s', async (module, recordName, name) => {
    const {status} = await runAsNewcomer({modules: {[module]: 'all'}}, name, {
      id: fixture[recordName].id,
    });
    expect(status).toBe('core.notFound');
  });
});
