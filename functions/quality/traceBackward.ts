import {sortBy} from 'es-toolkit';
import {canViewRecord} from '../../domain/access/scope';
import type {ProductionPlan} from '../../domain/production/records';
import {toInspectionRow, type InspectionRow} from '../../domain/quality/inspectionRows';
import {
  getDrawnLots,
  TRACE_LIMITS,
  type LotOrigin,
  type ProductLot,
} from '../../domain/quality/trace';
import type {Context} from '../core/context';
import {toTracedPlan} from './planLots';

interface BackwardTrace {
  lot: LotOrigin;
  componentLots: LotOrigin[];
  inspections: InspectionRow[];
  isTruncated: boolean;
}

interface LoadedOrigin {
  origin: LotOrigin;
  /** The plan that made the lot. */
  plan: ProductionPlan | null;
}

async function loadOrigin(context: Context, lot: ProductLot, depth: number): Promise<LoadedOrigin> {
  const note = await context.store.get('stockDocs', lot.lotId);
  const plan =
    note.source?.collection === 'productionPlans'
      ? await context.store.get('productionPlans', note.source.id)
      : null;
  const origin = {
    ...lot,
    depth,
    kind: note.kind,
    date: note.date,
    partyName: canViewRecord(context, 'stockDocs', note) ? note.partyName : '',
    plan: plan && toTracedPlan(context, plan),
  };
  return {origin, plan};
}

/** Leaves out the last-step batches that became the plan's other lots. */
async function loadInspections(
  context: Context,
  planId: string,
  lotId: string,
): Promise<InspectionRow[]> {
  const batches = await context.store.query('batches', {
    filters: [
      ['planId', '==', planId],
      ['status', '==', 'inspected'],
    ],
  });
  return sortBy(batches, ['stepIndex', 'createdAt'])
    .filter(batch => batch.receipt === null || batch.receipt.id === lotId)
    .filter(batch => canViewRecord(context, 'batches', batch))
    .map(toInspectionRow);
}

/** Follows `lot` to the plan that made it and to the lots that plan drew, at every level. */
export async function traceBackward(context: Context, lot: ProductLot): Promise<BackwardTrace> {
  // A plan's components are listed once, however many of its lots occur in the tree.
  const expandedPlanIds = new Set<string>();
  let lotCount = 0;

  async function loadComponentLots({origin, plan}: LoadedOrigin): Promise<LotOrigin[]> {
    if (!plan || expandedPlanIds.has(plan.id) || lotCount >= TRACE_LIMITS.lots) {
      return [];
    }
    expandedPlanIds.add(plan.id);
    const drawnLots = getDrawnLots(plan);
    lotCount += drawnLots.length;
    const subtrees = await Promise.all(
      drawnLots.map(async drawnLot => {
        const component = await loadOrigin(context, drawnLot, origin.depth + 1);
        return [component.origin, ...(await loadComponentLots(component))];
      }),
    );
    return subtrees.flat();
  }

  const root = await loadOrigin(context, lot, 0);
  const [componentLots, inspections] = await Promise.all([
    loadComponentLots(root),
    root.plan ? loadInspections(context, root.plan.id, lot.lotId) : [],
  ]);
  return {lot: root.origin, componentLots, inspections, isTruncated: lotCount >= TRACE_LIMITS.lots};
}
