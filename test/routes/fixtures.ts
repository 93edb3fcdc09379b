import {buildRouteStep} from '../../dev/scenarios/routes';
import type {ProductSnapshot} from '../../domain/products/records';
import type {BomLine, RouteStep} from '../../domain/routes/records';

/** The SKU doubles as the product id. */
export function buildSnapshot(sku: string): ProductSnapshot {
  return {productId: sku, sku, name: sku, unit: 'piece'};
}

export function buildBom(quantitiesBySku: Record<string, number>): BomLine[] {
  return Object.entries(quantitiesBySku).map(([sku, quantity]) => ({
    ...buildSnapshot(sku),
    id: sku,
    stepId: 'first',
    quantityPerUnit: String(quantity),
  }));
}

/** Every route gets the same `steps`. */
export function buildRoutes(
  bomsBySku: Record<string, Record<string, number>>,
  steps: Partial<RouteStep>[] = [{}],
) {
  const routeSteps = steps.map((step, index) =>
    buildRouteStep({...(index === 0 && {id: 'first'}), ...step}, index),
  );
  return new Map(
    Object.entries(bomsBySku).map(([sku, bom]) => [sku, {steps: routeSteps, bom: buildBom(bom)}]),
  );
}
