import {AppError} from '../../domain/core/errors';
import {ApiClient} from '../../src/api/ApiClient';
import {callOperation} from '../../src/api/callOperation';
import type {AppServices} from '../../src/services/types';
import {useConnectivityStore} from '../../src/store/connectivity';
import {expectRefusal} from '../support/expectRefusal';

jest.mock('../../src/api/callOperation', () => ({callOperation: jest.fn()}));
jest.useFakeTimers();

const reportFailedCall = jest.fn();
const isOnline = () => useConnectivityStore.getState().isOnline;
let api: ApiClient;

/** An operation without a delay never answers. */
function setReplyDelays(delaysMs: Record<string, number>) {
  (callOperation as jest.Mock).mockImplementation(
    (_functions, name) =>
      new Promise(resolve => name in delaysMs && setTimeout(resolve, delaysMs[name], 'reply')),
  );
}

beforeEach(() => {
  jest.clearAllTimers();
  useConnectivityStore.setState({isOnline: true});
  api = new ApiClient({firebase: {}, crashReporter: {reportFailedCall}} as unknown as AppServices);
});

test('a hanging connection counts as offline after 9 seconds', async () => {
  setReplyDelays({});
  const refusal = expectRefusal(api.call('orders.list', {}), 'core.offline');
  await jest.advanceTimersByTimeAsync(9000);
  await refusal;
  expect(isOnline()).toBe(false);
});

test('a slow operation completes while pings are answered', async () => {
  setReplyDelays({'orders.list': 30_000, 'account.ping': 100});
  const reply = api.call('orders.list', {});
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await reply).toBe('reply');
});

test('an unanswered ping is ignored when another call was answered meanwhile', async () => {
  setReplyDelays({'orders.list': 5000});
  void api.call('orders.list', {});
  await jest.advanceTimersByTimeAsync(10_000);
  expect(isOnline()).toBe(true);
});

test('an answered ping ends the offline state', async () => {
  jest.mocked(callOperation).mockRejectedValue(new AppError('core.offline'));
  await api.checkConnection();
  setReplyDelays({'account.ping': 100});
  await jest.advanceTimersByTimeAsync(3100);
  expect(isOnline()).toBe(true);
});

test('a refusal is reported without its values', async () => {
  jest.mocked(callOperation).mockRejectedValue(new AppError('core.notFound', {sku: 'BP-1210'}));
  await expectRefusal(api.call('orders.list', {}), 'core.notFound');
  expect(reportFailedCall).toHaveBeenLastCalledWith('orders.list', 'core.notFound');
});
