import type {ReactNode} from 'react';
import {SEARCH_RESULT_LIMIT} from '../../../domain/products/partIndex';
import {Paragraph} from '../../components/blocks/containers';
import {useTranslate} from '../../locales/i18n';

export function TruncatedSearchNote(): ReactNode {
  const t = useTranslate();
  return <Paragraph>{t('products.truncated', {limit: SEARCH_RESULT_LIMIT})}</Paragraph>;
}
