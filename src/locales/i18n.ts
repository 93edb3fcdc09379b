// Must load before i18next, because Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import type {Currency} from '../../domain/core/currencies';
import type {Language} from '../../domain/core/languages';
import {
  formatMoney,
  formatNumber,
  formatPercent,
  formatPrice,
} from '../../domain/core/numberFormat';
import {formatCalendarDate} from './calendarFormat';
import {chineseMessages, englishMessages} from './messages';

type RemovePluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

type LeafPaths<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string
    ? RemovePluralSuffix<`${Key}`>
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = LeafPaths<typeof englishMessages>;

export type Translate = (key: TranslationKey, values?: object) => string;

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: {en: {translation: englishMessages}, zh: {translation: chineseMessages}},
  // React Native renders text, not markup.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (_languages, _namespace, key) =>
    console.error(`Missing translation for key ${key}`),
});

/** Available in messages as {{value, name}}. `money` and `price` read the message's `currency` value. */
const FORMATTERS: Record<string, (value: string, options: {currency?: Currency}) => string> = {
  number: value => formatNumber(value),
  percent: value => formatPercent(value),
  money: (value, {currency}) => formatMoney(value, currency),
  price: (value, {currency}) => formatPrice(value, currency),
  date: value => formatCalendarDate(value, getLanguage()),
};

for (const [name, format] of Object.entries(FORMATTERS)) {
  i18n.services.formatter?.add(name, (value: string, _language, options: {currency?: Currency}) =>
    format(value, options),
  );
}

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** For keys that arrive from the server. Components use `useTranslate`. */
export function translateUnchecked(key: string, values: object = {}): string {
  return i18n.t(key, {...values});
}

/** For code outside components. */
export const translate: Translate = translateUnchecked;

/** Re-renders the component when the language changes. */
export function useTranslate(): Translate {
  return useTranslation().t as Translate;
}
