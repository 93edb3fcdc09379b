import {SALES_TEAM} from '../../../dev/company/staff';
import {ROLE_PRESETS} from '../../../domain/access/presets';
import {COMPANY_PROFILE_ID} from '../../../domain/company/records';
import {SAMPLE_PHOTO} from '../../support/samplePhoto';
import {ADMIN, defineExample, EVERYONE, MANAGERS, NEW_RECORD, ORDER_VIEWERS} from './example';

const ACCOUNT_EXAMPLES = [
  defineExample('account.ping', EVERYONE, () => ({})),
  defineExample('account.getStatus', EVERYONE, () => ({})),
  defineExample('account.listTimeZones', EVERYONE, () => ({})),
  defineExample('account.createCompany', EVERYONE, () => ({
    name: 'Second Works',
    founderName: 'Founder',
    baseCurrency: 'CNY',
    language: 'en',
    timeZone: 'UTC',
  })),
  defineExample('account.acceptInvitation', EVERYONE, ({companyId, invitation}) => ({
    companyId,
    invitationId: invitation.id,
  })),
];

const PEOPLE_EXAMPLES = [
  defineExample('company.getPeople', ADMIN, () => ({})),
  defineExample('company.listMembers', EVERYONE, () => ({action: 'sell'})),
  defineExample('company.invite', ADMIN, ({members}) => ({
    email: members.admin.email.replace('admin', 'invitee'),
    name: 'Invitee',
    roleId: 'admin',
    teamId: SALES_TEAM.id,
  })),
  defineExample('company.withdrawInvitation', ADMIN, ({invitation}) => invitation),
  defineExample('company.getMember', ADMIN, ({activeUser}) => ({id: activeUser.id})),
  defineExample('company.saveMember', ADMIN, ({activeUser}) => ({
    ...activeUser,
    name: 'Renamed',
    roleId: 'admin',
    teamId: SALES_TEAM.id,
  })),
  defineExample('company.deactivateMember', ADMIN, ({activeUser}) => activeUser),
  defineExample('company.reactivateMember', ADMIN, ({deactivatedUser}) => deactivatedUser),
  defineExample('company.handOver', ADMIN, ({members}) => ({
    id: members.salesperson.userId,
    successorId: members.newcomer.userId,
  })),
  defineExample('company.saveTeam', ADMIN, ({activeUser}) => ({
    id: 'domestic',
    name: 'Domestic team',
    memberIds: [activeUser.id],
  })),
  defineExample('company.deleteTeam', ADMIN, () => ({id: SALES_TEAM.id})),
  defineExample('company.saveRole', ADMIN, ({unusedRole}) => ({
    ...unusedRole,
    ...ROLE_PRESETS.worker,
    name: 'Apprentice',
  })),
  defineExample('company.deleteRole', ADMIN, ({unusedRole}) => unusedRole),
];

const SETTINGS_EXAMPLES = [
  defineExample('company.getProfile', ADMIN, () => ({})),
  defineExample('company.saveProfile', ADMIN, () => ({
    id: COMPANY_PROFILE_ID,
    version: 1,
    name: 'Renamed Works',
    address: 'Ningbo',
    phone: '',
    email: 'office@works.test',
    taxNumber: '',
    bank: {bankName: '', bankAddress: '', accountName: '', accountNumber: '', swiftCode: ''},
  })),
  defineExample('company.setDefaultLanguage', ADMIN, () => ({language: 'zh'})),
  defineExample('company.setTimeZone', ADMIN, () => ({timeZone: 'Europe/Berlin'})),
  defineExample('company.setExchangeRate', ADMIN, () => ({currency: 'USD', rate: '7'})),
  defineExample('company.removeExchangeRate', ADMIN, () => ({currency: 'USD'})),
  defineExample('company.setOwnLanguage', EVERYONE, () => ({language: 'zh'})),
  defineExample('integrity.checkPage', ADMIN, () => ({check: 'ledger', scanIndex: 0})),
];

const TEMPLATE_EXAMPLES = [
  defineExample('templates.list', ADMIN, () => ({})),
  defineExample('templates.get', ADMIN, ({template}) => ({id: template.id})),
  defineExample('templates.listEmailOptions', EVERYONE, () => ({entity: 'quote'})),
  defineExample('templates.listColumnOptions', MANAGERS, () => ({
    kind: 'export',
    entity: 'orders',
  })),
  defineExample('templates.saveEmail', ADMIN, ({template}) => ({
    ...template,
    name: 'Formal',
    entity: 'quote',
    subject: 'Quotation',
    body: 'Dear customer',
  })),
  defineExample('templates.saveColumns', ADMIN, () => ({
    ...NEW_RECORD,
    kind: 'export',
    entity: 'products',
    name: 'Short',
    columns: [{field: 'sku', heading: 'Item'}],
  })),
  defineExample('templates.delete', ADMIN, ({template}) => template),
];

const TASK_EXAMPLES = [
  defineExample('tasks.list', EVERYONE, () => ({view: 'todo', order: 'oldestFirst'})),
  defineExample('tasks.summarizeReminders', EVERYONE, () => ({count: 20})),
  defineExample('tasks.create', MANAGERS, ({activeUser, today}) => ({
    title: 'Call the forwarder',
    assigneeId: activeUser.id,
    dueDate: today,
  })),
  defineExample('tasks.withdraw', ['salesManager'], ({freeTask}) => ({id: freeTask.id})),
];

const ACTIVITY_EXAMPLES = [
  defineExample('activity.listHistory', ORDER_VIEWERS, ({order}) => ({
    collection: 'orders',
    id: order.id,
  })),
  defineExample('activity.reassign', MANAGERS, ({order, members}) => ({
    ...order,
    collection: 'orders',
    ownerId: members.newcomer.userId,
  })),
];

const MEDIA_EXAMPLES = [
  defineExample('media.put', EVERYONE, () => SAMPLE_PHOTO),
  defineExample('media.get', ORDER_VIEWERS, ({proofPhoto}) => ({key: proofPhoto.id})),
  defineExample(
    'media.get',
    ['salesperson'],
    ({unattachedPhoto}) => ({key: unattachedPhoto.id}),
    'unattached',
  ),
  defineExample('media.remove', ['salesperson'], ({unattachedPhoto}) => ({
    key: unattachedPhoto.id,
  })),
  defineExample('media.attach', ['salesperson'], ({pendingItem, unattachedPhoto}) => ({
    collection: 'collectionItems',
    id: pendingItem.id,
    key: unattachedPhoto.id,
    tag: '',
  })),
  defineExample('media.detach', ['salesperson'], ({pendingItem, proofPhoto}) => ({
    collection: 'collectionItems',
    id: pendingItem.id,
    key: proofPhoto.id,
  })),
];

export const ADMINISTRATION_EXAMPLES = [
  ...ACCOUNT_EXAMPLES,
  ...PEOPLE_EXAMPLES,
  ...SETTINGS_EXAMPLES,
  ...TEMPLATE_EXAMPLES,
  ...TASK_EXAMPLES,
  ...ACTIVITY_EXAMPLES,
  ...MEDIA_EXAMPLES,
];
