import type {ReactNode} from 'react';
import type {Reminder} from '../../../domain/tasks/records';
import {useApiQuery} from '../../api/useApiQuery';
import {useInboxWrites} from '../../api/useInboxWrites';
import {getDuePill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {describeStep} from '../../locales/describe';
import {formatReference} from '../../locales/format';
import {translateUnchecked} from '../../locales/i18n';
import {openRecord, useAppNavigation} from '../../navigation/useAppNavigation';
import {formatSummaryFigure} from './taskText';

/** `reminders` must be the start of the inbox's list. Key the component by their ids, so that their figures reload. */
export function ReminderRows({reminders}: {reminders: Reminder[]}): ReactNode {
  const navigation = useAppNavigation();
  const {markReminderRead} = useInboxWrites();
  const summaries = useApiQuery('tasks.summarizeReminders', {count: reminders.length});

  function openReminder({id, source, isRead, fireAt}: Reminder): void {
    openRecord(navigation, source);
    if (!isRead && fireAt <= Date.now()) {
      // A reminder that cannot be marked stays unread, which loses nothing.
      markReminderRead(id).catch(() => {});
    }
  }

  return reminders.map(reminder => {
    const summary = summaries.data?.find(({id}) => id === reminder.id)?.summary;
    const [firstFact] = summary?.facts ?? [];
    return (
      <ListRow
        key={reminder.id}
        title={summary?.title ?? describeStep(reminder.type, 'title')}
        amount={formatSummaryFigure(summary)}
        facts={[
          describeStep(reminder.type, 'label'),
          reminder.reference && formatReference(reminder.reference),
          firstFact && translateUnchecked(firstFact.key, firstFact.values),
        ]}
        pill={getDuePill(reminder.dueDate)}
        onPress={() => openReminder(reminder)}
      />
    );
  });
}
