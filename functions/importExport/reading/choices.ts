import {countBy, uniq} from 'es-toolkit';
import countries from 'i18n-iso-countries';
import {COUNTRY_CODES, getCountryName} from '../../../domain/core/countries';
import {CURRENCIES, type Currency} from '../../../domain/core/currencies';
import {LANGUAGES} from '../../../domain/core/languages';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {Unit} from '../../../domain/core/units';
import type {ImportField} from '../../../domain/importExport/importValues';
import type {Channel} from '../../../domain/leads/channels';
import {
  INCOTERMS,
  PAYMENT_TERMS,
  PAYMENT_TERMS_TEXTS,
  type PaymentTerms,
} from '../../../domain/orders/terms';

const UNIT_NAMES: Record<Unit, string[]> = {
  piece: [
    'pieces',
    'pc',
    'pcs',
    'each',
    'ea',
    'unit',
    'units',
    '件',
    '个',
    '個',
    '只',
    '片',
    'unidad',
    'stück',
    'stk',
    'шт',
  ],
  set: ['sets', 'kit', '套', '组', 'juego', 'satz', 'комплект'],
  pair: ['pairs', '对', '副', 'par', 'paar', 'пара'],
  g: ['gram', 'grams', '克'],
  mm: ['millimetre', 'millimeter', '毫米'],
  ml: ['millilitre', 'milliliter', '毫升'],
};

const CHANNEL_NAMES: Record<Channel, string[]> = {
  tradeFair: ['trade show', 'fair', 'exhibition', 'Canton Fair', 'Automechanika', '展会', '广交会'],
  marketplace: ['B2B marketplace', 'Alibaba', 'Made-in-China', 'B2B 平台', '电商平台', '阿里巴巴'],
  storefront: ['website', '独立站', '官网'],
  referral: ['转介绍', '客户介绍'],
  searchAds: ['Google', 'Google Ads', '搜索广告'],
  socialMedia: ['LinkedIn', 'Facebook', '社交媒体'],
  outreach: ['cold call', 'cold email', '主动开发'],
  other: ['其他'],
};

const PAYMENT_TERMS_ABBREVIATIONS: Partial<Record<PaymentTerms, string[]>> = {
  deposit30: ['30/70'],
  deposit50: ['50/50'],
};

const CURRENCY_NAMES: Partial<Record<Currency, string[]>> = {
  CNY: ['RMB', '人民币'],
  USD: ['US dollar', '美元'],
  EUR: ['euro', '欧元'],
};

function getPaymentTermsNames(terms: PaymentTerms): string[] {
  const texts = LANGUAGES.map(language => PAYMENT_TERMS_TEXTS[language][terms]);
  return [...texts, ...(PAYMENT_TERMS_ABBREVIATIONS[terms] ?? [])];
}

/** Maps each normalized name to its value. A name that fits several values, such as "Congo", is left out. */
function indexByName(entries: [value: string, names: readonly string[]][]): Map<string, string> {
  const pairs = entries.flatMap(([value, names]) =>
    uniq([value, ...names].map(normalizeSearchText)).map(name => [name, value] as const),
  );
  const valueCounts = countBy(pairs, ([name]) => name);
  return new Map(pairs.filter(([name]) => valueCounts[name] === 1));
}

const COUNTRY_INDEX = indexByName(
  COUNTRY_CODES.map(code => [
    code,
    [
      countries.alpha2ToAlpha3(code) ?? code,
      ...LANGUAGES.map(language => getCountryName(code, language)),
      ...LANGUAGES.flatMap(language => countries.getName(code, language, {select: 'all'}) ?? []),
    ],
  ]),
);

/** For each field with a fixed set of values, the value that a normalized text stands for. */
export const CHOICE_INDEXES: Partial<Record<ImportField, Map<string, string>>> = {
  unit: indexByName(Object.entries(UNIT_NAMES)),
  channel: indexByName(Object.entries(CHANNEL_NAMES)),
  paymentTerms: indexByName(PAYMENT_TERMS.map(terms => [terms, getPaymentTermsNames(terms)])),
  incoterm: indexByName(INCOTERMS.map(incoterm => [incoterm, []])),
  currency: indexByName(CURRENCIES.map(currency => [currency, CURRENCY_NAMES[currency] ?? []])),
  country: COUNTRY_INDEX,
  origin: COUNTRY_INDEX,
};
