import {readFile} from 'node:fs/promises';
import {setTimeout} from 'node:timers';
import {format} from 'node:util';
import {timeoutManager} from '@tanstack/react-query';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native/pure';
import {delay} from 'es-toolkit';
import {deleteApp} from 'firebase/app';
import App from '../../App';
import {createAppControls} from '../../dev/appControls';
import {getFunctionUrl} from '../../dev/emulators/address';
import {connectClients} from '../../dev/emulators/connectClients';
import {getPorts} from '../../dev/emulators/ports';
import {deviceServices} from '../../native/deviceServices';
import {createFirestoreMediaStore} from '../../native/firestoreMediaStore';
import {authPersistence} from '../../native/storage';
import {runCommand} from '../../scripts/runCommand';
import {ApiClient} from '../../src/api/ApiClient';
import {navigationRef} from '../../src/navigation/navigationRef';
import {SCREENS} from '../../src/navigation/screens';
import type {AppServices} from '../../src/services/types';
import {PHONE_METRICS} from '../support/phoneMetrics';
import {CATALOG_ENTRIES} from './catalog';
import type {ScreenTarget} from './loadScreenTargets';

const TARGETS_PATH = 'build/screenTargets.json';
const DEMO_BUILD_TIMEOUT_MS = 600_000;
const WAIT_OPTIONS = {timeout: 60_000, interval: 50};

const errors: string[] = [];
const apiCalls = jest.spyOn(ApiClient.prototype, 'call');
const firebase = connectClients(getPorts(), authPersistence);
const controls = createAppControls(firebase.auth);
const services: AppServices = {
  ...deviceServices,
  firebase,
  storefrontUrl: getFunctionUrl(getPorts(), 'storefront'),
  mediaStore: createFirestoreMediaStore(firebase.functions),
  crashReporter: {
    setUserId: jest.fn(),
    reportError: error => errors.push(format(error)),
    reportFailedCall: (operationName, errorCode) =>
      errors.push(`${operationName} failed with ${errorCode}`),
  },
};
let targets: Record<string, ScreenTarget>;

// The query cache's garbage collection timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

beforeAll(async () => {
  await runCommand('tsx', ['test/screens/writeScreenTargets.ts', TARGETS_PATH]);
  targets = JSON.parse(await readFile(TARGETS_PATH, 'utf8'));
  jest.spyOn(console, 'error').mockImplementation((...args) => errors.push(format(...args)));
  // Replies and snapshots arrive from the emulators at any time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App services={services} initialMetrics={PHONE_METRICS} />);
}, DEMO_BUILD_TIMEOUT_MS);

afterAll(async () => {
  screen.unmount();
  await deleteApp(firebase.auth.app);
});

async function waitUntilLoaded() {
  do {
    await Promise.allSettled(apiCalls.mock.results.splice(0).map(({value}) => value));
    // A reply can render a component that makes a further call.
    await delay(WAIT_OPTIONS.interval);
  } while (apiCalls.mock.results.length > 0);
  // A list with further pages keeps a spinner at its end.
  await waitFor(
    () =>
      expect(screen.queryAllByLabelText('Loading').length).toBe(
        screen.queryAllByTestId('next-page').length,
      ),
    WAIT_OPTIONS,
  );
}

/** React Native throws on these, but neither its test renderer nor react-native-web does. */
function findTextOutsideText(node = screen.toJSON()): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  const children = Array.isArray(node) ? node : node?.type === 'Text' ? [] : node?.children;
  return (children ?? []).flatMap(child => findTextOutsideText(child));
}

async function expectCleanRender() {
  await waitUntilLoaded();
  expect(errors.splice(0)).toEqual([]);
  expect(findTextOutsideText()).toEqual([]);
}

/** The tabs of the tab bar have a label, and segments have only text. */
function getSegments() {
  return screen.queryAllByRole('tab').filter(tab => !tab.props.accessibilityLabel);
}

test('the catalogue has an example of every registered screen', () => {
  expect(new Set(CATALOG_ENTRIES.map(({screenName}) => screenName))).toEqual(
    new Set(Object.keys(SCREENS)),
  );
});

test.each(['Forgot your password?', 'New company? Create an account'])(
  'the link "%s" opens a screen that renders',
  async label => {
    fireEvent.press(await screen.findByLabelText(label, {}, WAIT_OPTIONS));
    await expectCleanRender();
    fireEvent.press(screen.getByLabelText('Back to sign in'));
  },
);

test.each(CATALOG_ENTRIES)('$id renders', async ({id}) => {
  const {email, screenName, params} = targets[id];
  if (!controls.isReadyFor(email)) {
    await controls.signIn(email);
    await waitFor(() => expect(controls.isReadyFor(email)).toBe(true), WAIT_OPTIONS);
  }
  controls.openScreen(screenName, params);
  await expectCleanRender();
  expect(navigationRef.getCurrentRoute()?.name).toBe(screenName);
  for (let index = 0; index < getSegments().length; index++) {
    fireEvent.press(getSegments()[index]);
    await expectCleanRender();
  }
});
