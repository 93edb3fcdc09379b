import type {ReactNode} from 'react';
import {PRODUCT_LIMITS} from '../../../../domain/products/productFields';
import {getPageHref} from '../links';
import type {Site} from '../types';
import {Icon} from './Icon';

interface SearchFormProps {
  site: Site;
  searchText?: string;
}

export function SearchForm({site, searchText}: SearchFormProps): ReactNode {
  const {texts} = site;
  return (
    <form role="search" className="search" action={getPageHref(site, '')}>
      <input
        type="search"
        name="q"
        defaultValue={searchText}
        aria-label={texts.searchLabel}
        placeholder={texts.searchLabel}
        maxLength={PRODUCT_LIMITS.partNumberLength}
        autoCapitalize="none"
        autoCorrect="off"
        spellCheck={false}
      />
      <button className="button accent">
        <Icon name="search" />
        <span className="wide-only">{texts.search}</span>
      </button>
    </form>
  );
}

export function SearchBand(props: SearchFormProps): ReactNode {
  return (
    <div className="band">
      <div className="container">
        <SearchForm {...props} />
      </div>
    </div>
  );
}
