import type {Decimal} from '../core/decimal';
import {
  pageKeys,
  periodInputSchema,
  type Page,
  type PageInput,
  type PeriodInput,
} from '../core/inputs';
import {defineQuery} from '../core/operation';
import {createEnumSchema, createObjectSchema, periodSchema} from '../core/schemas';
import type {Unit} from '../core/units';
import type {Funnel} from './funnel';
import type {OrderCostRow} from './orderCosts';
import type {Performance} from './performance';
import {SALES_DIMENSIONS, type SalesDimension, type SalesFigures, type SalesGroup} from './sales';

export interface SalesInput extends PeriodInput {
  dimension: SalesDimension;
}

export interface SalesRow extends SalesGroup {
  /** Set for a customer or a product. */
  name?: string;
  unit?: Unit;
}

export interface SalesAnalysis extends SalesInput {
  total: SalesFigures;
  refundedAmount: Decimal;
  rows: SalesRow[];
  /** Customers or products beyond the largest that `rows` lists. */
  omittedRowCount: number;
}

export const analysisOperations = {
  'analysis.getFunnel': defineQuery<PeriodInput, Funnel>({
    input: periodInputSchema,
    access: {modules: ['analysis']},
  }),
  'analysis.getSales': defineQuery<SalesInput, SalesAnalysis>({
    input: createObjectSchema({
      period: periodSchema,
      dimension: createEnumSchema(SALES_DIMENSIONS),
    }),
    access: {modules: ['analysis']},
  }),
  'analysis.listOrderCosts': defineQuery<PeriodInput & PageInput, Page<OrderCostRow>>({
    input: createObjectSchema({period: periodSchema, ...pageKeys}),
    access: {modules: ['analysis']},
  }),
  'analysis.getPerformance': defineQuery<PeriodInput, Performance>({
    input: periodInputSchema,
    access: {modules: ['performance']},
  }),
};
