import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {getPorts} from '../../dev/emulators/ports';
import {listSentMail} from '../../dev/emulators/sentMail';
import {createId} from '../../domain/core/ids';
import type {Identity} from '../../functions/core/environment';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let account: Identity;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

beforeEach(async () => {
  account = await company.createAccount(createId());
});

const invite = (email: string) =>
  company.call('admin', 'company.invite', {email, name: 'Sam Ito', roleId: 'buyer', teamId: null});
const accept = (identity: Identity, invitationId: string) =>
  company.call(identity, 'account.acceptInvitation', {companyId: company.id, invitationId});

async function inviteDaysAgo(dayCount: number) {
  company.setDaysAgo(dayCount);
  const invitation = await invite(account.email);
  company.setDaysAgo(0);
  return invitation;
}

test('the link goes to the mailbox and not to the inviter', async () => {
  const email = `${createId()}@example.test`;
  expect(Object.keys(await invite(email))).toEqual(['id', 'version']);
  expect((await listSentMail(getPorts())).filter(mail => mail.email === email)).toHaveLength(1);
});

test('accepting sets the claims', async () => {
  await accept(account, (await invite(account.email)).id);
  expect((await company.environment.auth.getUser(account.userId)).customClaims).toEqual({
    companyId: company.id,
    roleId: 'buyer',
  });
});

test('an invitation expires after 7 days', async () => {
  await expectRefusal(
    accept(account, (await inviteDaysAgo(8)).id),
    'account.invitationUnavailable',
  );
});

test('the Admin sees that an invitation has expired', async () => {
  const {id} = await inviteDaysAgo(8);
  expect((await company.call('admin', 'company.getPeople', {})).invitations).toContainEqual(
    expect.objectContaining({id, isExpired: true}),
  );
});

test('resending renews an expired invitation', async () => {
  const {id} = await inviteDaysAgo(8);
  await invite(account.email);
  expect(await accept(account, id)).toEqual({companyId: company.id});
});

test('a withdrawn invitation cannot be accepted', async () => {
  const {id, version} = await invite(account.email);
  await company.call('admin', 'company.withdrawInvitation', {id, version});
  await expectRefusal(accept(account, id), 'account.invitationUnavailable');
});

test('someone who registered the address without verifying it cannot accept', async () => {
  await expectRefusal(
    accept({...account, isEmailVerified: false}, (await invite(account.email)).id),
    'account.emailNotVerified',
  );
});

test('an unverified account does not learn who invited the address', async () => {
  await invite(account.email);
  expect(
    (await company.call({...account, isEmailVerified: false}, 'account.getStatus', {})).invitations,
  ).toEqual([]);
});

test('another address cannot accept', async () => {
  const {id} = await invite(account.email);
  await expectRefusal(
    accept(await company.createAccount(createId()), id),
    'account.invitationUnavailable',
  );
});

test('a member of another company is never moved', async () => {
  const outsider = await (await SimulatedCompany.create()).getIdentity('admin');
  await expectRefusal(
    accept(outsider, (await invite(outsider.email)).id),
    'account.alreadyInCompany',
  );
});

test('a member cannot be invited again', async () => {
  await expectRefusal(invite((await company.getIdentity('admin')).email), 'company.alreadyMember');
});
