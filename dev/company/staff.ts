import type {PresetName} from '../../domain/access/presets';

export const TEST_PASSWORD = 'axleport-demo';
export const DEMO_EMAIL_DOMAIN = 'harbor.test';
export const SALES_TEAM = {id: 'export', name: 'Export team'};

export interface StaffProfile {
  name: string;
  preset: PresetName;
  teamId?: string;
}

/** The people of the demo company and of every test company. */
export const STAFF = {
  admin: {name: 'Grace Lin', preset: 'admin'},
  salesManager: {name: 'Victor Zhao', preset: 'salesManager', teamId: SALES_TEAM.id},
  salesperson: {name: 'Amy Chen', preset: 'salesperson', teamId: SALES_TEAM.id},
  secondSalesperson: {name: 'Leo Wang', preset: 'salesperson', teamId: SALES_TEAM.id},
  soloSalesperson: {name: 'Nadia Karim', preset: 'salesperson'},
  finance: {name: 'Helen Xu', preset: 'finance'},
  warehouseClerk: {name: 'Bo Sun', preset: 'warehouseClerk'},
  buyer: {name: 'Frank Hu', preset: 'buyer'},
  planner: {name: 'Mei Zhou', preset: 'planner'},
  worker: {name: 'Jun Li', preset: 'worker'},
  secondWorker: {name: 'Tao Wu', preset: 'worker'},
  inspector: {name: 'Yan Guo', preset: 'inspector'},
} as const satisfies Record<string, StaffProfile>;

export type StaffKey = keyof typeof STAFF;

export const STAFF_KEYS = Object.keys(STAFF) as StaffKey[];

export function getStaffEmail(key: string, emailDomain: string): string {
  return `${key.toLowerCase()}@${emailDomain}`;
}
