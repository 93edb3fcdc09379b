import {useState} from 'react';
import {usePagedQuery, type PagedQuery} from '../../api/usePagedQuery';
import type {SearchState} from '../../components/frame/SearchStrip';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useTranslate} from '../../locales/i18n';

interface SupplierSearch {
  search: SearchState;
  /** The input of `suppliers.list`. */
  input: {searchText: string};
  suppliers: PagedQuery<'suppliers.list'>;
}

export function useSupplierSearch(): SupplierSearch {
  const t = useTranslate();
  const [text, setText] = useState('');
  const input = {searchText: useDebouncedValue(text.trim())};
  const suppliers = usePagedQuery('suppliers.list', input);
  return {search: {text, onChange: setText, placeholder: t('suppliers.name')}, input, suppliers};
}
