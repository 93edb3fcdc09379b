import {chunk, range} from 'es-toolkit';
import {createId} from '../../domain/core/ids';
import type {Order} from '../../domain/orders/records';
import {runCompanyTransaction} from '../../functions/core/transaction';
import type {SimulatedCompany} from '../company/SimulatedCompany';

const COPIES_PER_TRANSACTION = 500;

/** Stores `count` copies of `order`. Their triggers run, so the report totals include them. */
export async function copyOrder(
  company: SimulatedCompany,
  order: Order,
  count: number,
): Promise<void> {
  const actor = {companyId: company.id, actorId: null};
  for (const indexes of chunk(range(count), COPIES_PER_TRANSACTION)) {
    await runCompanyTransaction(company.environment, actor, ({store}) =>
      Promise.resolve(indexes.map(() => store.create('orders', {...order, id: createId()}))),
    );
  }
}
