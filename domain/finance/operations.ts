import {
  idInputSchema,
  pageKeys,
  reasonInputSchema,
  versionedInputSchema,
  type IdInput,
  type Page,
  type PageInput,
  type ReasonInput,
  type VersionedInput,
} from '../core/inputs';
import {defineCommand, defineQuery, type AccessRule, type Target} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {createEnumSchema, createObjectSchema} from '../core/schemas';
import type {MoneyDocRow} from './moneyDocRow';
import {FINANCE_ACTIONS, MONEY_DOC_STATUSES, type MoneyDoc} from './records';

export interface ListMoneyDocsInput extends PageInput {
  status?: MoneyDoc['status'];
}

export interface MoneyDocDetail extends MoneyDocRow {
  /** The supplier's current account. Given only to whoever may pay a pending payable. */
  bankDetails: string | null;
}

const MONEY_DOC_TARGET: Target = {collection: 'moneyDocs', relation: 'viewer'};
const DECISION_ACCESS: AccessRule = {actions: FINANCE_ACTIONS, target: MONEY_DOC_TARGET};
const ORDER_TEAM_ACCESS: AccessRule = {
  actions: ['sell'],
  target: {collection: 'moneyDocs', relation: 'team'},
};

export const financeOperations = {
  'finance.list': defineQuery<ListMoneyDocsInput, Page<MoneyDocRow>>({
    input: createObjectSchema({
      ...pageKeys,
      status: createEnumSchema(MONEY_DOC_STATUSES).optional(),
    }),
    access: {modules: ['collections'], actions: FINANCE_ACTIONS},
  }),
  'finance.get': defineQuery<IdInput, MoneyDocDetail>({
    input: idInputSchema,
    access: {target: MONEY_DOC_TARGET},
  }),
  'finance.approve': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: DECISION_ACCESS,
  }),
  'finance.reject': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: DECISION_ACCESS,
  }),
  /** Undoes an approval. Whatever is then still due gets a new pending document. */
  'finance.reverse': defineCommand<ReasonInput, SavedRecord>({
    input: reasonInputSchema,
    access: DECISION_ACCESS,
  }),
  /** Sends the rejected refund of a cancelled or short-closed order to finance again. */
  'finance.resubmitRefund': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: ORDER_TEAM_ACCESS,
  }),
  'finance.withdrawRefund': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: ORDER_TEAM_ACCESS,
  }),
};
