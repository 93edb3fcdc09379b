import countries from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import chineseNames from 'i18n-iso-countries/langs/zh.json';
import type {Language} from './languages';

countries.registerLocale(englishNames);
countries.registerLocale(chineseNames);

/** An ISO 3166-1 alpha-2 code, such as "DE". */
export type CountryCode = string;

export const COUNTRY_CODES: CountryCode[] = Object.keys(countries.getAlpha2Codes());

/**
 * Replaces the library's formal English names, such as "People's Republic of China". Its aliases cannot:
 * some are abbreviations ("UAE") or ambiguous ("Congo"), and Laos, Moldova and Syria have none.
 */
const SHORT_ENGLISH_NAMES: Partial<Record<CountryCode, string>> = {
  BN: 'Brunei',
  CN: 'China',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MF: 'Saint Martin',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SX: 'Sint Maarten',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'US Virgin Islands',
};

export function getCountryName(code: CountryCode, language: Language): string {
  const shortName = language === 'en' ? SHORT_ENGLISH_NAMES[code] : undefined;
  return shortName ?? countries.getName(code, language) ?? code;
}
