import type {Caller} from '../../domain/access/scope';
import type {Company} from '../../domain/company/records';
import type {CalendarDate, Timestamp} from '../../domain/core/dates';
import type {Identity, ServerEnvironment} from './environment';
import {getCalendarDate} from './timeZone';
import type {UnitOfWork} from './UnitOfWork';

/** Work inside one company, with or without a signed-in member. */
export interface CompanyContext {
  environment: ServerEnvironment;
  store: UnitOfWork;
  /** As loaded at the start of the call. */
  company: Company;
  /** Null when no member is acting, as for a storefront inquiry. */
  actorId: string | null;
  now: Timestamp;
  today: CalendarDate;
  /** Effects outside Firestore. They run once, after the commit. */
  afterCommit: (() => Promise<void>)[];
}

export interface Context extends CompanyContext, Caller {}

export interface AccountContext {
  environment: ServerEnvironment;
  identity: Identity;
}

export function createCompanyContext(
  fields: Omit<CompanyContext, 'today' | 'afterCommit'>,
): CompanyContext {
  return {...fields, today: getCalendarDate(fields.now, fields.company.timeZone), afterCommit: []};
}
