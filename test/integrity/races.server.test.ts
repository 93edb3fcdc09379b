import {countBy, range} from 'es-toolkit';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {submitPayment} from '../../dev/scenarios/collections';
import {createCustomer} from '../../dev/scenarios/customers';
import {listFindings} from '../../dev/scenarios/integrity';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound} from '../../dev/scenarios/shipping';
import type {CommandName, InputOf} from '../../domain/registry/operations';
import {createId} from '../../domain/core/ids';
import {retryWhileBusy} from './retryWhileBusy';

const CALLER_COUNT = 20;

async function createCompanyWithTenUnits() {
  const company = await SimulatedCompany.create();
  const productId = await createProduct(company, {onHand: 10});
  const customerId = await createCustomer(company);
  const closeOrderOfTen = () =>
    createClosedOrder(company, {customerId, lines: [{productId, quantity: 10}]});
  return {company, productId, closeOrderOfTen};
}

/** Sends every input at once, each under its own request id. Returns the number of calls with each outcome. */
async function sendConcurrently<Name extends CommandName>(
  company: SimulatedCompany,
  name: Name,
  inputs: InputOf<Name>[],
) {
  const results = await Promise.allSettled(
    inputs.map(input => {
      const requestId = createId();
      return retryWhileBusy(() => company.call('admin', name, input, requestId));
    }),
  );
  return countBy(results, result =>
    result.status === 'fulfilled' ? 'accepted' : result.reason.message,
  );
}

test('twenty plans that stock the last units lock them once', async () => {
  const {company, closeOrderOfTen} = await createCompanyWithTenUnits();
  const inputs: {id: string}[] = [];
  while (inputs.length < CALLER_COUNT) {
    inputs.push({id: (await closeOrderOfTen()).shippingPlanId});
  }
  expect(await sendConcurrently(company, 'shipping.stock', inputs)).toEqual({accepted: 20});
  const plans = await company.readRecords('shippingPlans');
  expect(countBy(plans, plan => plan.lines[0].lockedQuantity)).toEqual({10: 1, 0: 19});
  expect(await listFindings(company)).toEqual([]);
});

test('twenty confirmations of one payment collect it once', async () => {
  const {company, closeOrderOfTen} = await createCompanyWithTenUnits();
  const {orderId, collectionItemIds} = await closeOrderOfTen();
  const {id, version} = await submitPayment(company, collectionItemIds[0]);
  const inputs = range(CALLER_COUNT).map(() => ({id, version}));
  expect(await sendConcurrently(company, 'collections.confirmPayment', inputs)).toEqual({
    accepted: 1,
    'core.conflict': 19,
  });
  expect((await company.readRecord('orders', orderId)).collected).toBe('15.00');
  expect(await listFindings(company)).toEqual([]);
});

test('twenty approvals of one note move its stock once', async () => {
  const {company, productId, closeOrderOfTen} = await createCompanyWithTenUnits();
  const noteId = await raiseOutbound(company, (await closeOrderOfTen()).shippingPlanId);
  const note = await company.readVersion('stockDocs', noteId);
  const inputs = range(CALLER_COUNT).map(() => note);
  expect(await sendConcurrently(company, 'stockDocs.approve', inputs)).toEqual({
    accepted: 1,
    'core.conflict': 19,
  });
  expect(await company.readRecord('stock', productId)).toMatchObject({onHand: 0, movementCount: 2});
  expect(await listFindings(company)).toEqual([]);
});
