import {StackActions} from '@react-navigation/native';
import {useEffect} from 'react';
import {describeStep} from '../locales/describe';
import {useTranslate} from '../locales/i18n';
import {RECORD_SCREENS} from '../navigation/destinations';
import {navigationRef} from '../navigation/navigationRef';
import {useServices} from '../services/ServicesContext';
import {useInbox} from '../store/InboxProvider';

/** Mirrors future reminders into local notifications, and opens a tapped one's record once navigation is ready. */
export function useReminderNotifications(isNavigationReady: boolean): void {
  const t = useTranslate();
  const {reminderScheduler, crashReporter} = useServices();
  const {reminders} = useInbox();

  useEffect(() => {
    const notifications = reminders
      .filter(reminder => reminder.fireAt > Date.now())
      .map(({id, type, reference, fireAt, source}) => ({
        id,
        fireAt,
        source,
        title: describeStep(type, 'title'),
        body: `${reference} ${t('core.dueToday')}`.trim(),
      }));
    reminderScheduler
      .replaceReminders(notifications, t('tasks.reminders'))
      .catch(crashReporter.reportError);
  }, [reminders, reminderScheduler, crashReporter, t]);

  useEffect(() => {
    if (!isNavigationReady) {
      return;
    }
    return reminderScheduler.subscribeToTaps(({collection, id}) => {
      const screen = RECORD_SCREENS[collection];
      if (screen) {
        navigationRef.dispatch(StackActions.push(screen, {id}));
      }
    });
  }, [isNavigationReady, reminderScheduler]);
}
