import type {Currency} from '../../../domain/core/currencies';
import {UNITS} from '../../../domain/core/units';
import {
  ENCODINGS,
  type Encoding,
  type RowProblem,
} from '../../../domain/importExport/importOperations';
import {
  MONEY_FIELDS,
  NUMBER_FIELDS,
  type ImportField,
} from '../../../domain/importExport/importValues';
import {formatPriceBreak} from '../../../domain/importExport/cellText';
import {CHANNELS} from '../../../domain/leads/channels';
import {INCOTERMS, PAYMENT_TERMS} from '../../../domain/orders/terms';
import type {Option} from '../../components/overlays/OptionPicker';
import {describeRefusal} from '../../locales/describe';
import {formatCountry, formatNumber, formatPrice} from '../../locales/format';
import {translate, translateUnchecked} from '../../locales/i18n';
import {describeValue} from './valueLabels';

/** What a message offers for a field with a fixed set of values. */
const SUGGESTED_VALUES: Partial<Record<ImportField, readonly string[]>> = {
  unit: UNITS,
  channel: CHANNELS,
  paymentTerms: PAYMENT_TERMS,
  incoterm: INCOTERMS,
  currency: ['USD', 'EUR', 'CNY'],
  country: ['DE', 'BR'],
  origin: ['CN', 'DE'],
};

export function getEncodingOptions(): Option<Encoding>[] {
  return ENCODINGS.map(encoding => ({
    value: encoding,
    label: encoding,
    detail: translate(`importExport.encodings.${encoding}`),
  }));
}

function describeText(field: ImportField, text: string): string {
  if (field === 'country' || field === 'origin') {
    return formatCountry(text);
  }
  return describeValue(null, field, text);
}

/** Shows a previewed value as the app will show it once it is saved. */
export function describeImportValue(
  field: ImportField,
  value: unknown,
  baseCurrency: Currency,
): string {
  if (Array.isArray(value)) {
    return (field === 'listPriceBreaks' ? value.map(formatPriceBreak) : value).join('; ');
  }
  const text = String(value);
  if (MONEY_FIELDS.includes(field)) {
    return formatPrice(text, baseCurrency);
  }
  return NUMBER_FIELDS.includes(field) ? formatNumber(text) : describeText(field, text);
}

/** Names the column and the value when one cell is at fault. */
export function describeProblem({code, values, cell}: RowProblem): string {
  const examples =
    cell && SUGGESTED_VALUES[cell.field]?.map(value => describeText(cell.field, value)).join('; ');
  const reason =
    code === 'core.invalidInput'
      ? translateUnchecked(`core.validation.${String(values.rule)}`, values)
      : describeRefusal({code, values: {...values, examples: examples ?? ''}});
  return cell
    ? translate(cell.text ? 'importExport.cellProblem' : 'importExport.columnProblem', {
        ...cell,
        reason,
      })
    : reason;
}
