import type {Redacted} from '../../../domain/access/hiddenFields';
import type {TaskRow} from '../../../domain/tasks/operations';
import type {TaskSummary} from '../../../domain/tasks/summary';
import {describeStep} from '../../locales/describe';
import {formatMoney, formatNumber, formatUnits} from '../../locales/format';

export type VisibleTask = Redacted<TaskRow>;

export function getTaskTitle({source, record, reference, type}: VisibleTask): string {
  return source ? record?.summary.title || describeStep(type, 'title') : reference;
}

/** The amount of a summary, or else its quantity. */
export function formatSummaryFigure({
  amount,
  purchaseAmount,
  currency,
  quantity,
  unit,
}: Partial<TaskSummary> = {}): string | undefined {
  const money = amount ?? purchaseAmount;
  if (money !== undefined) {
    return formatMoney(money, currency);
  }
  if (quantity === undefined) {
    return undefined;
  }
  return unit ? formatUnits(quantity, unit) : formatNumber(quantity);
}
