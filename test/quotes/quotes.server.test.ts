import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createCustomer} from '../../dev/scenarios/customers';
import {createOpportunity} from '../../dev/scenarios/opportunities';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {
  buildQuoteInput,
  convertQuote,
  createQuote,
  sendQuote,
  type QuoteOptions,
} from '../../dev/scenarios/quotes';
import {createId} from '../../domain/core/ids';
import {mergeQuoteLines} from '../../domain/quotes/quoteLines';
import {expectRefusal} from '../support/expectRefusal';

let company: SimulatedCompany;
let productId: string;
let customerId: string;

const NOT_OFFERED_LINE = {id: 'unknown', index: 0, buyerPartNumber: '58101-1RA00', quantity: null};

beforeAll(async () => {
  company = await SimulatedCompany.create();
  productId = await createProduct(company);
  customerId = await createCustomer(company);
});

function buildOptions(overrides: Partial<QuoteOptions> = {}): QuoteOptions {
  return {customerId, lines: [{productId, quantity: 10, discountPercent: '10'}], ...overrides};
}

function saveQuote(overrides: Partial<QuoteOptions> = {}) {
  return createQuote(company, buildOptions(overrides));
}

async function editQuote(id: string, overrides: Partial<QuoteOptions> = {}) {
  return saveQuote({...(await company.readVersion('quotes', id)), ...overrides});
}

async function rejectQuote(id: string) {
  await company.call('salesperson', 'quotes.markRejected', {
    ...(await company.readVersion('quotes', id)),
    reason: 'Too expensive',
  });
}

describe('saving a quote', () => {
  test('calculates its totals on the server', async () => {
    const id = await saveQuote({currency: 'USD', exchangeRate: '7.1'});
    expect(await company.readRecord('quotes', id)).toMatchObject({
      status: 'draft',
      total: '45.00',
      totalBaseCents: 31950,
    });
  });

  test('keeps not-offered lines in the order of the buyer', async () => {
    const id = await saveQuote({
      lines: ['first', 'last'].map(buyerPartNumber => ({productId, quantity: 1, buyerPartNumber})),
      notOfferedLines: [{...NOT_OFFERED_LINE, index: 1}],
    });
    const lines = mergeQuoteLines(await company.readRecord('quotes', id));
    expect(lines.map(line => line.buyerPartNumber)).toEqual(['first', '58101-1RA00', 'last']);
  });

  test('twice with one request id gives the first answer', async () => {
    const input = await buildQuoteInput(company, buildOptions());
    const requestId = createId();
    const firstAnswer = await company.call('salesperson', 'quotes.save', input, requestId);
    expect(await company.call('salesperson', 'quotes.save', input, requestId)).toEqual(firstAnswer);
  });

  test.each([
    [{quantity: 0}, 'lines.0.quantity'],
    [{discountPercent: '100.01'}, 'lines.0.discountPercent'],
    [{unitPrice: '1.00001'}, 'lines.0.unitPrice'],
  ])('refuses the line %j', async (changes, field) => {
    await expectRefusal(
      saveQuote({lines: [{productId, quantity: 1, ...changes}]}),
      'core.invalidInput',
      {field},
    );
  });

  test('refuses more than 500 lines', async () => {
    const lines = Array.from({length: 501}, () => ({productId, quantity: 1}));
    await expectRefusal(saveQuote({lines}), 'core.invalidInput', {limit: '500'});
  });

  test('refuses a customer outside the scope', async () => {
    await expectRefusal(saveQuote({owner: 'soloSalesperson'}), 'core.notFound');
  });

  test('refuses the opportunity of another customer', async () => {
    const opportunityId = await createOpportunity(company, {
      customerId: await createCustomer(company),
    });
    await expectRefusal(saveQuote({opportunityId}), 'orders.opportunityMismatch');
  });

  test('is left to its owner', async () => {
    await expectRefusal(editQuote(await saveQuote(), {owner: 'admin'}), 'core.ownerOnly');
  });

  test('stays possible for a new owner who cannot see the customer', async () => {
    const id = await saveQuote();
    const ownerId = await company.getUserId('soloSalesperson');
    await company.call('admin', 'activity.reassign', {
      collection: 'quotes',
      id,
      version: 1,
      ownerId,
    });
    expect(await editQuote(id, {owner: 'soloSalesperson'})).toBe(id);
  });
});

describe('a sent quote', () => {
  let id: string;

  beforeEach(async () => {
    id = await saveQuote();
    await sendQuote(company, id);
  });

  test('reminds its owner on the last day of its validity', async () => {
    const {validUntil, number} = await company.readRecord('quotes', id);
    expect(await company.readRecords('reminders', {reference: number})).toMatchObject([
      {dueDate: validUntil},
    ]);
  });

  test('becomes a draft of the next revision when edited', async () => {
    await editQuote(id, {lines: [{productId, quantity: 20}]});
    expect(await company.readRecord('quotes', id)).toMatchObject({
      status: 'draft',
      revision: 2,
      total: '100.00',
      earlierRevisions: [{revision: 1, total: '45.00'}],
    });
  });

  test('keeps the lines of the earlier revision', async () => {
    await editQuote(id, {lines: [{productId, quantity: 20}]});
    const {lines} = await company.call('salesperson', 'quotes.getRevision', {id, revision: 1});
    expect(lines).toMatchObject([{quantity: 10}]);
  });

  test('asks for conversion once accepted', async () => {
    await company.call(
      'salesperson',
      'quotes.markAccepted',
      await company.readVersion('quotes', id),
    );
    expect((await company.readRecord('quotes', id)).pendingSteps).toMatchObject([
      {type: 'quotes.convert'},
    ]);
  });

  test('cannot be converted once rejected', async () => {
    await rejectQuote(id);
    await expectRefusal(convertQuote(company, id), 'quotes.wrongStatus');
  });
});

test('a quote that offers nothing cannot be sent', async () => {
  const id = await saveQuote({lines: [], notOfferedLines: [NOT_OFFERED_LINE]});
  await expectRefusal(sendQuote(company, id), 'quotes.nothingOffered');
});

describe('a converted quote', () => {
  let quoteId: string;
  let orderId: string;

  beforeAll(async () => {
    quoteId = await saveQuote({buyerReference: 'RFQ 88'});
    orderId = await convertQuote(company, quoteId);
  });

  test('gives a draft order with its total, terms and channel', async () => {
    expect(await company.readRecord('orders', orderId)).toMatchObject({
      status: 'draft',
      total: '45.00',
      buyerReference: 'RFQ 88',
      channel: 'tradeFair',
      quoteId,
    });
  });

  test('cannot be converted again', async () => {
    await expectRefusal(convertQuote(company, quoteId), 'quotes.alreadyConverted');
  });

  test('cannot be edited', async () => {
    await expectRefusal(editQuote(quoteId), 'quotes.alreadyConverted');
  });
});

test('the detail shows what the customer owes', async () => {
  const debtorId = await createCustomer(company);
  await createClosedOrder(company, {customerId: debtorId, lines: [{productId, quantity: 4}]});
  const {balance} = await company.call('salesperson', 'quotes.get', {
    id: await saveQuote({customerId: debtorId}),
  });
  expect(balance).toEqual({outstanding: '20.00', overdue: '0.00'});
});

describe.each(['admin', 'salesperson'] as const)('the list of %s', caller => {
  test('applies each filter', async () => {
    const ownerId = await company.getUserId('salesperson');
    const opportunityId = await createOpportunity(company, {customerId});
    const id = await saveQuote({opportunityId});
    await rejectQuote(id);
    await saveQuote({customerId: await createCustomer(company, {owner: 'admin'}), owner: 'admin'});
    for (const filters of [
      {status: 'rejected'},
      {ownerId},
      {status: 'rejected', ownerId},
      {customerId},
      {opportunityId},
    ] as const) {
      expect((await company.call(caller, 'quotes.list', filters)).rows[0]?.id).toBe(id);
    }
  });

  test('is empty for a period without quotes', async () => {
    const {totals} = await company.call(caller, 'quotes.list', {
      period: {from: '2020-01-01', to: '2020-12-31'},
    });
    expect(totals?.count).toBe(0);
  });
});

test('a quote comes with today’s stock of its products, without a hidden cost', async () => {
  const productId = await createProduct(company, {onHand: 8});
  const id = await createQuote(company, {lines: [{productId, quantity: 10}]});
  const {currentStock} = await company.call('salesperson', 'quotes.get', {id});
  expect(currentStock).toEqual([{productId, available: 8}]);
});
