import type {ReactNode} from 'react';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useInbox} from '../../store/InboxProvider';
import {ReminderRows} from './ReminderRows';

const MAX_SHOWN_REMINDERS = 3;

/** Home's section of reminders whose time has come. It does not depend on the notification permission. */
export function DueReminders(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {dueReminders} = useInbox();
  if (dueReminders.length === 0) {
    return null;
  }
  const shownReminders = dueReminders.slice(0, MAX_SHOWN_REMINDERS);
  return (
    <>
      <SectionHeading
        icon="alarm"
        title={t('tasks.dueReminders')}
        count={dueReminders.length}
        action={
          dueReminders.length > MAX_SHOWN_REMINDERS && {
            label: t('tasks.allReminders'),
            onPress: () => navigation.push('Reminders'),
          }
        }
      />
      <ReminderRows key={shownReminders.map(({id}) => id).join()} reminders={shownReminders} />
    </>
  );
}
