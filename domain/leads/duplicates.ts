import {dropRightWhile} from 'es-toolkit';
import {normalizeSearchText} from '../core/searchText';

const LEGAL_FORMS = new Set(
  'ab ag as bv co company corp fzco fze gmbh inc kg limited llc ltd ltda ooo oy plc pte pty pvt sa sarl sas sl spa srl'.split(
    ' ',
  ),
);

/** Returns `name` without its trailing legal form, so that "Nordteile GmbH" and "NORDTEILE" have one key. */
export function getCompanyKey(name: string): string {
  const words = name
    .replace(/(股份)?(有限)?(责任)?公司$/, '')
    .split(/[\s,&]+/)
    .map(normalizeSearchText);
  return dropRightWhile(words, (word, index) => index > 0 && LEGAL_FORMS.has(word)).join('');
}
