import {compact, uniq} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {StepType} from '../../../domain/core/records';
import {TASK_ORDERS, TASK_VIEWS, type ListTasksInput} from '../../../domain/tasks/operations';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeStep} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {openTab} from '../../navigation/navigationRef';
import type {ScreenProps} from '../../navigation/types';
import {useInbox} from '../../store/InboxProvider';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {NewTaskSheet} from './NewTaskSheet';
import {TaskCardList} from './TaskCardList';
import {useTaskList} from './useTaskList';

export function TaskListScreen({navigation, route}: ScreenProps<'TaskList'>): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const {openTasks, todoTasks} = useInbox();
  const canCreate = useAccess().canCall('tasks.create');
  const newTaskSheet = useDisclosure();
  const [{view, order}, setListing] = useState<Pick<ListTasksInput, 'view' | 'order'>>({
    view: 'todo',
    order: 'oldestFirst',
  });
  const type = route.params?.type as StepType | undefined;
  const tasks = useTaskList({view, order, type});
  const exportItem = useExportMenuItem('tasks.list', {view, order, type});

  const types = uniq(compact([...openTasks, ...(tasks.data ?? []), {type}].map(task => task.type)));
  const countShown = (inboxTasks: typeof openTasks): number =>
    inboxTasks.filter(task => !type || task.type === type).length;
  const counts = {
    todo: countShown(todoTasks),
    later: countShown(openTasks) - countShown(todoTasks),
    // waitingCount covers every type.
    waiting: type ? undefined : tasks.firstPage?.waitingCount,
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
      <TaskCardList
        tasks={tasks}
        view={view}
        header={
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
        }
        empty={{
          icon: 'checkbox-marked-circle-outline',
          message: t(`tasks.empty.${view}`),
          action: canCreate
            ? {label: t('tasks.create'), onPress: newTaskSheet.open}
            : {label: t('core.backToHome'), onPress: () => openTab(role, 'home')},
        }}
      />
      {newTaskSheet.isOpen && <NewTaskSheet onClose={newTaskSheet.close} />}
    </Screen>
  );
}
