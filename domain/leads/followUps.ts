import type {CalendarDate} from '../core/dates';
import {AppError} from '../core/errors';
import {idKeys, type IdInput} from '../core/inputs';
import type {OwnedRecord, PendingStep, StepType, StoredRecord} from '../core/records';
import {createEnumSchema, createObjectSchema, dateSchema, reasonSchema} from '../core/schemas';

export const FOLLOW_UP_METHODS = ['call', 'email', 'message', 'meeting'] as const;

export type FollowUpMethod = (typeof FOLLOW_UP_METHODS)[number];

export const FOLLOW_UP_COLLECTIONS = ['leads', 'opportunities'] as const;

export type FollowUpCollection = (typeof FOLLOW_UP_COLLECTIONS)[number];

export interface FollowUpFields {
  date: CalendarDate;
  method: FollowUpMethod;
  note: string;
  nextDate: CalendarDate | null;
}

export interface FollowUp extends StoredRecord, FollowUpFields {
  /** `<collection>/<id>` of the lead or opportunity. */
  recordPath: string;
  /** `date` followed by the time of entry. */
  sortKey: string;
  byId: string;
}

/** `id` names the lead or opportunity. */
export interface FollowUpInput extends IdInput, FollowUpFields {}

export interface FollowUpDates {
  lastFollowUpDate: CalendarDate | null;
  nextFollowUpDate: CalendarDate | null;
}

export const NO_FOLLOW_UP_DATES: FollowUpDates = {lastFollowUpDate: null, nextFollowUpDate: null};

export const followUpInputSchema = createObjectSchema<FollowUpInput>({
  ...idKeys,
  date: dateSchema,
  method: createEnumSchema(FOLLOW_UP_METHODS),
  note: reasonSchema,
  nextDate: dateSchema.allow(null),
});

/** The latest follow-up decides the next date, so recording an earlier one cancels no task. */
export function applyFollowUp(
  {lastFollowUpDate, nextFollowUpDate}: FollowUpDates,
  {date, nextDate}: Pick<FollowUpFields, 'date' | 'nextDate'>,
  today: CalendarDate,
): FollowUpDates {
  if (date > today) {
    throw new AppError('leads.followUpInFuture');
  }
  if (nextDate !== null && nextDate < date) {
    throw new AppError('leads.nextDateTooEarly', {date});
  }
  return lastFollowUpDate !== null && date < lastFollowUpDate
    ? {lastFollowUpDate, nextFollowUpDate: nextDate ?? nextFollowUpDate}
    : {lastFollowUpDate: date, nextFollowUpDate: nextDate};
}

export function getFollowUpSteps(
  type: StepType,
  {ownerId, nextFollowUpDate}: OwnedRecord & FollowUpDates,
): PendingStep[] {
  return ownerId && nextFollowUpDate
    ? [{type, assignee: ownerId, dueDate: nextFollowUpDate, hasReminder: true}]
    : [];
}
