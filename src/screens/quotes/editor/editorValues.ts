import {pick} from 'es-toolkit';
import type {Control, UseFormReturn} from 'react-hook-form';
import {getCompanyRate} from '../../../../domain/company/exchangeRates';
import type {Company} from '../../../../domain/company/records';
import {CUSTOMER_DEFAULTS, type CustomerOption} from '../../../../domain/customers/customerFields';
import type {SalesDocument} from '../../../../domain/orders/records';
import {SALES_TERMS_FIELDS, type SalesDocumentInput} from '../../../../domain/orders/salesInput';
import type {SaveQuoteInput} from '../../../../domain/quotes/operations';
import type {FormValues} from '../../../hooks/useSchemaForm';

export type SaveCommandName = 'quotes.save' | 'orders.save';
export type EditorValues = SaveQuoteInput | SalesDocumentInput;
export type EditorForm = UseFormReturn<EditorValues>;
export type EditorControl = Control<EditorValues>;
export type EditorChanges = Partial<FormValues<SaveQuoteInput>>;

export type HeaderValues = FormValues<Omit<SalesDocumentInput, 'id' | 'version' | 'lines'>>;

type CustomerValues = Pick<
  HeaderValues,
  | 'customerId'
  | 'opportunityId'
  | 'currency'
  | 'exchangeRate'
  | 'paymentTerms'
  | 'incoterm'
  | 'incotermPlace'
>;

/** These name the customer, so they must not reach another customer's document. */
export const BLANK_CONSIGNEE_VALUES = {dischargePort: '', buyerReference: '', shippingMarks: ''};

export const LINKED_FIELDS = [
  ['currency', 'exchangeRate', 'lines'],
  ['customerId', 'opportunityId', 'dischargePort', 'buyerReference', 'shippingMarks'],
] as const;

export function getCustomerValues(
  company: Company,
  customer: CustomerOption | undefined,
): CustomerValues {
  const defaults = customer ?? {...CUSTOMER_DEFAULTS, currency: company.baseCurrency};
  return {
    ...pick(defaults, ['currency', 'paymentTerms', 'incoterm', 'incotermPlace']),
    customerId: customer?.id ?? null,
    opportunityId: null,
    exchangeRate: getCompanyRate(company, defaults.currency),
  };
}

export function getNewHeaderValues(
  company: Company,
  customer: CustomerOption | undefined,
): HeaderValues {
  return {
    ...getCustomerValues(company, customer),
    ...BLANK_CONSIGNEE_VALUES,
    loadingPort: '',
    note: '',
  };
}

export function getStoredHeaderValues(stored: SalesDocument): HeaderValues {
  return pick(stored, [...SALES_TERMS_FIELDS, 'customerId', 'opportunityId']);
}

/** A copy is a new deal: it takes today's exchange rate, and has no opportunity or buyer's reference. */
export function getCopiedHeaderValues(company: Company, source: SalesDocument): HeaderValues {
  return {
    ...getStoredHeaderValues(source),
    exchangeRate: getCompanyRate(company, source.currency) ?? source.exchangeRate,
    opportunityId: null,
    buyerReference: '',
  };
}

/** Changes several fields in one render, and leaves the form marked as edited. */
export function applyChanges(form: EditorForm, changes: EditorChanges): void {
  // The form's type is the valid input, while a field that is still to be filled in holds null.
  form.reset({...form.getValues(), ...changes} as EditorValues, {keepDefaultValues: true});
}
