import {AppError} from '../core/errors';
import type {BomLine} from './records';

/** The bill of materials of each product that has a route, by product id. */
export type BomGraph<Node extends {bom: readonly BomLine[]} = {bom: readonly BomLine[]}> =
  ReadonlyMap<string, Node>;

/**
 * Returns `rootId` and every product below it, each once, with assemblies before their components.
 * Throws `routes.cycle` when a product contains itself at any depth.
 */
export function sortTopologically(graph: BomGraph, rootId: string): string[] {
  const finishedIds = new Set<string>();

  function visitProduct(productId: string, path: readonly BomLine[]): void {
    for (const line of graph.get(productId)?.bom ?? []) {
      const cycleStartIndex = [rootId, ...path.map(parent => parent.productId)].indexOf(
        line.productId,
      );
      if (cycleStartIndex >= 0) {
        const cycle = [line, ...path.slice(cycleStartIndex), line];
        throw new AppError('routes.cycle', {path: cycle.map(({sku}) => sku).join(' → ')});
      }
      if (!finishedIds.has(line.productId)) {
        visitProduct(line.productId, [...path, line]);
      }
    }
    finishedIds.add(productId);
  }

  visitProduct(rootId, []);
  return [...finishedIds].reverse();
}

/** Counts the BOM levels below `rootId`: 0 without components, 1 when all of them are bought. */
export function countBomLevels(graph: BomGraph, rootId: string): number {
  const levelCounts = new Map<string, number>();
  for (const productId of sortTopologically(graph, rootId).reverse()) {
    const lines = graph.get(productId)?.bom ?? [];
    levelCounts.set(
      productId,
      Math.max(0, ...lines.map(line => 1 + (levelCounts.get(line.productId) ?? 0))),
    );
  }
  return levelCounts.get(rootId) ?? 0;
}
