import {LANGUAGES, type Language} from '../../../domain/core/languages';
import {useApiQuery} from '../../api/useApiQuery';
import type {Option} from '../../components/overlays/OptionPicker';
import {getLanguage, useTranslate} from '../../locales/i18n';

export function useLanguageOptions(): Option<Language>[] {
  const t = useTranslate();
  return LANGUAGES.map(language => ({value: language, label: t(`account.languages.${language}`)}));
}

/** Always includes `currentTimeZone`, so the field shows its value before the list has loaded. */
export function useTimeZoneOptions(currentTimeZone: string): Option<string>[] {
  const {data: entries = []} = useApiQuery('account.listTimeZones', {});
  const details = new Map<string, string | undefined>([[currentTimeZone, undefined]]);
  entries.forEach(({id, names}) => details.set(id, names[getLanguage()]));
  return [...details].map(([id, detail]) => ({value: id, label: id.replace(/_/g, ' '), detail}));
}
