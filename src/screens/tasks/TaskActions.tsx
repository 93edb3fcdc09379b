import {useMutation, useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useApi} from '../../api/ApiClient';
import {useCommand} from '../../api/useCommand';
import {useInboxWrites} from '../../api/useInboxWrites';
import {Button} from '../../components/base/Button';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {showError, showToast} from '../../components/overlays/dialogs';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeStep} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useOfflineReason} from '../../store/connectivity';
import {approveTask, type TaskDecision} from './taskDecisions';
import type {VisibleTask} from './taskText';

export function DecisionButtons({
  task,
  decision,
}: {
  task: VisibleTask;
  decision: TaskDecision;
}): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const queryClient = useQueryClient();
  const disabledReason = useOfflineReason();
  const rejection = useDisclosure();
  const approval = useMutation({
    mutationFn: () => approveTask(api, decision),
    onSuccess: () => showToast(t('tasks.decided', {reference: task.reference})),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries(),
  });
  const {rejectOperation, record} = decision;
  return (
    <>
      {rejectOperation && (
        <Button
          variant="danger"
          label={t('core.reject')}
          onPress={rejection.open}
          disabledReason={disabledReason}
          style={styles.button}
        />
      )}
      <Button
        label={describeStep(task.type, 'approve')}
        onPress={approval.mutate}
        isLoading={approval.isPending}
        disabledReason={disabledReason}
        style={styles.button}
      />
      {rejectOperation && rejection.isOpen && (
        <ReasonSheet
          operation={rejectOperation}
          record={record}
          label={t('core.reject')}
          onClose={rejection.close}
        />
      )}
    </>
  );
}

export function CompleteButton({task}: {task: VisibleTask}): ReactNode {
  const t = useTranslate();
  const completion = useMutation({
    mutationFn: useInboxWrites().completeFreeTask,
    onSuccess: () => showToast(t('tasks.decided', {reference: task.reference})),
    onError: showError,
  });
  return (
    <Button
      label={t('tasks.markDone')}
      onPress={() => completion.mutate(task.id)}
      isLoading={completion.isPending}
      disabledReason={useOfflineReason()}
      style={styles.button}
    />
  );
}

export function WithdrawButton({taskId}: {taskId: string}): ReactNode {
  const t = useTranslate();
  const withdrawal = useCommand('tasks.withdraw');
  return (
    <Button
      variant="danger"
      label={t('tasks.withdraw')}
      onPress={() => withdrawal.run({id: taskId})}
      {...withdrawal.buttonProps}
      style={styles.button}
    />
  );
}

export function OpenButton({onPress}: {onPress: () => void}): ReactNode {
  const t = useTranslate();
  return (
    <Button variant="outline" label={t('tasks.open')} onPress={onPress} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 84},
});
