import countries from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import chineseNames from 'i18n-iso-countries/langs/zh.json';
import type {Language} from './languages';

countries.registerLocale(englishNames);
countries.registerLocale(chineseNames);

/** An ISO 3166-1 alpha-2 code, such as "DE". */
export type CountryCode = string;

export const COUNTRY_CODES: CountryCode[] = Object.keys(countries.getAlpha2Codes());

/** The library's first English name for these is the formal one, such as "People's Republic of China". */
const CODES_SHOWN_BY_ALIAS = ['CN', 'RU', 'TZ', 'US'];

export function getCountryName(code: CountryCode, language: Language): string {
  const select = CODES_SHOWN_BY_ALIAS.includes(code) ? 'alias' : 'official';
  return countries.getName(code, language, {select}) ?? code;
}
