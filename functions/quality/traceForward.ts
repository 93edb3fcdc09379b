import {orderBy, sortBy, uniq} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import {toProductSnapshot} from '../../domain/products/records';
import {
  getLotKey,
  sumLotMovements,
  TRACE_LIMITS,
  type ForwardTrace,
  type ProductLot,
} from '../../domain/quality/trace';
import type {Movement, MovementKind} from '../../domain/stock/records';
import type {Context} from '../core/context';
import {loadOutputLots, toTracedPlan} from './planLots';

interface LotDestinations extends ForwardTrace {
  /** The plans that drew from the lot. */
  planIds: string[];
}

function getSourceIds(movements: readonly Movement[], kinds: readonly MovementKind[]): string[] {
  return uniq(
    movements.filter(({source}) => kinds.includes(source.kind)).map(({source}) => source.id),
  );
}

async function loadDestinations(context: Context, lot: ProductLot): Promise<LotDestinations> {
  const {store} = context;
  const movements = await store.query('movements', {
    filters: [
      ['productId', '==', lot.productId],
      ['lotIds', 'array-contains', lot.lotId],
    ],
    limit: TRACE_LIMITS.movementsPerLot,
  });
  const [notes, drawingPlans] = await Promise.all([
    store.getMany('stockDocs', getSourceIds(movements, ['outbound', 'exchangeOut'])),
    store.getMany('productionPlans', getSourceIds(movements, ['draw'])),
  ]);

  function getIssuedQuantity(sourceId: string): number {
    const sourceMovements = movements.filter(({source}) => source.id === sourceId);
    return -sumLotMovements(sourceMovements, lot.lotId);
  }

  const plans = sortBy(drawingPlans, ['createdAt']).filter(plan => getIssuedQuantity(plan.id) > 0);
  const onHand = sumLotMovements(movements, lot.lotId);
  return {
    planIds: plans.map(plan => plan.id),
    uses: plans.map(plan => ({
      ...lot,
      quantity: getIssuedQuantity(plan.id),
      plan: toTracedPlan(context, plan),
      madeProduct: toProductSnapshot(plan),
    })),
    deliveries: notes
      .filter(note => note.reversal === null && canViewRecord(context, 'stockDocs', note))
      .map(note => ({
        ...lot,
        quantity: getIssuedQuantity(note.id),
        noteId: note.id,
        noteNumber: note.number,
        date: note.date,
        customerName: note.partyName,
      })),
    remainingLots: onHand > 0 ? [{...lot, quantity: onHand}] : [],
    isTruncated: movements.length === TRACE_LIMITS.movementsPerLot,
  };
}

/** Follows `rootLot` through the plans that drew it, level by level, to the customers who received it. */
export async function traceForward(context: Context, rootLot: ProductLot): Promise<ForwardTrace> {
  const results: LotDestinations[] = [];
  const visitedKeys = new Set<string>();
  let lots = [rootLot];
  while (lots.length > 0 && results.length < TRACE_LIMITS.lots) {
    lots.forEach(lot => visitedKeys.add(getLotKey(lot)));
    const levelResults = await Promise.all(
      lots.slice(0, TRACE_LIMITS.lots - results.length).map(lot => loadDestinations(context, lot)),
    );
    results.push(...levelResults);
    const planIds = uniq(levelResults.flatMap(result => result.planIds));
    const outputLots = await Promise.all(planIds.map(id => loadOutputLots(context.store, id)));
    lots = outputLots.flat().filter(lot => !visitedKeys.has(getLotKey(lot)));
  }
  return {
    uses: results.flatMap(result => result.uses),
    deliveries: orderBy(
      results.flatMap(result => result.deliveries),
      ['date', 'noteNumber'],
      ['desc'],
    ),
    remainingLots: results.flatMap(result => result.remainingLots),
    isTruncated: results.length >= TRACE_LIMITS.lots || results.some(result => result.isTruncated),
  };
}
