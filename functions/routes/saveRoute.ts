import {compact, uniq} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {ZERO_AMOUNT} from '../../domain/core/decimal';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {toProductSnapshot, type ProductSnapshot} from '../../domain/products/records';
import {countBomLevels, type BomGraph} from '../../domain/routes/bomGraph';
import {ROUTE_LIMITS} from '../../domain/routes/limits';
import type {BomLine, RouteStep} from '../../domain/routes/records';
import {assertBomValid, assertStepsValid} from '../../domain/routes/routeRules';
import type {SaveRouteInput} from '../../domain/routes/schemas';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import {queryAnyOf} from '../core/queryAnyOf';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';
import {updateProduct} from '../products/productWrites';
import {loadBomGraph, refreshBomSnapshots} from './loadBomGraph';
import {loadWorkshop} from './workshop';

/** Counts the levels of assemblies above the deepest use of any of `productIds`. */
async function countParentLevels(store: UnitOfWork, productIds: string[]): Promise<number> {
  const parents = await queryAnyOf(store, 'routes', [
    'componentIds',
    'array-contains-any',
    productIds,
  ]);
  const parentIds = parents.map(route => route.id);
  return parentIds.length === 0 ? 0 : 1 + (await countParentLevels(store, parentIds));
}

/** Refuses a cycle, and a tree that is too deep when counted from the highest product that uses `product`. */
async function assertTreeValid(
  store: UnitOfWork,
  storedGraph: BomGraph,
  product: ProductSnapshot,
  bom: BomLine[],
): Promise<void> {
  const {productId} = product;
  const ownLevelCount = countBomLevels(new Map(storedGraph).set(productId, {bom}), product);
  if (ownLevelCount <= countBomLevels(storedGraph, product)) {
    return;
  }
  const levelCount = ownLevelCount + (await countParentLevels(store, [productId]));
  if (levelCount > ROUTE_LIMITS.levels) {
    throw new AppError('routes.tooDeep', {levelCount, limit: ROUTE_LIMITS.levels});
  }
}

function resolveLaborRates({store, role}: Context, {id, steps}: SaveRouteInput): RouteStep[] {
  const storedSteps = store.peek('routes', id)?.steps;
  return steps.map(step => {
    const inputRate = canSeeField(role, 'laborRate') ? step.laborRate : undefined;
    const storedRate = storedSteps?.find(stored => stored.id === step.id)?.laborRate;
    return {...step, laborRate: inputRate ?? storedRate ?? ZERO_AMOUNT};
  });
}

export const saveRoute: Handler<'routes.save'> = async (context, input) => {
  const {store} = context;
  const {id} = input;
  const componentIds = uniq(input.bom.map(line => line.productId));
  const [product, workshop, graph] = await Promise.all([
    store.get('products', id),
    loadWorkshop(context),
    loadBomGraph(store, [id, ...componentIds]),
  ]);
  const steps = resolveLaborRates(context, input);
  const bom = refreshBomSnapshots(store, input.bom);
  assertStepsValid(steps, workshop.workCenters);
  assertBomValid(bom, steps);
  await assertTreeValid(store, graph, toProductSnapshot(product), bom);

  const workCenterIds = uniq(compact(steps.map(step => step.workCenterId)));
  const fields = {...toProductSnapshot(product), steps, bom, componentIds, workCenterIds};
  if (graph.has(id)) {
    addHistory(context, 'routes', id, 'core.edited');
    return toSavedRecord(store.update('routes', id, fields));
  }
  await updateProduct(context, id, {hasRoute: true});
  addHistory(context, 'routes', id, 'core.created');
  return toSavedRecord(store.create('routes', {id, ...fields}));
};

export const removeRoute: Handler<'routes.remove'> = async (context, {id}) => {
  const [draftPlan] = await context.store.query('productionPlans', {
    filters: [
      ['productId', '==', id],
      ['status', '==', 'draft'],
    ],
    limit: 1,
  });
  if (draftPlan) {
    throw new AppError('routes.hasDraftPlan', {number: draftPlan.number});
  }
  await updateProduct(context, id, {hasRoute: false});
  context.store.delete('routes', id);
  addHistory(context, 'routes', id, 'routes.removed');
  return {id};
};
