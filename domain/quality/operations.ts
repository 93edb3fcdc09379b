import type {Decimal} from '../core/decimal';
import {
  idInputSchema,
  pageKeys,
  periodInputSchema,
  type IdInput,
  type Page,
  type PageInput,
  type PeriodInput,
} from '../core/inputs';
import {defineQuery} from '../core/operation';
import {createObjectSchema, idSchema, periodSchema, shortTextSchema} from '../core/schemas';
import type {PlanRow} from '../planning/planRows';
import type {ProductSnapshot} from '../products/records';
import type {InspectionRow} from './inspectionRows';
import type {DefectTotal, ProductYield, WorkerOutput, Yield} from './reports';
import type {LotReference, LotTrace, ProductLot} from './trace';

export const MAX_REPORT_DAYS = 366;

export interface ListInspectionsInput extends PeriodInput, PageInput {
  productId?: string;
  /** The empty string selects failures without a reason. */
  defectReason?: string;
}

export interface QualityReport extends Yield {
  products: (ProductYield & ProductSnapshot)[];
  defects: DefectTotal[];
}

export interface WorkInProgressRow extends PlanRow {
  /** Null while a component's cost is unknown. */
  totalCost: Decimal | null;
}

export interface ShopFloorReport {
  /** The released plans as they stand now, whatever the period. */
  workInProgress: WorkInProgressRow[];
  workers: WorkerOutput[];
}

export interface FinishedPlanRow extends PlanRow {
  unitCost: Decimal | null;
  plannedUnitCost: Decimal | null;
}

export interface PlanLots {
  outputLots: ProductLot[];
  componentLots: ProductLot[];
}

export const qualityOperations = {
  'quality.getReport': defineQuery<PeriodInput, QualityReport>({
    input: periodInputSchema,
    access: {modules: ['production']},
  }),
  'quality.listInspections': defineQuery<ListInspectionsInput, Page<InspectionRow>>({
    input: createObjectSchema<ListInspectionsInput>({
      ...pageKeys,
      period: periodSchema,
      productId: idSchema.optional(),
      defectReason: shortTextSchema.optional(),
    }).oxor('productId', 'defectReason'),
    access: {modules: ['production']},
  }),
  'quality.getShopFloorReport': defineQuery<PeriodInput, ShopFloorReport>({
    input: periodInputSchema,
    access: {modules: ['production']},
  }),
  /** Takes a product id. Returns its latest finished plans, newest first. */
  'quality.listFinishedPlans': defineQuery<IdInput, FinishedPlanRow[]>({
    input: idInputSchema,
    access: {modules: ['production'], target: {collection: 'products', relation: 'viewer'}},
  }),
  'quality.getPlanLots': defineQuery<IdInput, PlanLots>({
    input: idInputSchema,
    access: {modules: ['production'], target: {collection: 'productionPlans', relation: 'viewer'}},
  }),
  'quality.traceLot': defineQuery<LotReference, LotTrace>({
    input: createObjectSchema({productId: idSchema, lotId: idSchema}),
    access: {modules: ['production', 'stock', 'shipping']},
  }),
};
