import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ListTasksInput} from '../../../domain/tasks/operations';
import {Button} from '../../components/base/Button';
import {getDuePill} from '../../components/base/commonPills';
import {layout} from '../../components/base/layout';
import {Pill} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/base/Touchable';
import {Card} from '../../components/blocks/containers';
import {Facts} from '../../components/blocks/Facts';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import {PhotoViewer} from '../../components/photos/PhotoViewer';
import {sizes, spacing} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeAssignee, describeStep} from '../../locales/describe';
import {formatDateTime, formatDayOf, formatReference} from '../../locales/format';
import {translateUnchecked, useTranslate} from '../../locales/i18n';
import {openRecord, useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {CompleteButton, DecisionButtons, OpenButton, WithdrawButton} from './TaskActions';
import {getTaskDecision} from './taskDecisions';
import {formatSummaryFigure, getTaskTitle, type VisibleTask} from './taskText';

interface TaskCardProps {
  task: VisibleTask;
  view: ListTasksInput['view'];
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
}

/** What to know before acting: the proof, a warning, who has the task, or the instruction. */
function TaskPrompt({task, view}: Pick<TaskCardProps, 'task' | 'view'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const viewer = useDisclosure();
  const {warning, photoKeys = []} = task.record?.summary ?? {};
  if (view === 'waiting') {
    return (
      <Text variant="meta">
        {t('tasks.waitingFor', {name: describeAssignee(company, task.assignee)})}
      </Text>
    );
  }
  if (photoKeys.length > 0) {
    return (
      <>
        <Button
          variant="link"
          icon="image-outline"
          label={t('tasks.viewProof')}
          onPress={viewer.open}
          style={styles.proofLink}
        />
        {viewer.isOpen && (
          <PhotoViewer title={getTaskTitle(task)} contents={photoKeys} onClose={viewer.close} />
        )}
      </>
    );
  }
  if (warning) {
    return (
      <Text variant="meta" color="red">
        {translateUnchecked(warning.key, warning.values)}
      </Text>
    );
  }
  if (task.source) {
    return <Text variant="meta">{describeStep(task.type, 'title')}</Text>;
  }
  return (
    task.requesterId && (
      <Text variant="meta">
        {t('tasks.from', {name: describeAssignee(company, task.requesterId)})}
      </Text>
    )
  );
}

export function TaskCard({task, view, isSelected, onSelect}: TaskCardProps): ReactNode {
  const navigation = useAppNavigation();
  const {source, record, reference} = task;
  const title = getTaskTitle(task);
  const isMine = view === 'todo' || view === 'later';
  const decision = isMine ? getTaskDecision(task) : undefined;
  const openSource = source && record ? (): void => openRecord(navigation, source) : undefined;
  const summaryFacts = (record?.summary.facts ?? []).map(fact =>
    translateUnchecked(fact.key, fact.values),
  );

  return (
    <Card>
      <Touchable onPress={openSource} style={styles.body}>
        <View style={[layout.row, decision && styles.besideCheckbox]}>
          <View style={[layout.row, styles.pills]}>
            <Pill tone="solid" label={describeStep(task.type, 'label')} />
            {task.dueDate && view !== 'done' ? <Pill {...getDuePill(task.dueDate)} /> : null}
          </View>
          <Text variant="amount">{formatSummaryFigure(record?.summary)}</Text>
        </View>
        <Text variant="title">{title}</Text>
        <Facts
          facts={[
            source && reference && formatReference(reference),
            task.completedAt ? formatDateTime(task.completedAt) : formatDayOf(task.createdAt),
            ...summaryFacts,
          ]}
        />
      </Touchable>
      {decision && (
        <View style={styles.checkbox}>
          <SelectionCheckbox
            name={`${title} ${reference}`}
            value={isSelected}
            onChange={onSelect}
          />
        </View>
      )}
      {view !== 'done' && (
        <View style={[layout.row, styles.footer]}>
          <View style={styles.prompt}>
            <TaskPrompt task={task} view={view} />
          </View>
          <View style={layout.row}>
            {decision && <DecisionButtons task={task} decision={decision} />}
            {isMine && !decision && openSource && <OpenButton onPress={openSource} />}
            {!source &&
              (isMine ? <CompleteButton task={task} /> : <WithdrawButton taskId={task.id} />)}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.xs},
  pills: {flex: 1, flexWrap: 'wrap', rowGap: spacing.xs},
  besideCheckbox: {paddingLeft: sizes.barIcon + spacing.sm},
  checkbox: {position: 'absolute', top: 0, left: spacing.md - 3},
  footer: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  prompt: {flexGrow: 1, flexShrink: 1, flexBasis: 100, alignItems: 'flex-start'},
  proofLink: {paddingHorizontal: 0},
});
