import {useState, type ReactNode} from 'react';
import {FINANCE_ACTIONS} from '../../../domain/finance/records';
import {Segments} from '../../components/blocks/Segments';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useInbox} from '../../store/InboxProvider';
import {FinanceQueueView} from '../finance/FinanceQueueView';
import {MoneyDocListView} from '../finance/MoneyDocListView';
import {CollectionItemListView} from './CollectionItemListView';

const VIEWS = ['queue', 'items', 'moneyDocs'] as const;

/** Sales sees its collection items. Finance also gets its queue and the money documents. */
export function CollectionListScreen({route}: ScreenProps<'CollectionList'>): ReactNode {
  const t = useTranslate();
  const isFinance = useAccess().canCall('finance.list');
  const initialStatus = route.params?.status;
  const [view, setView] = useState<(typeof VIEWS)[number]>(
    isFinance && !initialStatus ? 'queue' : 'items',
  );
  const taskCount = useInbox().todoTasks.filter(task =>
    FINANCE_ACTIONS.some(action => action === task.assignee),
  ).length;
  const segments = isFinance && (
    <Segments
      options={VIEWS.map(value => ({
        value,
        label: t(`collections.segments.${value}`, {taskCount}),
      }))}
      value={view}
      onChange={setView}
    />
  );

  if (view === 'queue') {
    return <FinanceQueueView header={segments} onShowCollections={() => setView('items')} />;
  }
  if (view === 'moneyDocs') {
    return <MoneyDocListView header={segments} />;
  }
  return (
    <CollectionItemListView
      header={segments}
      initialStatus={initialStatus ?? 'unpaid'}
      initialPeriod={route.params?.period}
    />
  );
}
