import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {addMemberWithRole} from '../../dev/scenarios/company';
import {createCustomer} from '../../dev/scenarios/customers';
import {printDocument} from '../../dev/scenarios/documents';
import {createProduct, editProduct} from '../../dev/scenarios/products';
import {savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {buildQuoteInput, createQuote} from '../../dev/scenarios/quotes';
import {shipReadyPart} from '../../dev/scenarios/shipping';
import {COMPANY_PROFILE_ID} from '../../domain/company/records';
import {CUSTOMER_DEFAULTS} from '../../domain/customers/customerFields';
import {createOrderFactory, endOrder, type OrderFactory} from '../collections/orderFixture';
import {expectRefusal} from '../support/expectRefusal';
import {SAMPLE_PHOTO} from '../support/samplePhoto';

let company: SimulatedCompany;
let createOrder: OrderFactory;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  createOrder = await createOrderFactory(company);
});

/** Closes an order of 20 units at 5.37 of a new product. */
async function createSources({onHand = 0} = {}) {
  const productId = await createProduct(company, {onHand});
  const customerId = await createCustomer(company);
  const {orderId, shippingPlanId} = await createOrder({
    customerId,
    lines: [{productId, quantity: 20, unitPrice: '5.37'}],
  });
  return {
    productId,
    customerId,
    order: {collection: 'orders', id: orderId},
    shipment: {collection: 'shippingPlans', id: shippingPlanId},
  } as const;
}

describe('an issued document', () => {
  test('does not change when its product or address is edited', async () => {
    const {order, productId, customerId} = await createSources();
    const {html} = await printDocument(company, order, 'proformaInvoice');
    await editProduct(company, productId, {name: 'Renamed', hsCode: '8421.23', oemNumbers: ['X1']});
    await company.call('salesperson', 'customers.save', {
      ...CUSTOMER_DEFAULTS,
      ...(await company.readVersion('customers', customerId)),
      name: 'Renamed customer',
      addresses: [{label: 'Office', text: 'Another street'}],
    });
    expect((await printDocument(company, order, 'proformaInvoice')).html).toBe(html);
  });

  test('keeps a logo that is removed later', async () => {
    const {order} = await createSources();
    const {key} = await company.call('admin', 'media.put', SAMPLE_PHOTO);
    const logo = {collection: 'companyProfiles', id: COMPANY_PROFILE_ID, key} as const;
    await company.call('admin', 'media.attach', {...logo, tag: ''});
    await printDocument(company, order, 'proformaInvoice');
    await company.call('admin', 'media.detach', logo);
    expect((await printDocument(company, order, 'proformaInvoice')).html).toContain(
      SAMPLE_PHOTO.base64,
    );
  });

  test('is marked outdated only after its master data is edited', async () => {
    const {order, productId} = await createSources();
    const getIssue = async () =>
      (await company.call('salesperson', 'documents.getOptions', order)).issue;
    await printDocument(company, order, 'proformaInvoice');
    expect(await getIssue()).toMatchObject({issueNumber: 1, isOutdated: false});
    await editProduct(company, productId, {hsCode: '8421.23'});
    expect(await getIssue()).toMatchObject({issueNumber: 1, isOutdated: true});
  });

  test('takes edited master data when it is issued again', async () => {
    const {order, productId} = await createSources();
    await printDocument(company, order, 'proformaInvoice');
    await editProduct(company, productId, {hsCode: '8421.23'});
    await company.call('salesperson', 'documents.issue', {...order, isReissue: true});
    expect((await printDocument(company, order, 'proformaInvoice')).html).toMatch(
      /Issue 2.*8421\.23/s,
    );
  });

  test('cannot be issued again by a role that only views it', async () => {
    const {order} = await createSources();
    await expectRefusal(
      company.call('finance', 'documents.issue', {...order, isReissue: true}),
      'core.forbidden',
    );
  });

  test('follows an edit of its own quote', async () => {
    const input = await buildQuoteInput(company, {
      lines: [{productId: await createProduct(company), quantity: 1}],
    });
    const quote = {collection: 'quotes', id: input.id} as const;
    const {version} = await company.call('salesperson', 'quotes.save', input);
    await printDocument(company, quote, 'quotation');
    await company.call('salesperson', 'quotes.save', {...input, version, buyerReference: 'RFQ-77'});
    expect((await printDocument(company, quote, 'quotation')).html).toContain('RFQ-77');
  });
});

test("a part shipment's commercial invoice charges only what it ships", async () => {
  const {shipment} = await createSources({onHand: 12});
  await shipReadyPart(company, shipment.id);
  const {html} = await printDocument(company, shipment, 'commercialInvoice');
  expect(html).toContain('64.44');
  expect(html).not.toContain('107.40');
});

test('a cancelled order has no documents', async () => {
  const {order} = await createSources();
  await endOrder(company, 'orders.cancel', order.id);
  await expectRefusal(
    printDocument(company, order, 'proformaInvoice'),
    'documents.sourceCancelled',
  );
});

test('the options name the details that each document lacks', async () => {
  const {order} = await createSources();
  expect(
    (await company.call('salesperson', 'documents.getOptions', order)).documents,
  ).toMatchObject([
    {kind: 'proformaInvoice', missingDetails: [{name: 'companyAddress'}, {name: 'bankDetails'}]},
    {kind: 'packingList', missingDetails: [{name: 'companyAddress'}]},
  ]);
});

test("the built-in email goes to the customer's first contact with the total", async () => {
  const id = await createQuote(company, {
    lines: [{productId: await createProduct(company), quantity: 9}],
  });
  const {email} = await printDocument(company, {collection: 'quotes', id}, 'quotation');
  expect(email).toMatchObject({
    recipient: 'omar@gulfline.test',
    body: expect.stringMatching(/Omar Haddad.*CNY 45\.00/s),
  });
});

describe('hidden fields', () => {
  test('the warehouse clerk gets the packing list but not the commercial invoice', async () => {
    const {shipment} = await createSources();
    const options = {caller: 'warehouseClerk'} as const;
    expect((await printDocument(company, shipment, 'packingList', options)).html).toContain(
      'Packing List',
    );
    await expectRefusal(
      printDocument(company, shipment, 'commercialInvoice', options),
      'core.forbidden',
    );
  });

  test("a template's total is empty for the warehouse clerk", async () => {
    const {shipment} = await createSources();
    const {id: templateId} = await company.call('admin', 'templates.saveEmail', {
      id: 'shipmentTotal',
      version: 0,
      name: 'Shipment',
      entity: 'shipment',
      subject: 'Shipment',
      body: 'Total [{{total}}]',
    });
    const {email} = await printDocument(company, shipment, 'packingList', {
      caller: 'warehouseClerk',
      templateId,
    });
    expect(email.body).toBe('Total []');
  });

  test('the buyer gets the purchase order and the warehouse clerk does not', async () => {
    const lines = [{productId: await createProduct(company), quantity: 10, purchasePrice: '2.37'}];
    const source = {
      collection: 'purchaseOrders',
      id: await savePurchaseOrder(company, {lines}),
    } as const;
    const {html} = await printDocument(company, source, 'purchaseOrder', {
      caller: 'buyer',
      language: 'zh',
    });
    expect(html).toMatch(/采购订单.*23\.70/s);
    await expectRefusal(
      printDocument(company, source, 'purchaseOrder', {caller: 'warehouseClerk'}),
      'core.forbidden',
    );
  });

  test("a role without customer contacts gets none from a colleague's issue", async () => {
    const {order} = await createSources();
    const caller = await addMemberWithRole(company, 'finance', {hiddenFields: ['customerContact']});
    expect((await printDocument(company, order, 'proformaInvoice')).html).toContain('Omar Haddad');
    const replies = [
      await company.call(caller, 'documents.getOptions', order),
      await printDocument(company, order, 'proformaInvoice', {caller}),
    ];
    expect(JSON.stringify(replies)).not.toMatch(/Omar|gulfline\.test|555 0142/);
  });
});
