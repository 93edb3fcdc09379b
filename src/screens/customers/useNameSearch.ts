import {useState} from 'react';
import type {SearchState} from '../../components/frame/SearchStrip';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useTranslate} from '../../locales/i18n';

/** Returns the state of a search strip, and the debounced text to send to the server. */
export function useNameSearch(): {search: SearchState; searchText: string | undefined} {
  const t = useTranslate();
  const [text, setText] = useState('');
  return {
    search: {text, onChange: setText, placeholder: t('customers.searchPlaceholder')},
    searchText: useDebouncedValue(text.trim()) || undefined,
  };
}
