import {useState} from 'react';
import type {SearchState} from '../components/frame/SearchStrip';
import {useTranslate, type TranslationKey} from '../locales/i18n';
import {useDebouncedValue} from './useDebouncedValue';

/** Returns the state of a search strip, and the debounced text to send to the server. */
export function useNameSearch(placeholderKey: TranslationKey = 'customers.searchPlaceholder'): {
  search: SearchState;
  searchText: string | undefined;
} {
  const t = useTranslate();
  const [text, setText] = useState('');
  return {
    search: {text, onChange: setText, placeholder: t(placeholderKey)},
    searchText: useDebouncedValue(text.trim()) || undefined,
  };
}
