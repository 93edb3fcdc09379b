import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {openAfterSale} from '../../dev/scenarios/afterSales';
import {approveNote} from '../../dev/scenarios/stockDocs';
import {readReasonInput} from '../shipping/serverFixtures';
import {expectRefusal} from '../support/expectRefusal';
import {completeOrderOfTen} from './caseFixtures';

let company: SimulatedCompany;
let order: Awaited<ReturnType<typeof completeOrderOfTen>>;

beforeAll(async () => {
  company = await SimulatedCompany.create();
  order = await completeOrderOfTen(company);
});

async function receiveReturn() {
  const {caseId, documentId} = await order.openGoodsCase('return', 1);
  await approveNote(company, documentId);
  return caseId;
}

function refundReturn(returnId: string) {
  return openAfterSale(company, order.orderId, {type: 'refund', amount: '5.00', returnId});
}

function getCase(id: string) {
  return company.call('salesperson', 'afterSales.get', {id});
}

test('a refunded return links to its refund and offers no other', async () => {
  const returnId = await receiveReturn();
  const {caseId} = await refundReturn(returnId);
  expect(await getCase(returnId)).toMatchObject({returnedValue: null, refund: {id: caseId}});
});

test('a second refund of one return is refused', async () => {
  const returnId = await receiveReturn();
  await refundReturn(returnId);
  await expectRefusal(refundReturn(returnId), 'afterSales.returnAlreadyRefunded');
});

test('withdrawing the refund offers it again', async () => {
  const returnId = await receiveReturn();
  const {caseId} = await refundReturn(returnId);
  const input = await readReasonInput(company, 'afterSales', caseId);
  await company.call('salesperson', 'afterSales.withdraw', input);
  expect(await getCase(returnId)).toMatchObject({returnedValue: '5.00', refund: null});
});

test('a return that has not been received cannot be refunded', async () => {
  const {caseId} = await order.openGoodsCase('return', 1);
  await expectRefusal(refundReturn(caseId), 'afterSales.returnNotReceived');
});
