import type {LineSummary} from '../../../domain/core/lineSummary';
import {formatUnits} from '../../locales/format';
import {translate} from '../../locales/i18n';

/** "1,200 sets", or "3 lines" when the units differ. */
export function formatLineSummary({lineCount, quantity, unit}: LineSummary): string {
  return unit ? formatUnits(quantity, unit) : translate('stockDocs.lineCount', {count: lineCount});
}

/** "Oil filter and 2 more". */
export function describeProducts({productName, lineCount}: LineSummary): string {
  return lineCount > 1
    ? translate('orders.andMore', {text: productName, count: lineCount - 1})
    : productName;
}
