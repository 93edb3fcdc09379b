import type {Redacted} from '../../../../domain/access/hiddenFields';
import {calculateCoverage} from '../../../../domain/production/progress';
import type {WorkOrderState} from '../../../../domain/production/records';
import type {WorkOrderDetail} from '../../../../domain/production/replies';

export type WorkKind = 'draw' | 'report' | 'rework';

/** Returns the most units for which each kind of work is allowed now. */
export function getWorkLimits(state: WorkOrderState): Record<WorkKind, number> {
  return {
    draw: state.undrawnQuantity,
    report: state.reportableQuantity,
    rework: state.awaitingReworkQuantity,
  };
}

/** Returns the kinds of work that are possible now, the most likely one first. */
export function getWorkKinds(state: WorkOrderState): WorkKind[] {
  const limits = getWorkLimits(state);
  return (['report', 'rework', 'draw'] as const).filter(kind => limits[kind] > 0);
}

/** Returns the undrawn units for which every component is available. */
export function getDrawableQuantity({
  materials,
  step,
  undrawnQuantity,
}: Redacted<WorkOrderDetail>): number {
  const coverages = materials.map(material =>
    calculateCoverage(
      material.quantityPerUnit,
      material.usedQuantity + material.heldQuantity + material.availableQuantity,
    ),
  );
  return Math.min(undrawnQuantity, Math.min(...coverages) - step.drawnQuantity);
}
