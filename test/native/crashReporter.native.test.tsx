import * as Sentry from '@sentry/react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createCrashReporter} from '../../native/crashReporter';
import {CrashBoundary} from '../../src/components/states/CrashBoundary';
import {ServicesContext} from '../../src/services/ServicesContext';
import type {AppServices} from '../../src/services/types';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
  captureMessage: jest.fn(),
}));

const SECRET = 'Sahel Auto 12,600.00';
const crashReporter = createCrashReporter('https://key@sentry.example.test/1');
const [options] = jest.mocked(Sentry.init).mock.calls[0];
const event = options.beforeSend!(
  {
    type: undefined,
    user: {id: 'user-1', email: SECRET},
    breadcrumbs: [{message: SECRET}],
    extra: {input: SECRET},
    contexts: {os: {name: 'iOS'}, AppError: {values: SECRET}},
    exception: {
      values: [
        {
          type: 'TypeError',
          value: `Cannot parse ${SECRET}`,
          stacktrace: {frames: [{function: 'formatMoney'}]},
        },
      ],
    },
  },
  {},
);

test('an event loses everything that can quote business data', () => {
  expect(JSON.stringify(event)).not.toContain(SECRET);
});

test('an event keeps the user id and the stack', () => {
  expect(event).toMatchObject({
    user: {id: 'user-1'},
    exception: {values: [{stacktrace: {frames: [{function: 'formatMoney'}]}}]},
  });
});

test('a failed call is reported by operation name and error code', () => {
  crashReporter.reportFailedCall('orders.get', 'core.internal');
  expect(Sentry.captureMessage).toHaveBeenCalledWith(
    'orders.get failed with core.internal',
    expect.objectContaining({level: 'error'}),
  );
});

test('a crashed screen is reported and offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn<React.ReactNode, []>(() => {
    throw new Error('render failed');
  });
  render(
    <ServicesContext value={{crashReporter} as AppServices}>
      <CrashBoundary>
        <Child />
      </CrashBoundary>
    </ServicesContext>,
  );
  expect(Sentry.captureException).toHaveBeenCalledWith(new Error('render failed'));

  Child.mockImplementation(() => <Text>Home</Text>);
  fireEvent.press(screen.getByRole('button', {name: 'Back to Home'}));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
