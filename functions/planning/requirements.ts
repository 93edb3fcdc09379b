import {sortBy, uniqBy} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {createQuantityLookup} from '../../domain/core/productLines';
import {calculateBuildable} from '../../domain/planning/buildable';
import type {SupplyLink} from '../../domain/planning/operations';
import {planReplenishment} from '../../domain/planning/replenishment';
import {calculateRequirements} from '../../domain/planning/requirements';
import type {ProductionPlan} from '../../domain/production/records';
import type {DocumentLink} from '../../domain/registry/records';
import type {Demand} from '../../domain/stock/supplies';
import {addHistory} from '../activity/history';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {createProductionPlan} from '../production/createProductionPlan';
import {createPurchasePlan} from '../purchasing/createPurchasePlan';
import {getLoadedStock} from '../routes/loadBomGraph';
import {loadWorkshop} from '../routes/workshop';
import {loadSupplies} from '../stock/loadSupplies';
import {loadPlanSnapshot} from './loadSnapshot';

function hasEnded({status}: ProductionPlan): boolean {
  return status === 'done' || status === 'cancelled';
}

async function loadSupplyLinks(store: UnitOfWork, planId: string): Promise<SupplyLink[]> {
  const supplies = await loadSupplies(store, {collection: 'productionPlans', id: planId});
  await store.getMany(
    'stock',
    supplies.map(supply => supply.productId),
  );
  const documents = sortBy(
    uniqBy(supplies, supply => supply.id),
    ['number'],
  );
  return documents.map(({collection, id, number, dueDate}) => ({
    collection,
    id,
    number,
    dueDate,
    skus: supplies
      .filter(supply => supply.id === id)
      .map(supply => getLoadedStock(store, supply.productId).sku),
  }));
}

export const getRequirements: Handler<'planning.getRequirements'> = async ({store}, {id}) => {
  const plan = await store.get('productionPlans', id);
  if (hasEnded(plan)) {
    return {lines: [], buildable: null, supplies: []};
  }
  const [snapshot, supplies] = await Promise.all([
    loadPlanSnapshot(store, plan),
    loadSupplyLinks(store, id),
  ]);
  const lines = calculateRequirements(plan, snapshot);
  const draftRoute = plan.status === 'draft' ? snapshot.routes.get(plan.productId) : undefined;
  const getAvailableQuantity = createQuantityLookup(lines, line => line.available);
  return {
    lines,
    supplies,
    buildable: calculateBuildable(draftRoute?.bom ?? [], getAvailableQuantity),
  };
};

export const coverShortages: Handler<'planning.coverShortages'> = async (context, {id}) => {
  const {store, today} = context;
  const plan = await store.get('productionPlans', id);
  if (hasEnded(plan)) {
    throw new AppError('planning.planEnded', {number: plan.number});
  }
  const [snapshot, workshop] = await Promise.all([
    loadPlanSnapshot(store, plan),
    loadWorkshop(context),
  ]);
  const {toMake, toBuy} = planReplenishment(plan, snapshot, {...workshop, today});

  const demand: Demand = {collection: 'productionPlans', id, number: plan.number};
  const destination = {demand, warehouseId: plan.warehouseId};
  const [purchaseDueDate] = toBuy.map(line => line.dueDate).sort();
  const [childPlans, purchasePlan] = await Promise.all([
    Promise.all(
      toMake.map(shortage =>
        createProductionPlan(context, {...shortage, ...destination, orderId: null}),
      ),
    ),
    purchaseDueDate &&
      createPurchasePlan(context, {...destination, dueDate: purchaseDueDate, lines: toBuy}),
  ]);

  const links = childPlans.map((child): DocumentLink => ({
    collection: 'productionPlans',
    id: child.id,
    number: child.number,
  }));
  if (purchasePlan) {
    links.push({collection: 'purchasePlans', id: purchasePlan.id, number: purchasePlan.number});
  }
  if (links.length > 0) {
    const numbers = links.map(link => link.number).join(', ');
    addHistory(context, 'productionPlans', id, 'planning.shortagesCovered', {numbers});
  }
  return links;
};
