import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import type {StaffKey} from '../../dev/company/staff';
import {openAfterSale} from '../../dev/scenarios/afterSales';
import {approveMoneyDoc, rejectMoneyDoc, reverseMoneyDoc} from '../../dev/scenarios/finance';
import type {ListAfterSalesInput} from '../../domain/afterSales/operations';
import {readReasonInput, readStepTypes} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';
import {completeOrderOfTen} from './caseFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

test.each([
  [{type: 'refund'}, 'payable', '-12.00'],
  [{type: 'refund', payer: 'customer'}, 'payable', '-12.00'],
  [{type: 'difference', payer: 'company'}, 'payable', '-12.00'],
  [{type: 'difference', payer: 'customer'}, 'receivable', '12.00'],
] as const)('%j creates a %s', async (options, kind, signedAmount) => {
  const {orderId} = await completeOrderOfTen(company);
  const {caseId} = await openAfterSale(company, orderId, {...options, amount: '12'});
  expect(await company.call('salesperson', 'afterSales.get', {id: caseId})).toMatchObject({
    afterSale: {amount: signedAmount},
    moneyDocs: [{kind, amount: '12.00', status: 'pending'}],
  });
});

test('refunds and negative differences share the cap of what was collected', async () => {
  const {orderId, openRefund} = await completeOrderOfTen(company);
  await approveMoneyDoc(company, (await openRefund('20.00')).documentId);
  await openAfterSale(company, orderId, {type: 'difference', payer: 'company', amount: '25.00'});
  await expectRefusal(openRefund('5.01'), 'afterSales.refundTooLarge', {allowed: '5.00'});
});

test('of two concurrent refunds of 30 on 50 collected, one is refused', async () => {
  const {openRefund} = await completeOrderOfTen(company);
  const results = await Promise.allSettled([openRefund('30.00'), openRefund('30.00')]);
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a paid refund of everything collected closes its case', async () => {
  const {openRefund} = await completeOrderOfTen(company);
  const {caseId, documentId} = await openRefund('50.00');
  await approveMoneyDoc(company, documentId);
  expect((await company.readRecord('afterSales', caseId)).status).toBe('closed');
});

test('reversing a paid refund reopens its case with a new payable', async () => {
  const {openRefund} = await completeOrderOfTen(company);
  const {caseId, documentId} = await openRefund('50.00');
  await approveMoneyDoc(company, documentId);
  await reverseMoneyDoc(company, documentId);
  expect(await company.call('finance', 'afterSales.get', {id: caseId})).toMatchObject({
    afterSale: {status: 'open'},
    moneyDocs: [{status: 'reversed'}, {status: 'pending', amount: '50.00'}],
  });
});

describe('a rejected refund', () => {
  let caseId: string;

  beforeEach(async () => {
    const {openRefund} = await completeOrderOfTen(company);
    const refund = await openRefund('40.00');
    await rejectMoneyDoc(company, refund.documentId);
    caseId = refund.caseId;
  });

  async function resendPayment(amount: string) {
    return company.call('salesperson', 'afterSales.resendPayment', {
      ...(await company.readVersion('afterSales', caseId)),
      amount,
    });
  }

  test('returns to the owner', async () => {
    expect(await readStepTypes(company, 'afterSales', caseId)).toEqual([
      'afterSales.correctPayment',
    ]);
  });

  test('can be sent again with another amount', async () => {
    await resendPayment('35.00');
    expect(await company.readRecord('afterSales', caseId)).toMatchObject({
      amount: '-35.00',
      documents: [{status: 'pending'}],
    });
  });

  test('cannot be raised above the cap', async () => {
    await expectRefusal(resendPayment('51.00'), 'afterSales.refundTooLarge', {allowed: '50.00'});
  });

  test('closes its case when withdrawn', async () => {
    await company.call(
      'salesperson',
      'afterSales.withdraw',
      await readReasonInput(company, 'afterSales', caseId),
    );
    expect(await company.readRecord('afterSales', caseId)).toMatchObject({
      status: 'closed',
      pendingSteps: [],
    });
  });
});

describe('the case list', () => {
  let orderId: string;
  let caseId: string;

  beforeAll(async () => {
    const order = await completeOrderOfTen(company);
    orderId = order.orderId;
    caseId = (await order.openRefund('1.00')).caseId;
  });

  async function listCaseIds(caller: StaffKey, input: ListAfterSalesInput) {
    return (await company.call(caller, 'afterSales.list', input)).rows.map(row => row.id);
  }

  test.each(['salesperson', 'finance'] as const)('filters by order for %s', async caller => {
    expect(await listCaseIds(caller, {orderId})).toEqual([caseId]);
  });

  test.each(['salesperson', 'finance'] as const)('filters by status for %s', async caller => {
    expect(await listCaseIds(caller, {status: 'closed'})).not.toContain(caseId);
  });

  test('is empty for a salesperson outside the order', async () => {
    expect(await listCaseIds('soloSalesperson', {})).toEqual([]);
  });
});
