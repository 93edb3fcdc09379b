import countries from 'i18n-iso-countries';
import englishNames from 'i18n-iso-countries/langs/en.json';
import chineseNames from 'i18n-iso-countries/langs/zh.json';
import type {Language} from './languages';

countries.registerLocale(englishNames);
countries.registerLocale(chineseNames);

/** An ISO 3166-1 alpha-2 code, such as "DE". */
export type CountryCode = string;

export const COUNTRY_CODES: CountryCode[] = Object.keys(countries.getAlpha2Codes());

export function getCountryName(code: CountryCode, language: Language): string {
  return countries.getName(code, language) ?? code;
}
