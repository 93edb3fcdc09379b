import type {Currency} from '../core/currencies';
import type {Decimal} from '../core/decimal';
import type {Company} from './records';

export function getCompanyRate(company: Company, currency: Currency): Decimal | null {
  return currency === company.baseCurrency ? '1' : (company.exchangeRates[currency] ?? null);
}
