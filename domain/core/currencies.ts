export const CURRENCY_SYMBOLS = {
  CNY: '¥',
  USD: '$',
  EUR: '€',
  GBP: '£',
  AED: 'AED\u00a0',
  ARS: 'AR$',
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CHF: 'CHF\u00a0',
  HKD: 'HK$',
  IDR: 'Rp\u00a0',
  INR: '₹',
  JPY: 'JP¥',
  KRW: '₩',
  MXN: 'MX$',
  MYR: 'RM\u00a0',
  NGN: '₦',
  PLN: 'PLN\u00a0',
  RUB: '₽',
  SAR: 'SAR\u00a0',
  SGD: 'S$',
  THB: '฿',
  TRY: '₺',
  TWD: 'NT$',
  VND: '₫',
  ZAR: 'ZAR\u00a0',
} as const;

export type Currency = keyof typeof CURRENCY_SYMBOLS;

export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS) as Currency[];
