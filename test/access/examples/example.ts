import {PRESET_NAMES, type PresetName} from '../../../domain/access/presets';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import type {InputOf, OperationName} from '../../../domain/registry/operations';
import type {Fixture} from '../support/fixture';

export interface Example {
  name: OperationName;
  /** `name`, followed by what sets the example apart from the operation's others. */
  title: string;
  /** The members of the fixture for whom the input succeeds. Tests that need one caller take the first. */
  roles: readonly PresetName[];
  buildInput: (fixture: Fixture) => object;
}

export function defineExample<Name extends OperationName>(
  name: Name,
  roles: readonly PresetName[],
  buildInput: (fixture: Fixture) => InputOf<Name>,
  variant?: string,
): Example {
  return {name, title: variant ? `${name} (${variant})` : name, roles, buildInput};
}

export const EVERYONE = PRESET_NAMES;
export const ADMIN = ['admin'] as const;
export const MANAGERS = ['admin', 'salesManager'] as const;
export const SELLERS = [...MANAGERS, 'salesperson'] as const;
export const FINANCE = ['admin', 'finance'] as const;
export const ORDER_VIEWERS = [...SELLERS, 'finance'] as const;
export const CLERKS = ['admin', 'warehouseClerk'] as const;
export const SHIPMENT_VIEWERS = [...ORDER_VIEWERS, 'warehouseClerk'] as const;
export const BUYERS = ['admin', 'buyer'] as const;
export const PURCHASE_VIEWERS = [...BUYERS, 'finance', 'warehouseClerk'] as const;
export const STOCK_VIEWERS = [...CLERKS, 'buyer', 'planner'] as const;
export const PLANNERS = ['admin', 'planner'] as const;
export const PLAN_VIEWERS = [...PLANNERS, 'inspector'] as const;
export const WORKERS = ['worker', 'admin'] as const;
export const PRODUCTION_STAFF = [...PLAN_VIEWERS, 'worker'] as const;

export const NEW_RECORD = {id: 'newRecord', version: 0};
export const WITH_REASON = {reason: 'Agreed by phone'};
export const IN_MAIN_WAREHOUSE = {warehouseId: DEFAULT_WAREHOUSE_ID};
