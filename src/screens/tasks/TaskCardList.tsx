import {without} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {ListTasksInput} from '../../../domain/tasks/operations';
import type {PagedQuery} from '../../api/usePagedQuery';
import {Paragraph} from '../../components/blocks/containers';
import type {EmptyStateProps} from '../../components/states/EmptyState';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {useIsOnline} from '../../store/connectivity';
import {BulkApprovalBar} from './BulkApprovalBar';
import {TaskCard} from './TaskCard';

interface TaskCardListProps {
  tasks: PagedQuery<'tasks.list'>;
  view: ListTasksInput['view'];
  empty: EmptyStateProps;
  header?: ReactNode;
}

export function TaskCardList({tasks, view, empty, header}: TaskCardListProps): ReactNode {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return (
    <>
      <RowList
        source={tasks}
        header={
          <>
            {header}
            {!isOnline && <Paragraph>{t('tasks.offlineHelp')}</Paragraph>}
          </>
        }
        renderRow={task => (
          <TaskCard
            task={task}
            view={view}
            isSelected={selectedIds.includes(task.id)}
            onSelect={isSelected =>
              setSelectedIds(isSelected ? [...selectedIds, task.id] : without(selectedIds, task.id))
            }
          />
        )}
        empty={empty}
      />
      {view === 'todo' && (
        <BulkApprovalBar
          tasks={tasks.data?.filter(task => selectedIds.includes(task.id)) ?? []}
          onClear={() => setSelectedIds([])}
        />
      )}
    </>
  );
}
