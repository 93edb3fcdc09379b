import {useState, type ReactNode} from 'react';
import {mergeQuoteLines} from '../../../domain/quotes/quoteLines';
import type {Quote, RevisionSummary} from '../../../domain/quotes/records';
import {useApiQuery} from '../../api/useApiQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {Sheet} from '../../components/overlays/Sheet';
import {QueryView} from '../../components/states/QueryView';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {QuoteLineRow} from './QuoteLineRow';

interface RevisionSheetProps {
  quoteId: string;
  summary: RevisionSummary;
  onClose: () => void;
}

function RevisionSheet({
  quoteId,
  summary: {revision, currency, total},
  onClose,
}: RevisionSheetProps): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('quotes.getRevision', {id: quoteId, revision});
  return (
    <Sheet
      title={t('quotes.revisionNumber', {revision})}
      onClose={onClose}
      footer={<TotalsBand label={t('orders.grandTotal')} value={formatMoney(total, currency)} />}>
      <QueryView query={query}>
        {archived =>
          mergeQuoteLines(archived).map(line => (
            <QuoteLineRow key={line.id} line={line} currency={currency} />
          ))
        }
      </QueryView>
    </Sheet>
  );
}

export function QuoteRevisions({quote}: {quote: Quote}): ReactNode {
  const t = useTranslate();
  const [openSummary, setOpenSummary] = useState<RevisionSummary>();
  if (quote.earlierRevisions.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="history"
        title={t('quotes.earlierRevisions')}
        count={quote.earlierRevisions.length}
      />
      {quote.earlierRevisions.map(summary => (
        <ListRow
          key={summary.revision}
          title={t('quotes.revisionNumber', {revision: summary.revision})}
          amount={formatMoney(summary.total, summary.currency)}
          facts={[formatDate(summary.date)]}
          onPress={() => setOpenSummary(summary)}
        />
      ))}
      {openSummary && (
        <RevisionSheet
          quoteId={quote.id}
          summary={openSummary}
          onClose={() => setOpenSummary(undefined)}
        />
      )}
    </>
  );
}
