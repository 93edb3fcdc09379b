import dayjs from 'dayjs';
import {hasAction} from '../access/permissions';
import type {Caller} from '../access/scope';
import type {Timestamp} from '../core/dates';

/** After this many days the steps stop showing, since some companies never take them all. */
const SETUP_DAY_COUNT = 30;

export const SETUP_STEP_NAMES = [
  'companyDetails',
  'products',
  'colleagues',
  'customer',
  'quote',
] as const;

export type SetupStepName = (typeof SETUP_STEP_NAMES)[number];

export interface SetupStep {
  name: SetupStepName;
  isDone: boolean;
}

/** Inviting colleagues is optional, because a founder may work alone. */
export function isSetupComplete(steps: readonly SetupStep[]): boolean {
  return steps.every(({name, isDone}) => isDone || name === 'colleagues');
}

export function isSettingUp({role, company}: Caller, now: Timestamp): boolean {
  return (
    hasAction(role, 'administer') && dayjs(now).diff(company.createdAt, 'day') < SETUP_DAY_COUNT
  );
}
