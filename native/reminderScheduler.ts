import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Mutex, sortBy} from 'es-toolkit';
import type {RecordLink} from '../domain/registry/records';
import {colors} from '../src/constants/theme';
import type {ReminderScheduler, ScheduledReminder} from '../src/services/types';

/** iOS keeps at most 64 pending notifications. Later ones are scheduled when the app next runs. */
const MAX_PENDING_NOTIFICATIONS = 60;

async function scheduleNotifications(
  reminders: ScheduledReminder[],
  channelName: string,
): Promise<void> {
  const earliest = sortBy(reminders, ['fireAt']).slice(0, MAX_PENDING_NOTIFICATIONS);
  const obsoleteIds = (await notifee.getTriggerNotificationIds()).filter(
    id => !earliest.some(reminder => reminder.id === id),
  );
  if (obsoleteIds.length > 0) {
    await notifee.cancelTriggerNotifications(obsoleteIds);
  }
  if (
    earliest.length === 0 ||
    (await notifee.requestPermission()).authorizationStatus === AuthorizationStatus.DENIED
  ) {
    return;
  }
  const channelId = await notifee.createChannel({id: 'reminders', name: channelName});
  // Notifee rejects a time in the past, and the permission prompt can stay open for a while.
  for (const {id, title, body, fireAt, source} of earliest.filter(
    reminder => reminder.fireAt > Date.now(),
  )) {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data: {...source},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          color: colors.navy,
          pressAction: {id: 'default'},
        },
      },
      // An inexact alarm fires during Doze and needs no exact-alarm permission.
      {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAt,
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    );
  }
}

/** Call it at startup: notifee needs its background handler before the app renders. */
export function createReminderScheduler(): ReminderScheduler {
  const schedulingLock = new Mutex();
  let tapListener: ((source: RecordLink) => void) | undefined;
  let undeliveredSource: RecordLink | undefined;
  let lastTappedId: string | undefined;

  function handleTap({id, data}: Notification): void {
    lastTappedId = id;
    undeliveredSource = data as RecordLink | undefined;
    deliverTap();
  }

  function deliverTap(): void {
    if (tapListener && undeliveredSource) {
      tapListener(undeliveredSource);
      undeliveredSource = undefined;
    }
  }

  function handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async event => handleEvent(event));
  // The tap that launched the app can arrive both here and as an event.
  void notifee
    .getInitialNotification()
    .then(
      initial =>
        initial && initial.notification.id !== lastTappedId && handleTap(initial.notification),
    );

  return {
    async replaceReminders(reminders, channelName) {
      await schedulingLock.acquire();
      await scheduleNotifications(reminders, channelName).finally(() => schedulingLock.release());
    },
    subscribeToTaps(onTap) {
      tapListener = onTap;
      deliverTap();
      return () => {
        tapListener = undefined;
      };
    },
  };
}
