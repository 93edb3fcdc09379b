import type {ReactNode} from 'react';
import {addDays} from '../../../domain/core/dates';
import {DEFAULT_VALIDITY_DAYS} from '../../../domain/quotes/lifecycle';
import {toLineInput} from '../../../domain/quotes/lineInputs';
import {mergeQuoteLines} from '../../../domain/quotes/quoteLines';
import {useApiQuery} from '../../api/useApiQuery';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {getToday} from '../../store/companyClock';
import {SalesEditor} from './editor/SalesEditor';
import {getSourceInput, useInitialHeader} from './editor/useInitialHeader';

export function QuoteEditorScreen({
  navigation,
  route: {params},
}: ScreenProps<'QuoteEditor'>): ReactNode {
  const t = useTranslate();
  const {data, error, refetch} = useApiQuery('quotes.get', getSourceInput(params));
  const source = data?.quote;
  const header = useInitialHeader(params, {data: source, error, refetch});
  const stored = params.copyOfId ? undefined : source;
  const title = stored ? t('quotes.detailTitle', {number: stored.number}) : t('quotes.new');
  const keepsValidity = stored?.status === 'draft' && stored.validUntil >= getToday();

  function openSavedQuote(id: string, isSending: boolean): void {
    if (stored) {
      navigation.popTo('QuoteDetail', {id, isSending});
    } else {
      navigation.replace('QuoteDetail', {id, isSending});
    }
  }

  return (
    <QueryScreen title={title} query={header}>
      {headerValues => (
        <SalesEditor
          command="quotes.save"
          title={title}
          values={{
            ...headerValues,
            opportunityId: params.opportunityId ?? headerValues.opportunityId,
            isFast: params.isFast ?? source?.isFast ?? false,
            validUntil: keepsValidity
              ? stored.validUntil
              : addDays(getToday(), DEFAULT_VALIDITY_DAYS),
            lines: source ? mergeQuoteLines(source).map(toLineInput) : [],
          }}
          storedCustomerName={source?.customerName}
          inquiryText={params.inquiryText}
          proceedLabel={t('quotes.send')}
          onSaved={openSavedQuote}
        />
      )}
    </QueryScreen>
  );
}
