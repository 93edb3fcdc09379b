import {range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct} from '../../dev/scenarios/products';
import {encodeForm, openStorefront, requestSite, sendInquiry} from '../../dev/scenarios/storefront';
import {createId} from '../../domain/core/ids';
import {MAX_BASKET_LINES} from '../../domain/storefront/basket';
import {INQUIRY_LIMITS} from '../../domain/storefront/inquiry';
import {MAX_BODY_BYTES} from '../../functions/storefront/site/router';
import {createPublishedProduct} from './fixtures';

let company: SimulatedCompany;
let slug: string;
let productId: string;
let companyName: string;

const readLeads = () => company.readRecords('leads', {name: companyName});
const postToBasket = (fields: Record<string, string>, cookie?: string) =>
  requestSite(company, `/${slug}/basket`, {
    cookie,
    body: encodeForm({productId, quantity: '40', ...fields}),
  });

beforeAll(async () => {
  company = await SimulatedCompany.create();
  slug = await openStorefront(company);
  productId = await createPublishedProduct(company, {sku: 'BP-1210'});
});

beforeEach(() => {
  companyName = `Buyer ${createId()}`;
});

describe('the basket', () => {
  test('adds a line and drops malformed ones', async () => {
    const {headers} = await postToBasket({}, 'theme=dark; basket=first:5|a/b:1|second:-3|third');
    expect(headers['Set-Cookie']).toContain(`basket=first:5|${productId}:40;`);
  });

  test('loses a line whose quantity is 0', async () => {
    const {headers} = await postToBasket({quantity: '0'}, `basket=${productId}:40|other:5`);
    expect(headers['Set-Cookie']).toContain('basket=other:5;');
  });

  test('sends the buyer to the inquiry when it is full', async () => {
    const cookie = `basket=${range(MAX_BASKET_LINES)
      .map(index => `p${index}:1`)
      .join('|')}`;
    const {headers} = await postToBasket({}, cookie);
    expect(headers.Location).toMatch(/\/inquiry$/);
    expect(headers['Set-Cookie']).toBeUndefined();
  });

  test('does not redirect outside the site', async () => {
    expect((await postToBasket({returnPath: '../../other/'})).status).toBe(404);
  });
});

describe('an inquiry', () => {
  test('becomes an unassigned lead with its lines', async () => {
    await sendInquiry(company, slug, {
      companyName,
      lines: [{productId, quantity: 40}],
      pastedList: '43512-0K060, 120\r\nHilux wipers',
    });
    expect(await readLeads()).toMatchObject([
      {
        channel: 'storefront',
        ownerId: null,
        country: 'GH',
        contact: {name: 'Kwame Mensah', email: 'kwame@accra-auto.test'},
        inquiryLines: [
          {text: 'BP-1210', quantity: 40},
          {text: '43512-0K060', quantity: 120},
          {text: 'Hilux wipers', quantity: null},
        ],
      },
    ]);
  });

  test('creates a task for whoever assigns leads', async () => {
    await sendInquiry(company, slug, {companyName});
    const [{id}] = await readLeads();
    expect(await company.readRecords('tasks', {source: {collection: 'leads', id}})).toMatchObject([
      {type: 'leads.assign', assignee: 'assignLeads', status: 'open'},
    ]);
  });

  test('empties the basket', async () => {
    const {headers} = await sendInquiry(company, slug, {lines: [{productId, quantity: 40}]});
    expect(headers['Set-Cookie']).toContain('Max-Age=0');
  });

  test('submitted twice at once makes one lead', async () => {
    const options = {companyName, formId: createId()};
    const responses = await Promise.all(range(2).map(() => sendInquiry(company, slug, options)));
    expect(responses.map(response => response.status)).toEqual([303, 303]);
    expect(await readLeads()).toHaveLength(1);
  });

  test('that is corrected and sent again from the same form is not lost', async () => {
    const options = {companyName, formId: createId()};
    await sendInquiry(company, slug, options);
    await sendInquiry(company, slug, {...options, email: 'corrected@accra-auto.test'});
    expect(await readLeads()).toHaveLength(2);
  });

  test.each([
    [{email: 'kwame'}, 'Enter an email address'],
    [{contactName: ' '}, 'Fill this in.'],
    [{country: 'XX'}, 'Choose one of the options.'],
    [{message: ''}, 'Add a part, paste a list or write a message.'],
    [{message: 'x'.repeat(5001)}, 'Use at most 5000 characters.'],
    [{pastedList: 'BP-1\n'.repeat(INQUIRY_LIMITS.pastedLines + 1)}, 'Send at most 400 lines'],
    [{pastedList: 'x'.repeat(INQUIRY_LIMITS.pastedLineLength + 1)}, 'of at most 500 characters'],
  ])('with invalid field %# is refused with its reason', async (fields, expectedMessage) => {
    const response = await sendInquiry(company, slug, {companyName, ...fields});
    expect(response).toMatchObject({status: 422, body: expect.stringContaining(expectedMessage)});
    expect(await readLeads()).toEqual([]);
  });

  test('with errors keeps what was typed', async () => {
    const {body} = await sendInquiry(company, slug, {
      companyName,
      lines: [{productId, quantity: 2.5}],
      pastedList: '43512-0K060, 120',
    });
    for (const expected of [
      'Enter a whole number.',
      'value="2.5"',
      `value="${companyName}"`,
      '>43512-0K060, 120<',
      'value="GH" selected',
      'CIF Tema',
    ]) {
      expect(body).toContain(expected);
    }
  });

  test('is not sent by removing a line', async () => {
    const {body} = await sendInquiry(company, slug, {
      companyName,
      lines: [{productId, quantity: 40}],
      remove: productId,
    });
    expect(body).toContain(companyName);
    expect(body).not.toContain('BP-1210');
    expect(await readLeads()).toEqual([]);
  });

  test('that names an unpublished product is shown again without it', async () => {
    const privateId = await createProduct(company, {sku: 'PRIVATE-1'});
    const {body} = await sendInquiry(company, slug, {
      companyName,
      lines: [{productId: privateId, quantity: 1}],
    });
    expect(body).toContain('no longer listed');
    expect(body).not.toContain('PRIVATE-1');
    expect(await readLeads()).toEqual([]);
  });

  test("past the sender's rate limit is refused and kept in the form", async () => {
    const clientAddress = createId();
    for (let count = 0; count < INQUIRY_LIMITS.perSenderPerHour; count++) {
      await sendInquiry(company, slug, {clientAddress});
    }
    const response = await sendInquiry(company, slug, {companyName, clientAddress});
    expect(response).toMatchObject({status: 429, body: expect.stringContaining(companyName)});
    expect(await readLeads()).toEqual([]);
  });

  test('past the size limit is refused without a read', async () => {
    const usage = await company.measureUsage(async () => {
      expect((await sendInquiry(company, slug, {message: 'x'.repeat(MAX_BODY_BYTES)})).status).toBe(
        413,
      );
    });
    expect(usage.readCount).toBe(0);
  });
});
