import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {range} from 'es-toolkit';
import {createReminderScheduler} from '../../native/reminderScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const HOUR_MS = 3_600_000;
const SOURCE = {collection: 'orders', id: 'order'} as const;

function createReminder(hoursAhead: number) {
  return {
    id: `in-${hoursAhead}`,
    title: 'Collect',
    body: 'SO-0001',
    fireAt: Date.now() + hoursAhead * HOUR_MS,
    source: SOURCE,
  };
}

const getScheduledIds = () =>
  jest
    .mocked(notifee.createTriggerNotification)
    .mock.calls.map(([notification]) => notification.id);

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.getTriggerNotificationIds).mockResolvedValue([]);
});

test('a reminder is scheduled for its time', async () => {
  const reminder = createReminder(5);
  await createReminderScheduler().replaceReminders([reminder], 'Reminders');
  expect(jest.mocked(notifee.createTriggerNotification).mock.calls).toMatchObject([
    [{data: SOURCE}, {timestamp: reminder.fireAt}],
  ]);
});

test('only the earliest 60 are scheduled', async () => {
  await createReminderScheduler().replaceReminders(
    range(100, 0, -1).map(createReminder),
    'Reminders',
  );
  expect(getScheduledIds()).toEqual(range(1, 61).map(hours => `in-${hours}`));
});

test('a reminder that is no longer due is withdrawn', async () => {
  jest.mocked(notifee.getTriggerNotificationIds).mockResolvedValue(['in-1', 'paid']);
  await createReminderScheduler().replaceReminders([createReminder(1)], 'Reminders');
  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith(['paid']);
});

test('nothing is scheduled when notifications are denied', async () => {
  (notifee.requestPermission as jest.Mock).mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  await createReminderScheduler().replaceReminders([createReminder(1)], 'Reminders');
  expect(getScheduledIds()).toEqual([]);
});

test('the permission is not requested without a reminder', async () => {
  await createReminderScheduler().replaceReminders([], 'Reminders');
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('a tap that launched the app is delivered once, when a listener subscribes', async () => {
  const notification = {id: 'in-1', data: SOURCE};
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({notification, pressAction: {id: 'default'}});
  const scheduler = createReminderScheduler();
  await jest
    .mocked(notifee.onBackgroundEvent)
    .mock.calls[0][0]({type: EventType.PRESS, detail: {notification}});
  const onTap = jest.fn();
  scheduler.subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([[SOURCE]]);
});
