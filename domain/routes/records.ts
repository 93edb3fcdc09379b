import type {Decimal} from '../core/decimal';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {ProductSnapshot} from '../products/records';

export const AQL_LEVELS = ['0.65', '1.0', '1.5', '2.5', '4.0'] as const;

export type Aql = (typeof AQL_LEVELS)[number];

export interface QualityCheck {
  id: string;
  name: string;
  kind: 'measure' | 'yesNo';
  /** A measured check has at least one limit. */
  min: Decimal | null;
  max: Decimal | null;
  unitLabel: string;
}

export interface RouteStep {
  id: string;
  name: string;
  workCenterId: string | null;
  minutesPerUnit: Decimal;
  /** Earned per unit reported, in the base currency. */
  laborRate: Decimal;
  instructions: string;
  /** Always true on the last step. */
  needsInspection: boolean;
  aql: Aql | null;
  checks: QualityCheck[];
}

export interface BomLine extends ProductSnapshot {
  id: string;
  stepId: string;
  quantityPerUnit: Decimal;
}

/** Shares its product's id. */
export interface Route extends StoredRecord, ProductSnapshot {
  steps: RouteStep[];
  bom: BomLine[];
  /** Derived from `bom` and `steps`, which are not indexed, for where-used queries. */
  componentIds: string[];
  workCenterIds: string[];
}

export interface WorkCenter {
  id: string;
  name: string;
  minutesPerDay: number;
}

export const WORKSHOP_ID = 'main';

export interface WorkshopSettings {
  workCenters: WorkCenter[];
  /** From 0 for Sunday to 6 for Saturday. Never empty. */
  workingWeekdays: number[];
  defectReasons: string[];
}

/** The company's production settings. Absent until first saved. */
export interface Workshop extends StoredRecord, WorkshopSettings {}

export interface RoutesRecords {
  routes: Route;
  workshops: Workshop;
}

export const routesRecords: RecordDefinitions<RoutesRecords> = {
  routes: {modules: ['production'], isScoped: false, jsonFields: ['steps', 'bom']},
  workshops: {modules: ['production'], isScoped: false},
};
