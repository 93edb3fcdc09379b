import {sumBy} from 'es-toolkit';
import type {CalendarDate} from '../core/dates';
import type {ProductionPlan} from '../production/records';
import {toProductSnapshot, type ProductSnapshot} from '../products/records';
import type {LotQuantity} from '../stock/records';
import type {StockDocKind} from '../stockDocs/records';
import type {InspectionRow} from './inspectionRows';

export const TRACE_LIMITS = {lots: 500, movementsPerLot: 1000} as const;

export interface LotReference {
  productId: string;
  lotId: string;
}

export interface ProductLot extends ProductSnapshot, LotQuantity {}

export interface TracedDocument {
  /** Null when the caller may not open the document. */
  id: string | null;
  number: string;
}

/** Where a lot came from. */
export interface LotOrigin extends ProductLot {
  /** 0 for the traced lot, 1 for its components, and so on. */
  depth: number;
  kind: StockDocKind;
  date: CalendarDate;
  /** Empty unless the caller may open the receiving note. */
  partyName: string;
  plan: TracedDocument | null;
}

/** A plan that drew `quantity` from the traced lot, or from a lot made of it. */
export interface LotUse extends ProductLot {
  plan: TracedDocument;
  madeProduct: ProductSnapshot;
}

/** `quantity` of the traced lot, or of a lot made of it, that left on one note. */
export interface Delivery extends ProductLot {
  noteId: string;
  noteNumber: string;
  date: CalendarDate;
  customerName: string;
}

export interface ForwardTrace {
  uses: LotUse[];
  /** Only the notes that the caller may open. */
  deliveries: Delivery[];
  /** What is still on hand of the traced lot and of the lots made of it. */
  remainingLots: ProductLot[];
  /** True when one of TRACE_LIMITS was reached. */
  isTruncated: boolean;
}

export interface LotTrace extends ForwardTrace {
  /** Its `quantity` is what was received. */
  lot: LotOrigin;
  /** Depth first. Each `quantity` is what the plan above drew. */
  componentLots: LotOrigin[];
  /** Of the plan that made the lot, in step order. Only those that the caller may open. */
  inspections: InspectionRow[];
}

export function getLotKey({productId, lotId}: LotReference): string {
  return `${productId}/${lotId}`;
}

/** Returns one entry per lot that `plan` drew and did not return. */
export function getDrawnLots(plan: ProductionPlan): ProductLot[] {
  const lots = new Map<string, ProductLot>();
  for (const material of plan.materials) {
    for (const {lotId, lotNumber, quantity} of material.lots) {
      const lot = {...toProductSnapshot(material), lotId, lotNumber};
      const earlierQuantity = lots.get(getLotKey(lot))?.quantity ?? 0;
      lots.set(getLotKey(lot), {...lot, quantity: earlierQuantity + quantity});
    }
  }
  return [...lots.values()];
}

/** Returns the signed change that `movements` made to the stock of `lotId`. */
export function sumLotMovements(
  movements: readonly {quantity: number; lots: readonly LotQuantity[]}[],
  lotId: string,
): number {
  return sumBy(
    movements,
    ({quantity, lots}) =>
      Math.sign(quantity) * sumBy(lots, lot => (lot.lotId === lotId ? lot.quantity : 0)),
  );
}
