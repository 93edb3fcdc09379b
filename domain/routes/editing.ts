import {pick} from 'es-toolkit';
import type {BomLineInput, RouteStepInput} from './schemas';

export function toBomLineInput(line: BomLineInput): BomLineInput {
  return pick(line, ['id', 'productId', 'stepId', 'quantityPerUnit']);
}

/** Swaps the step at `index` with the one before it. */
export function moveStepUp(steps: readonly RouteStepInput[], index: number): RouteStepInput[] {
  const swappedPair = steps.slice(index - 1, index + 1).reverse();
  return [...steps.slice(0, index - 1), ...swappedPair, ...steps.slice(index + 1)];
}

export function requireFinalInspection(steps: readonly RouteStepInput[]): RouteStepInput[] {
  return steps.map((step, index) =>
    index === steps.length - 1 ? {...step, needsInspection: true} : step,
  );
}
