import {mapValues, pick} from 'es-toolkit';
import {SimulatedCompany} from '../../../dev/company/SimulatedCompany';
import {addWarehouse} from '../../../dev/scenarios/stock';
import {PRESET_NAMES, ROLE_PRESETS, type PresetName} from '../../../domain/access/presets';
import {addDays} from '../../../domain/core/dates';
import {createId} from '../../../domain/core/ids';
import {COLLECTION_NAMES} from '../../../domain/registry/records';
import type {Identity} from '../../../functions/core/environment';
import {SAMPLE_PHOTO} from '../../support/samplePhoto';
import {
  createAfterSalesRecords,
  createCancelledOrderRecords,
  createMasterData,
  createOrderRecords,
  createPipelineRecords,
  createProductionRecords,
  createPurchasingRecords,
} from './fixtureRecords';

export const FIXTURE_TIMEOUT_MS = 400_000;

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

async function createMembers(company: SimulatedCompany) {
  const presetMembers = {} as Record<PresetName, Identity>;
  for (const preset of PRESET_NAMES) {
    presetMembers[preset] = await company.getIdentity(preset);
  }
  const newcomer = await company.addMember('newcomer', {name: 'New Hire', roleId: 'salesperson'});
  const deactivated = await company.addMember('leaver', {name: 'Former Admin', roleId: 'admin'});
  await company.call(
    'admin',
    'company.deactivateMember',
    await company.readVersion('users', deactivated.userId),
  );
  return {...presetMembers, newcomer, deactivated};
}

async function createAdministrationRecords(company: SimulatedCompany) {
  const invitation = await company.call('admin', 'company.invite', {
    email: `invitee@${company.emailDomain}`,
    name: 'Invitee',
    roleId: 'worker',
    teamId: null,
  });
  const role = await company.call('admin', 'company.saveRole', {
    ...ROLE_PRESETS.buyer,
    id: createId(),
    version: 0,
    name: 'Unused',
  });
  const template = await company.call('admin', 'templates.saveEmail', {
    id: createId(),
    version: 0,
    name: 'Short',
    entity: 'quote',
    subject: 'Our offer',
    body: 'Please see the attachment.',
  });
  const task = await company.call('salesManager', 'tasks.create', {
    title: 'Book the fair',
    assigneeId: await company.getUserId('salesperson'),
    dueDate: null,
  });
  return {invitation: invitation.id, unusedRole: role.id, template: template.id, freeTask: task.id};
}

async function createPhotos(company: SimulatedCompany, itemId: string) {
  const unattached = await company.call('salesperson', 'media.put', SAMPLE_PHOTO);
  const {key} = await company.call('salesperson', 'media.put', SAMPLE_PHOTO);
  await company.call('salesperson', 'media.attach', {
    collection: 'collectionItems',
    id: itemId,
    key,
    tag: '',
  });
  return {unattachedPhoto: unattached.key, proofPhoto: key};
}

async function createRecords(company: SimulatedCompany) {
  const masterData = await createMasterData(company);
  const ids = {
    ...masterData,
    ...(await createPipelineRecords(company, masterData)),
    ...(await createOrderRecords(company, masterData)),
    ...(await createAfterSalesRecords(company, masterData)),
    ...(await createPurchasingRecords(company, masterData)),
    ...(await createCancelledOrderRecords(company, masterData)),
    ...(await createProductionRecords(company, masterData)),
    ...(await createAdministrationRecords(company)),
  };
  for (const [collection, id] of [
    ['quotes', ids.revisedQuote],
    ['orders', ids.order],
    ['shippingPlans', ids.readyShipment],
    ['purchaseOrders', ids.purchaseOrder],
  ] as const) {
    await company.call('admin', 'documents.issue', {collection, id, isReissue: false});
  }
  return {...ids, ...(await createPhotos(company, ids.pendingItem))};
}

async function readAllRecords(company: SimulatedCompany) {
  const collections = await Promise.all(
    COLLECTION_NAMES.map(async collection =>
      (await company.readRecords(collection)).map(record => ({...record, collection})),
    ),
  );
  return [
    {...(await company.readRecord('company', company.id)), collection: 'company' as const},
    ...collections.flat(),
  ];
}

/**
 * Builds a company with one member per preset and a record in every state that an example needs.
 * The salesperson, buyer, planner and worker own the records of their modules. The newcomer owns none.
 */
export async function createFixture(emptyCompany?: SimulatedCompany) {
  const company = emptyCompany ?? (await SimulatedCompany.create());
  const members = await createMembers(company);
  const ids = await createRecords(company);
  const secondWarehouseId = await addWarehouse(company, 'Bonded');
  const storedRecords = await readAllRecords(company);
  const getVersionedInput = (id: string) =>
    pick(
      storedRecords.find(record => record.id === id)!,
      ['id', 'version'],
    );
  const today = company.getToday();
  return {
    ...mapValues(ids, getVersionedInput),
    activeUser: getVersionedInput(members.salesperson.userId),
    deactivatedUser: getVersionedInput(members.deactivated.userId),
    unusedRoute: await company.readVersion('routes', ids.unplannedAssembly),
    materialId: (await company.readRecord('productionPlans', ids.runningPlan)).materials[0]!.id,
    secondWarehouseId,
    today,
    period: {from: addDays(today, -30), to: addDays(today, 30)},
    companyId: company.id,
    members,
    directory: (await company.readRecord('company', company.id)).members,
    storedRecords,
  };
}
