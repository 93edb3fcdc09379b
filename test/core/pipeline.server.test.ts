import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {AppError} from '../../domain/core/errors';
import {createId} from '../../domain/core/ids';
import {handleRequest} from '../../functions/core/pipeline';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeEach(async () => {
  company = await SimulatedCompany.create();
});

function createInvitationInput(name = 'Ada') {
  return {
    email: `${name.toLowerCase()}@${company.emailDomain}`,
    name,
    roleId: 'finance',
    teamId: null,
  };
}

test('a repeated request returns the first result', async () => {
  const requestId = createId();
  const first = await company.call('admin', 'company.invite', createInvitationInput(), requestId);
  expect(await company.call('admin', 'company.invite', createInvitationInput(), requestId)).toEqual(
    first,
  );
});

test('a repeated request writes nothing', async () => {
  const requestId = createId();
  const sendRequest = () =>
    company.call('admin', 'company.invite', createInvitationInput(), requestId);
  await sendRequest();
  expect((await company.measureUsage(sendRequest)).writeCount).toBe(0);
});

test('a request id reused with other input is refused', async () => {
  const requestId = createId();
  await company.call('admin', 'company.invite', createInvitationInput('Ada'), requestId);
  await expectRefusal(
    company.call('admin', 'company.invite', createInvitationInput('Ben'), requestId),
    'core.requestIdReused',
  );
});

test('an inherited property name is not an operation', async () => {
  const request = {name: 'constructor', input: {}, requestId: createId()};
  await expectRefusal(
    handleRequest(company.environment, await company.getIdentity('admin'), request),
    'core.unknownOperation',
  );
});

test('the stored role overrides the role claim', async () => {
  const identity = {...(await company.getIdentity('worker')), roleId: 'admin'};
  await expectRefusal(
    company.call(identity, 'company.invite', createInvitationInput()),
    'core.forbidden',
  );
});

test('a company claim without a user document is refused', async () => {
  const identity = {
    ...(await company.createAccount('stranger')),
    companyId: company.id,
    roleId: 'admin',
  };
  await expectRefusal(company.call(identity, 'company.listMembers', {}), 'core.noCompany');
});

test('invalid input names its field and rule', async () => {
  const input = {...createInvitationInput(), name: 'x'.repeat(201)};
  await expectRefusal(company.call('admin', 'company.invite', input), 'core.invalidInput', {
    field: 'name',
    rule: 'maxLength',
    limit: '200',
  });
});

test('a refused command discards its earlier writes', async () => {
  await expectRefusal(
    company.call('admin', 'company.invite', {...createInvitationInput(), teamId: 'missing'}),
    'core.notFound',
  );
  expect((await company.readRecords('roles')).map(role => role.id)).toEqual(['admin']);
});

test('a read that a refused handler left behind never rejects', async () => {
  const onRejection = jest.fn();
  const {environment} = company;
  const handlers = {
    ...environment.registry.handlers,
    'company.listMembers': context => {
      context.store.get('orders', 'missing').catch(onRejection);
      throw new AppError('core.forbidden');
    },
  };
  const request = {name: 'company.listMembers', input: {}, requestId: createId()};
  const identity = await company.getIdentity('admin');
  await expectRefusal(
    handleRequest(
      {...environment, registry: {...environment.registry, handlers}},
      identity,
      request,
    ),
    'core.forbidden',
  );
  await company.call('admin', 'company.saveTeam', {id: 'team', name: 'Outlasts the read'});
  expect(onRejection).not.toHaveBeenCalled();
});
