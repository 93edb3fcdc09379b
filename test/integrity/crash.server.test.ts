import {fork} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {submitPayment} from '../../dev/scenarios/collections';
import {listFindings} from '../../dev/scenarios/integrity';
import {createClosedOrder} from '../../dev/scenarios/orders';
import {createProduct} from '../../dev/scenarios/products';
import {raiseOutbound} from '../../dev/scenarios/shipping';
import {DEFAULT_WAREHOUSE_ID} from '../../domain/company/records';
import {createId} from '../../domain/core/ids';
import type {ApiRequest} from '../../domain/core/protocol';
import type {Identity} from '../../functions/core/environment';
import {handleRequest} from '../../functions/core/pipeline';
import {retryWhileBusy} from './retryWhileBusy';
import type {Breakpoint, ServerMessage} from './serverProcess';

/** Returns a shipment of 10 of the 30 units on hand, a payment of 15.00, and adjustments of +1 and +100. */
async function prepareRequests(
  company: SimulatedCompany,
  productId: string,
): Promise<ApiRequest[]> {
  const order = await createClosedOrder(company, {lines: [{productId, quantity: 10}]});
  const noteId = await raiseOutbound(company, order.shippingPlanId);
  const {id, version} = await submitPayment(company, order.collectionItemIds[0]);
  // An adjustment has no version, so only its request id keeps a retry from applying twice.
  const adjustments = [1, 100].map(quantity => ({
    name: 'stock.postAdjustment',
    input: {warehouseId: DEFAULT_WAREHOUSE_ID, reason: 'Found', lines: [{productId, quantity}]},
  }));
  return [
    {name: 'stockDocs.approve', input: await company.readVersion('stockDocs', noteId)},
    {name: 'collections.confirmPayment', input: {id, version}},
    ...adjustments,
  ].map(request => ({...request, requestId: createId()}));
}

/** Sends `requests` to a new server process, and kills it when the last one reaches `breakpoint`. */
async function runUntilKilled(identity: Identity, requests: ApiRequest[], breakpoint: Breakpoint) {
  const server = fork(path.join(__dirname, 'serverProcess.ts'), {execArgv: ['--import', 'tsx']});
  const exit = once(server, 'exit');
  try {
    for (const request of requests) {
      const isLast = request === requests.at(-1);
      server.send({identity, request, ...(isLast && {breakpoint})} satisfies ServerMessage);
      const [status] = await Promise.race([once(server, 'message'), exit]);
      expect(status).toBe(isLast ? 'suspended' : 'replied');
    }
  } finally {
    server.kill('SIGKILL');
    await exit;
  }
}

const TIMEOUT_MS = 300_000;

// The locks of a transaction killed before its commit take over a minute to expire.
const BREAKPOINTS: Breakpoint[] = process.env.AXLEPORT_SLOW_TESTS
  ? ['afterCommit', 'beforeCommit']
  : ['afterCommit'];

test.each(BREAKPOINTS)(
  'retrying a run whose server was killed at %s applies each request once',
  async breakpoint => {
    const company = await SimulatedCompany.create();
    const identity = await company.getIdentity('admin');
    const productId = await createProduct(company, {onHand: 30});
    const requests = await prepareRequests(company, productId);

    await runUntilKilled(identity, requests.slice(0, 3), breakpoint);
    for (const request of requests) {
      await retryWhileBusy(() => handleRequest(company.environment, identity, request));
    }

    expect((await company.readRecord('stock', productId)).onHand).toBe(121);
    expect(await company.readRecords('orders')).toMatchObject([{collected: '15.00'}]);
    expect(await company.readRecords('stockDocs', {kind: 'adjustment'})).toMatchObject([
      {number: 'ADJ-0001'},
      {number: 'ADJ-0002'},
    ]);
    expect(await listFindings(company)).toEqual([]);
  },
  TIMEOUT_MS,
);
