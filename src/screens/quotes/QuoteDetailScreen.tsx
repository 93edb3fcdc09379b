import {useState, type ReactNode} from 'react';
import {addCurrentStock} from '../../../domain/orders/currentStock';
import {mergeQuoteLines} from '../../../domain/quotes/quoteLines';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {HistoryList} from '../../components/records/HistoryList';
import {QueuedSaveNotice} from '../../components/records/QueuedSaveNotice';
import {QueryScreen} from '../../components/states/QueryScreen';
import {RowList} from '../../components/states/RowList';
import {formatDate} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {PartyStrip} from '../orders/PartyStrip';
import {SalesTotalsBand} from '../orders/salesTotals';
import {TermsSection} from '../orders/TermsSection';
import {QuoteFigures} from './QuoteFigures';
import {QuoteLineRow} from './QuoteLineRow';
import {QuoteProgress} from './QuoteProgress';
import {QuoteRevisions} from './QuoteRevisions';
import {useQuoteActions} from './useQuoteActions';

interface LoadedQuoteProps extends Reply<'quotes.get'> {
  screen: ScreenProps<'QuoteDetail'>;
  refetch: () => Promise<unknown>;
}

function LoadedQuote({quote, currentStock, balance, screen, refetch}: LoadedQuoteProps): ReactNode {
  const t = useTranslate();
  const openOpportunity = useRecordOpener()('opportunities', quote.opportunityId);
  const actions = useQuoteActions(quote, screen);
  const [segment, setSegment] = useState<'lines' | 'terms' | 'history'>('lines');
  const costedQuote = {...quote, lines: addCurrentStock(quote.lines, currentStock)};
  const lines = mergeQuoteLines(costedQuote);
  const {revision} = quote;

  return (
    <Screen
      title={t('quotes.detailTitle', {number: quote.number})}
      actions={actions.barActions}
      menu={actions.menu}>
      <PartyStrip record={quote} />
      <RowList
        source={{data: segment === 'lines' ? lines : [], refetch}}
        renderRow={line => (
          <QuoteLineRow line={line} currency={quote.currency} showsStock={quote.orderId === null} />
        )}
        empty={null}
        header={
          <>
            <QueuedSaveNotice
              command="quotes.save"
              id={quote.id}
              onEdit={() => screen.navigation.push('QuoteEditor', {id: quote.id})}
            />
            <QuoteProgress quote={quote} />
            <QuoteFigures balance={balance} amounts={costedQuote} />
            <Segments
              value={segment}
              onChange={setSegment}
              options={[
                {value: 'lines', label: t('orders.segments.lines')},
                {value: 'terms', label: t('orders.terms')},
                {value: 'history', label: t('core.historyTitle')},
              ]}
            />
            {segment === 'lines' && (
              <SectionHeading
                icon="cube-outline"
                title={t('orders.segments.lines')}
                count={lines.length}
                action={revision > 1 && {label: t('quotes.revisionNumber', {revision})}}
              />
            )}
            {segment === 'terms' && (
              <TermsSection
                record={quote}
                details={[
                  {label: t('quotes.validUntil'), value: formatDate(quote.validUntil, 'full')},
                  openOpportunity && {
                    label: t('quotes.opportunity'),
                    value: t('quotes.openOpportunity'),
                    onPress: openOpportunity,
                  },
                ]}
              />
            )}
            {segment === 'history' && <HistoryList collection="quotes" id={quote.id} />}
          </>
        }
        footer={segment !== 'terms' && <QuoteRevisions quote={quote} />}
      />
      <SalesTotalsBand label={t('orders.grandTotal')} amounts={costedQuote} />
      <ActionBar actions={actions.buttons} />
      {actions.overlays}
    </Screen>
  );
}

export function QuoteDetailScreen(screen: ScreenProps<'QuoteDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('quotes.get', {id: screen.route.params.id});
  return (
    <QueryScreen title={t('quotes.quote')} query={query}>
      {detail => <LoadedQuote {...detail} screen={screen} refetch={query.refetch} />}
    </QueryScreen>
  );
}
