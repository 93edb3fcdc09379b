import {pick} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

const readCompany = () => company.readRecord('company', company.id);

test('saving the profile also renames the company', async () => {
  const profile = pick(await company.call('admin', 'company.getProfile', {}), [
    'id',
    'version',
    'phone',
    'email',
    'taxNumber',
    'bank',
  ]);
  await company.call('admin', 'company.saveProfile', {
    ...profile,
    name: 'Harbor Parts',
    address: '8 Dock Road',
  });
  expect([
    (await readCompany()).name,
    (await company.call('admin', 'company.getProfile', {})).address,
  ]).toEqual(['Harbor Parts', '8 Dock Road']);
});

test('removing one rate keeps the others', async () => {
  await company.call('admin', 'company.setExchangeRate', {currency: 'USD', rate: '7.1'});
  await company.call('admin', 'company.setExchangeRate', {currency: 'EUR', rate: '7.8'});
  await company.call('admin', 'company.removeExchangeRate', {currency: 'EUR'});
  expect((await readCompany()).exchangeRates).toEqual({USD: '7.1'});
});

test('the base currency takes no rate', () =>
  expectRefusal(
    company.call('admin', 'company.setExchangeRate', {currency: 'CNY', rate: '2'}),
    'company.baseCurrencyRate',
  ));

test('a member’s own language is apart from the default', async () => {
  await company.call('worker', 'company.setOwnLanguage', {language: 'en'});
  await company.call('admin', 'company.setDefaultLanguage', {language: 'zh'});
  const user = await company.readRecord('users', await company.getUserId('worker'));
  expect([user.language, (await readCompany()).language]).toEqual(['en', 'zh']);
});

test('a new time zone moves reminders to its own 09:00', async () => {
  await createClosedOrder(company, {
    lines: [{productId: await createProduct(company), quantity: 1}],
    paymentTerms: 'prepaid',
  });
  await company.call('admin', 'company.setTimeZone', {timeZone: 'America/Sao_Paulo'});
  const reminders = await company.readRecords('reminders');
  expect(reminders.map(reminder => new Date(reminder.fireAt).getUTCHours())).toEqual([12]);
});

test('an unknown time zone is refused', () =>
  expectRefusal(
    company.call('admin', 'company.setTimeZone', {timeZone: 'Mars/Base'}),
    'core.unknownTimeZone',
  ));
