import {useState, type ReactNode} from 'react';
import type {ListQuotesInput} from '../../../domain/quotes/operations';
import {QUOTE_STATUSES} from '../../../domain/quotes/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Screen} from '../../components/frame/Screen';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {QueuedRowList} from '../../components/states/QueuedRowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {ListTotalsBand} from '../orders/ListTotalsBand';
import {QueuedSalesRow} from '../orders/QueuedSalesRow';
import {SalesFilterStrips} from '../orders/SalesFilterStrips';
import {QuoteRow} from './QuoteRow';

export function QuoteListScreen({navigation}: ScreenProps<'QuoteList'>): ReactNode {
  const t = useTranslate();
  const canCreate = useAccess().canCall('quotes.save');
  const [filters, setFilters] = useState<ListQuotesInput>({});
  const quotes = usePagedQuery('quotes.list', filters);
  const exportItem = useExportMenuItem('quotes.list', filters);
  const totals = quotes.firstPage?.totals;
  const changeFilters = (changes: ListQuotesInput): void => setFilters({...filters, ...changes});
  const createQuote = (isFast: boolean): void => navigation.push('QuoteEditor', {isFast});

  return (
    <Screen
      title={t('access.modules.quotes')}
      actions={[
        canCreate && {
          icon: 'flash-outline',
          label: t('quotes.fastQuote'),
          onPress: () => createQuote(true),
        },
        canCreate && {icon: 'plus', label: t('quotes.new'), onPress: () => createQuote(false)},
      ]}
      menu={[exportItem]}>
      <SalesFilterStrips
        module="quotes"
        filters={filters}
        onChange={changeFilters}
        statusFilter={
          <StatusFilter
            statuses={QUOTE_STATUSES}
            getLabel={status => t(`quotes.statuses.${status}`)}
            value={filters.status}
            onChange={status => changeFilters({status})}
          />
        }
      />
      <QueuedRowList
        source={quotes}
        command="quotes.save"
        renderQueuedRow={save => <QueuedSalesRow save={save} editorScreen="QuoteEditor" />}
        renderRow={quote => <QuoteRow quote={quote} />}
        empty={{
          icon: 'file-document-edit-outline',
          message: t(
            Object.values(filters).some(Boolean) ? 'orders.list.noMatches' : 'quotes.list.empty',
          ),
          action: canCreate && {label: t('quotes.list.create'), onPress: () => createQuote(false)},
        }}
      />
      {totals && (
        <ListTotalsBand totals={totals} label={t('quotes.list.total', {count: totals.count})} />
      )}
    </Screen>
  );
}
