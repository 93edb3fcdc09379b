import {
  INCOTERMS,
  PAYMENT_TERMS,
  type Incoterm,
  type PaymentTerms,
} from '../../../domain/orders/terms';
import type {Option} from '../../components/overlays/OptionPicker';
import {translate} from '../../locales/i18n';

export function getPaymentTermsOptions(): Option<PaymentTerms>[] {
  return PAYMENT_TERMS.map(value => ({value, label: translate(`orders.paymentTerms.${value}`)}));
}

export function getIncotermOptions(): Option<Incoterm>[] {
  return INCOTERMS.map(value => ({
    value,
    label: value,
    detail: translate(`orders.incoterms.${value}`),
  }));
}
