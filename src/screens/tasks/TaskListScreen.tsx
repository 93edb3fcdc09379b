import {useQueryClient} from '@tanstack/react-query';
import {compact, uniq, without} from 'es-toolkit';
import {useEffect, useState, type ReactNode} from 'react';
import type {StepType} from '../../../domain/core/records';
import {TASK_ORDERS, TASK_VIEWS, type ListTasksInput} from '../../../domain/tasks/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Paragraph} from '../../components/blocks/containers';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeStep} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useIsOnline} from '../../store/connectivity';
import {useInbox} from '../../store/InboxProvider';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {BulkApprovalBar} from './BulkApprovalBar';
import {NewTaskSheet} from './NewTaskSheet';
import {TaskCard} from './TaskCard';

/** Reloads the cards, whose figures come through the server, whenever the live set of tasks changes. */
function useLiveTaskRefresh(): void {
  const queryClient = useQueryClient();
  const {openTasks, todoTasks} = useInbox();
  const fingerprint = [
    todoTasks.length,
    ...openTasks.map(task => `${task.id}@${task.updatedAt}`),
  ].join();
  useEffect(
    () => () => void queryClient.invalidateQueries({queryKey: ['tasks.list']}),
    [queryClient, fingerprint],
  );
}

export function TaskListScreen({navigation, route}: ScreenProps<'TaskList'>): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const {openTasks, todoTasks} = useInbox();
  const canCreate = useAccess().canCall('tasks.create');
  const isOnline = useIsOnline();
  const newTaskSheet = useDisclosure();
  const [{view, order}, setListing] = useState<Pick<ListTasksInput, 'view' | 'order'>>({
    view: 'todo',
    order: 'oldestFirst',
  });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const type = route.params?.type as StepType | undefined;
  const tasks = usePagedQuery('tasks.list', {view, order, type});
  const exportItem = useExportMenuItem('tasks.list', {view, order, type});
  useLiveTaskRefresh();

  const types = uniq(compact([...openTasks, ...(tasks.data ?? []), {type}].map(task => task.type)));
  const counts = {
    todo: todoTasks.length,
    later: openTasks.length - todoTasks.length,
    waiting: tasks.firstPage?.waitingCount,
    done: undefined,
  };

  return (
    <Screen
      title={t('access.modules.tasks')}
      background="page"
      menu={[exportItem]}
      actions={[
        canCreate && {icon: 'plus', label: t('tasks.newTask'), onPress: newTaskSheet.open},
      ]}>
      <Strip>
        <SelectFilter
          title={t('tasks.type')}
          options={[
            {value: undefined, label: t('tasks.allTypes')},
            ...types.map(value => ({
              value,
              label: describeStep(value, 'label'),
              detail: describeStep(value, 'title'),
            })),
          ]}
          value={type}
          onChange={value => navigation.setParams({type: value})}
        />
        <SelectFilter
          icon="sort"
          title={t('tasks.order')}
          options={TASK_ORDERS.map(value => ({value, label: t(`tasks.orders.${value}`)}))}
          value={order}
          onChange={value => setListing({view, order: value})}
        />
      </Strip>
      <RowList
        source={tasks}
        header={
          <>
            <Segments
              options={TASK_VIEWS.map(value => ({
                value,
                label: compact([t(`tasks.views.${value}`), counts[value]]).join(' '),
              }))}
              value={view}
              onChange={value =>
                setListing({view: value, order: value === 'done' ? 'newestFirst' : 'oldestFirst'})
              }
            />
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
        empty={{
          icon: 'checkbox-marked-circle-outline',
          message: t(`tasks.empty.${view}`),
          action: canCreate
            ? {label: t('tasks.create'), onPress: newTaskSheet.open}
            : {label: t('core.backToHome'), onPress: () => openTab(role, 'home')},
        }}
      />
      {view === 'todo' && (
        <BulkApprovalBar
          tasks={tasks.data?.filter(task => selectedIds.includes(task.id)) ?? []}
          onClear={() => setSelectedIds([])}
        />
      )}
      {newTaskSheet.isOpen && <NewTaskSheet onClose={newTaskSheet.close} />}
    </Screen>
  );
}
