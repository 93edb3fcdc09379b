import {AppError} from '../core/errors';
import type {ProductSnapshot} from '../products/records';

type Component = Pick<ProductSnapshot, 'productId' | 'sku'>;

interface BomNode {
  bom: readonly Component[];
}

/** The bill of materials of each product that has a route, by product id. */
export type BomGraph<Node extends BomNode = BomNode> = ReadonlyMap<string, Node>;

/** Returns the ids of `roots` and of every product below them, with assemblies before their components. */
function sortTopologically(graph: BomGraph, roots: readonly Component[]): string[] {
  const finishedIds = new Set<string>();

  function visitComponent(component: Component, path: readonly Component[]): void {
    if (finishedIds.has(component.productId)) {
      return;
    }
    const cycleStartIndex = path.findIndex(({productId}) => productId === component.productId);
    if (cycleStartIndex >= 0) {
      const cycle = [...path.slice(cycleStartIndex), component];
      throw new AppError('routes.cycle', {path: cycle.map(({sku}) => sku).join(' → ')});
    }
    for (const child of graph.get(component.productId)?.bom ?? []) {
      visitComponent(child, [...path, component]);
    }
    finishedIds.add(component.productId);
  }

  roots.forEach(root => visitComponent(root, []));
  return [...finishedIds].reverse();
}

/**
 * Returns the deepest level at which each product occurs, shallowest first. `roots` start at level 1.
 * Throws `routes.cycle` when a product contains itself at any depth.
 */
export function getLowLevelCodes(
  graph: BomGraph,
  roots: readonly Component[],
): [productId: string, level: number][] {
  const levels = new Map(roots.map(root => [root.productId, 1]));
  for (const parentId of sortTopologically(graph, roots)) {
    const childLevel = (levels.get(parentId) ?? 0) + 1;
    for (const {productId} of graph.get(parentId)?.bom ?? []) {
      levels.set(productId, Math.max(levels.get(productId) ?? 0, childLevel));
    }
  }
  return [...levels].sort(([, firstLevel], [, secondLevel]) => firstLevel - secondLevel);
}

/** Counts the BOM levels below `product`: 0 without components, 1 when all of them are bought. */
export function countBomLevels(graph: BomGraph, product: Component): number {
  const [, deepestLevel = 1] = getLowLevelCodes(graph, [product]).pop() ?? [];
  return deepestLevel - 1;
}
