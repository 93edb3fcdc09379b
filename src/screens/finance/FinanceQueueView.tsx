import {useState, type ReactNode} from 'react';
import type {StepType} from '../../../domain/core/records';
import {FINANCE_ACTIONS} from '../../../domain/finance/records';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {describeStep} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {CollectionsFrame} from '../collections/CollectionsFrame';
import {TaskCardList} from '../tasks/TaskCardList';
import {useTaskList} from '../tasks/useTaskList';

const QUEUE_STEP_TYPES: StepType[] = ['collections.confirm', 'finance.pay', 'finance.receive'];

interface FinanceQueueViewProps {
  header: ReactNode;
  onShowCollections: () => void;
}

/** Submitted payments, payables and receivables, oldest first, each decided on its card. */
export function FinanceQueueView({header, onShowCollections}: FinanceQueueViewProps): ReactNode {
  const t = useTranslate();
  const [type, setType] = useState<StepType>();
  const tasks = useTaskList({view: 'todo', order: 'oldestFirst', actions: FINANCE_ACTIONS, type});
  const typeOptions = [
    {value: undefined, label: t('tasks.allTypes')},
    ...QUEUE_STEP_TYPES.map(value => ({value, label: describeStep(value, 'label')})),
  ];
  return (
    <CollectionsFrame
      background="page"
      filter={
        <SelectFilter
          title={t('tasks.type')}
          options={typeOptions}
          value={type}
          onChange={setType}
        />
      }>
      <TaskCardList
        tasks={tasks}
        view="todo"
        header={header}
        empty={{
          icon: 'cash-check',
          message: t('finance.emptyQueue'),
          action: {label: t('finance.showCollections'), onPress: onShowCollections},
        }}
      />
    </CollectionsFrame>
  );
}
