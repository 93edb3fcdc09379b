import type {Decimal} from '../core/decimal';
import {
  emptyInputSchema,
  idInputSchema,
  pageKeys,
  versionedInputSchema,
  type EmptyInput,
  type IdInput,
  type Page,
  type PageInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createObjectSchema, idSchema} from '../core/schemas';
import type {ProductSnapshot} from '../products/records';
import type {PlannedCost} from './plannedCost';
import type {BomLine, RouteStep, WorkCenter} from './records';
import {
  saveRouteSchema,
  saveWorkshopSchema,
  type SaveRouteInput,
  type VersionedWorkshop,
} from './schemas';

export interface ListRoutesInput extends PageInput {
  /** Lists only the routes that use this component. */
  componentId?: string;
}

export interface RouteRow extends ProductSnapshot {
  id: string;
  stepNames: string[];
  componentCount: number;
}

export interface ComponentLine extends BomLine {
  available: number;
  /** The planned cost of one unit of the component. */
  unitCost: Decimal | null;
}

/** The components of one product in the tree. */
export interface Assembly {
  productId: string;
  lines: ComponentLine[];
}

export interface RouteDetail {
  product: ProductSnapshot;
  /** 0 while the product has no route. */
  version: number;
  steps: RouteStep[];
  bom: ComponentLine[];
  /** Every sub-assembly at any depth, listed once however often it is used. */
  subAssemblies: Assembly[];
  plannedCost: PlannedCost;
  /** The SKUs of the bought components that have no cost. */
  unknownCostSkus: string[];
  usedIn: Page<RouteRow>;
  workCenters: WorkCenter[];
}

export const routesOperations = {
  'routes.list': defineQuery<ListRoutesInput, Page<RouteRow>>({
    input: createObjectSchema({...pageKeys, componentId: idSchema.optional()}),
    access: {modules: ['production']},
  }),
  /** Takes a product id, and also answers for a product without a route. */
  'routes.get': defineQuery<IdInput, RouteDetail>({
    input: idInputSchema,
    access: {modules: ['production'], target: {collection: 'products', relation: 'viewer'}},
  }),
  'routes.save': defineCommand<SaveRouteInput, SavedRecord>({
    input: saveRouteSchema,
    access: {
      modules: ['production'],
      actions: ['editRoutes'],
      target: {collection: 'routes', relation: 'viewer', allowsCreate: true},
    },
  }),
  'routes.remove': defineCommand<VersionedInput, IdInput>({
    input: versionedInputSchema,
    access: {actions: ['editRoutes'], target: {collection: 'routes', relation: 'viewer'}},
  }),
  'routes.getWorkshop': defineQuery<EmptyInput, VersionedWorkshop>({
    input: emptyInputSchema,
    access: {modules: ['production']},
  }),
  'routes.saveWorkshop': defineCommand<VersionedWorkshop, SavedRecord>({
    input: saveWorkshopSchema,
    access: {
      modules: ['production'],
      actions: ['editRoutes'],
      target: {collection: 'workshops', relation: 'viewer', allowsCreate: true},
    },
  }),
};
