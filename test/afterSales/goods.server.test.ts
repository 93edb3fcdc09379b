import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {getPendingDocument, openAfterSale} from '../../dev/scenarios/afterSales';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {receiveDelivery, savePurchaseOrder} from '../../dev/scenarios/purchasing';
import {shipPlan, stockPlan} from '../../dev/scenarios/shipping';
import {approveNote, rejectNote, reverseNote} from '../../dev/scenarios/stockDocs';
import {createOrderOfTen, readReasonInput} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';
import {completeOrderOfTen} from './caseFixtures';

let company: SimulatedCompany;

beforeAll(async () => {
  company = await SimulatedCompany.create();
});

describe('returns', () => {
  test('need a completed order', async () => {
    const {productId, orderId, planId} = await createOrderOfTen(company, 10);
    await shipPlan(company, planId);
    await expectRefusal(
      openAfterSale(company, orderId, {type: 'return', lines: [{productId, quantity: 1}]}),
      'afterSales.orderNotCompleted',
    );
  });

  test('with 10 shipped and 6 returned or pending, 5 is refused', async () => {
    const {productId, openGoodsCase} = await completeOrderOfTen(company);
    await approveNote(company, (await openGoodsCase('return', 4)).documentId);
    await openGoodsCase('exchange', 2);
    const {sku} = await company.readRecord('products', productId);
    await expectRefusal(openGoodsCase('return', 5), 'afterSales.returnTooLarge', {sku, allowed: 4});
  });

  test('with 10 shipped and 6 pending, 4 is accepted', async () => {
    const {openGoodsCase} = await completeOrderOfTen(company);
    await openGoodsCase('return', 6);
    const {caseId} = await openGoodsCase('return', 4);
    expect(await company.readRecord('afterSales', caseId)).toMatchObject({
      status: 'open',
      lines: [{quantity: 4}],
      documents: [{kind: 'returnIn'}],
    });
  });

  test('a withdrawn return no longer counts towards the cap', async () => {
    const {orderId, openGoodsCase} = await completeOrderOfTen(company);
    const {caseId} = await openGoodsCase('return', 6);
    await company.call(
      'salesperson',
      'afterSales.withdraw',
      await readReasonInput(company, 'afterSales', caseId),
    );
    const {returnableLines} = await company.call('salesperson', 'afterSales.getLimits', {
      id: orderId,
    });
    expect(returnableLines).toMatchObject([{quantity: 10}]);
  });

  test('restocked goods come back at the value they shipped at', async () => {
    const {productId, openGoodsCase} = await completeOrderOfTen(company);
    await receiveDelivery(
      company,
      await savePurchaseOrder(company, {lines: [{productId, quantity: 1, purchasePrice: '9.00'}]}),
    );
    await approveNote(company, (await openGoodsCase('return', 2)).documentId);
    expect(await company.readRecord('stock', productId)).toMatchObject({
      onHand: 3,
      stockCost: '15.00',
    });
  });

  test('scrapped units do not enter stock', async () => {
    const {productId, openGoodsCase} = await completeOrderOfTen(company);
    await approveNote(company, (await openGoodsCase('return', 5)).documentId, {
      scrappedLines: [{productId, quantity: 2}],
    });
    expect(await company.readRecord('stock', productId)).toMatchObject({
      onHand: 3,
      stockCost: '9.00',
    });
  });

  test('no more can be scrapped than came back', async () => {
    const {productId, openGoodsCase} = await completeOrderOfTen(company);
    const {documentId} = await openGoodsCase('return', 5);
    await expectRefusal(
      approveNote(company, documentId, {scrappedLines: [{productId, quantity: 6}]}),
      'afterSales.scrapTooLarge',
      {allowed: 5},
    );
  });

  test('a received return closes with its sales value on offer for a refund', async () => {
    const {openGoodsCase} = await completeOrderOfTen(company);
    const {caseId, documentId} = await openGoodsCase('return', 3);
    await approveNote(company, documentId);
    expect(await company.call('salesperson', 'afterSales.get', {id: caseId})).toMatchObject({
      afterSale: {status: 'closed'},
      returnedValue: '15.00',
    });
  });

  test('correcting a rejected note updates the case', async () => {
    const {productId, openGoodsCase} = await completeOrderOfTen(company);
    const {caseId, documentId} = await openGoodsCase('return', 6);
    await rejectNote(company, documentId);
    await company.call('salesperson', 'stockDocs.resend', {
      ...(await company.readVersion('stockDocs', documentId)),
      lines: [{productId, quantity: 5}],
    });
    expect(await company.readRecord('afterSales', caseId)).toMatchObject({
      status: 'open',
      lines: [{quantity: 5}],
    });
  });

  test('block reversing the shipment they came from', async () => {
    const {outboundId, openGoodsCase} = await completeOrderOfTen(company);
    await openGoodsCase('return', 2);
    await expectRefusal(reverseNote(company, outboundId), 'afterSales.shipmentReturned', {
      returned: 2,
    });
  });
});

describe('exchanges', () => {
  /** Opens an exchange of 4 and scraps all of them at receipt. */
  async function receiveExchange(onHand: number) {
    const {productId, openGoodsCase} = await completeOrderOfTen(company, onHand);
    const {caseId, documentId: returnId} = await openGoodsCase('exchange', 4);
    await approveNote(company, returnId, {scrappedLines: [{productId, quantity: 4}]});
    return {
      productId,
      caseId,
      returnId,
      exchangeId: (await getPendingDocument(company, caseId)).id,
    };
  }

  test('have no outbound note before the return is approved', async () => {
    const {openGoodsCase} = await completeOrderOfTen(company);
    const {caseId} = await openGoodsCase('exchange', 4);
    expect((await company.readRecord('afterSales', caseId)).documents).toMatchObject([
      {kind: 'returnIn'},
    ]);
  });

  test('get a pending outbound note when the return is approved', async () => {
    const {exchangeId} = await receiveExchange(10);
    expect(await company.readRecord('stockDocs', exchangeId)).toMatchObject({
      kind: 'exchangeOut',
      status: 'pending',
      lines: [{quantity: 4, lots: []}],
    });
  });

  test('close when the replacement ships', async () => {
    const {caseId, exchangeId} = await receiveExchange(14);
    await approveNote(company, exchangeId);
    expect((await company.readRecord('afterSales', caseId)).status).toBe('closed');
  });

  test('cannot ship stock that is locked for another order', async () => {
    const {productId, exchangeId} = await receiveExchange(15);
    const {shippingPlanId} = await createClosedOrder(company, {lines: [{productId, quantity: 2}]});
    await stockPlan(company, shippingPlanId);
    await expectRefusal(approveNote(company, exchangeId), 'stock.notAvailable', {available: 3});
  });

  test('reversing the return withdraws the replacement and raises the return anew', async () => {
    const {caseId, returnId} = await receiveExchange(10);
    await reverseNote(company, returnId);
    expect((await company.readRecord('afterSales', caseId)).documents).toMatchObject([
      {kind: 'exchangeOut', status: 'withdrawn'},
      {kind: 'returnIn', status: 'pending'},
    ]);
  });

  test('the return cannot be reversed after the replacement has shipped', async () => {
    const {returnId, exchangeId} = await receiveExchange(14);
    await approveNote(company, exchangeId);
    await expectRefusal(reverseNote(company, returnId), 'afterSales.exchangeShipped');
  });
});
