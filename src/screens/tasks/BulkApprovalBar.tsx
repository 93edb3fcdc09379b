import {useMutation, useQueryClient} from '@tanstack/react-query';
import {uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useApi, type ApiClient} from '../../api/ApiClient';
import {ListRow} from '../../components/blocks/ListRow';
import {ActionBar} from '../../components/frame/ActionBar';
import {Sheet} from '../../components/overlays/Sheet';
import {describeError, describeStep} from '../../locales/describe';
import {formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useOfflineReason} from '../../store/connectivity';
import {approveTask, getTaskDecision} from './taskDecisions';
import {formatSummaryFigure, getTaskTitle, type VisibleTask} from './taskText';

interface ApprovalResult {
  task: VisibleTask;
  error?: unknown;
}

/** Approves in list order, so that the earlier of two competing approvals wins. */
async function approveTasks(api: ApiClient, tasks: VisibleTask[]): Promise<ApprovalResult[]> {
  const results: ApprovalResult[] = [];
  for (const task of tasks) {
    const decision = getTaskDecision(task);
    if (decision) {
      results.push(
        await approveTask(api, decision).then(
          () => ({task}),
          (error: unknown) => ({task, error}),
        ),
      );
    }
  }
  return results;
}

function ResultsSheet({
  results,
  onClose,
}: {
  results: ApprovalResult[];
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const approvedCount = results.filter(result => !result.error).length;
  return (
    <Sheet
      title={t('tasks.bulkResult', {approvedCount, total: results.length})}
      onClose={onClose}
      footer={
        <ActionBar actions={[{label: t('core.done'), variant: 'primary', onPress: onClose}]} />
      }>
      {results.map(({task, error}) => (
        <ListRow
          key={task.id}
          title={getTaskTitle(task)}
          amount={formatSummaryFigure(task.record?.summary)}
          facts={[
            task.reference && formatReference(task.reference),
            error !== undefined && describeError(error),
          ]}
          pill={
            error
              ? {label: t('core.refused'), tone: 'danger'}
              : {label: t('tasks.views.done'), tone: 'success'}
          }
        />
      ))}
    </Sheet>
  );
}

export function BulkApprovalBar({
  tasks,
  onClear,
}: {
  tasks: VisibleTask[];
  onClear: () => void;
}): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const queryClient = useQueryClient();
  const disabledReason = useOfflineReason();
  const approval = useMutation({
    mutationFn: () => approveTasks(api, tasks),
    onSettled: () => queryClient.invalidateQueries().then(onClear),
  });

  const verbs = uniq(tasks.map(task => describeStep(task.type, 'approve')));
  const verb = verbs.length === 1 ? verbs[0] : t('tasks.complete');
  if (approval.data) {
    return <ResultsSheet results={approval.data} onClose={approval.reset} />;
  }
  return (
    tasks.length > 0 && (
      <ActionBar
        actions={[
          {label: t('core.clear'), variant: 'secondary', onPress: onClear},
          {
            label: t('tasks.approveSelected', {verb, count: tasks.length}),
            onPress: approval.mutate,
            isLoading: approval.isPending,
            disabledReason,
          },
        ]}
      />
    )
  );
}
