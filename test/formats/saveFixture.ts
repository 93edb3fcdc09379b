import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createLead} from '../../dev/scenarios/leads';
import {buildSalesInput} from '../../dev/scenarios/orders';
import {buildQuoteInput} from '../../dev/scenarios/quotes';
import {DATA_VERSION} from '../../domain/company/records';
import {AppError} from '../../domain/core/errors';
import type {QueuedCommand} from '../../src/cache/outboxEntries';
import {createMemoryStorage} from '../support/memoryStorage';
import {SAMPLE_PHOTO} from '../support/samplePhoto';
import {buildSmallCompany} from '../support/smallCompany';
import {startTestServers} from '../support/testServers';
import {writeFixture} from './fixtureFiles';
import {openOutbox} from './openOutbox';

/** Queues an order whose reply was lost, two saves of one quote, a follow-up and a photo. */
async function buildPhoneEntries(company: SimulatedCompany) {
  const [customer] = await company.readRecords('customers');
  const [product] = await company.readRecords('products');
  const [unpaidItem] = await company.readRecords('collectionItems', {status: 'pending'});
  const leadId = await createLead(company, {
    name: 'Andes Repuestos',
    contact: {name: 'Ana Rojas', email: 'ana@andes.test', phone: ''},
  });
  const content = {customerId: customer.id, lines: [{productId: product.id, quantity: 6}]};
  const order = await buildSalesInput(company, {...content, note: 'Reply lost'});
  const quote = await buildQuoteInput(company, content);
  const editedQuote = {...quote, note: 'Edited offline'};
  const followUp = {
    id: leadId,
    date: company.getToday(),
    method: 'call',
    note: 'Called offline',
    nextDate: null,
  };
  const commands: QueuedCommand[] = [
    {name: 'orders.save', input: order, label: customer.name, editorScreen: 'OrderEditor'},
    {name: 'quotes.save', input: quote, label: customer.name, editorScreen: 'QuoteEditor'},
    {name: 'quotes.save', input: editedQuote, label: customer.name, editorScreen: 'QuoteEditor'},
    {name: 'leads.addFollowUp', input: followUp, label: 'Andes Repuestos', editorScreen: null},
  ];

  const phoneStorage = createMemoryStorage();
  const outbox = await openOutbox(company, phoneStorage, () =>
    Promise.reject(new AppError('core.offline')),
  );
  for (const command of commands) {
    await outbox.submitCommand(command);
  }
  await outbox.addPhoto({
    file: SAMPLE_PHOTO,
    target: {collection: 'collectionItems', id: unpaidItem.id},
    tag: '',
  });
  const [orderEntry] = outbox.state.getState().entries;
  await company.call('salesperson', 'orders.save', order, orderEntry.requestId);
  return phoneStorage.getMany(await phoneStorage.getAllKeys());
}

async function saveFixture() {
  const stopServers = await startTestServers({needsWebApp: false});
  try {
    const company = await buildSmallCompany();
    await writeFixture(`v${DATA_VERSION}`, company, await buildPhoneEntries(company));
    await company.environment.firestore.terminate();
  } finally {
    await stopServers();
  }
}

void saveFixture();
