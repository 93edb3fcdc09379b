import {sortBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import type {ProductionPlan} from '../../domain/production/records';
import {toProductSnapshot} from '../../domain/products/records';
import {getDrawnLots, type ProductLot, type TracedDocument} from '../../domain/quality/trace';
import {isPosted} from '../../domain/stockDocs/rules';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

export function toTracedPlan(context: Context, plan: ProductionPlan): TracedDocument {
  return {
    id: canViewRecord(context, 'productionPlans', plan) ? plan.id : null,
    number: plan.number,
  };
}

/** Returns the lots that the plan put into stock, oldest first. */
export async function loadOutputLots(store: UnitOfWork, planId: string): Promise<ProductLot[]> {
  const receipts = await store.query('stockDocs', {
    filters: [
      ['source.id', '==', planId],
      ['kind', '==', 'productionIn'],
    ],
  });
  return sortBy(receipts.filter(isPosted), ['createdAt']).flatMap(({id, number, lines}) =>
    lines.map(line => ({
      ...toProductSnapshot(line),
      lotId: id,
      lotNumber: number,
      quantity: line.quantity,
    })),
  );
}

export const getPlanLots: Handler<'quality.getPlanLots'> = async ({store}, {id}) => ({
  outputLots: await loadOutputLots(store, id),
  componentLots: getDrawnLots(await store.get('productionPlans', id)),
});
