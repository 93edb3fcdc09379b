import {AppError} from '../../domain/core/errors';
import {JsonStorage} from '../../src/cache/JsonStorage';
import {Outbox} from '../../src/cache/Outbox';
import type {QueuedCommand, QueuedPhoto} from '../../src/cache/outboxEntries';
import {expectRefusal} from '../support/expectRefusal';
import {createMemoryStorage} from '../support/memoryStorage';
import {SAMPLE_PHOTO} from '../support/samplePhoto';

const PHOTO: QueuedPhoto = {
  file: SAMPLE_PHOTO,
  target: {collection: 'shippingPlans', id: 'plan'},
  tag: '',
};

const call = jest.fn();
const put = jest.fn();
let storage: JsonStorage;
let outbox: Outbox;

function openOutbox() {
  return new Outbox({storage, api: {call}, mediaStore: {put, get: jest.fn(), remove: jest.fn()}});
}

function createSave(id: string, version: number, label = ''): QueuedCommand {
  return {name: 'quotes.save', input: {id, version}, label, editorScreen: null};
}

async function queueOffline(...commands: QueuedCommand[]) {
  call.mockRejectedValue(new AppError('core.offline'));
  for (const command of commands) {
    await outbox.submitCommand(command);
  }
  call.mockReset();
}

const getEntries = () => outbox.state.getState().entries;
const getSentInputs = () => call.mock.calls.map(([, input]) => input);

beforeEach(() => {
  jest.resetAllMocks();
  storage = new JsonStorage(createMemoryStorage(), 'outbox/user');
  outbox = openOutbox();
});

test('an accepted command returns its result and leaves the queue', async () => {
  call.mockResolvedValue({id: 'a'});
  expect(await outbox.submitCommand(createSave('a', 0))).toEqual({
    status: 'done',
    result: {id: 'a'},
  });
  expect(await storage.readAll()).toEqual([]);
});

test('queued commands survive a restart and are sent in order', async () => {
  await queueOffline(createSave('c', 0), createSave('a', 0), createSave('b', 0));
  await openOutbox().flush();
  expect(getSentInputs().map(input => input.id)).toEqual(['c', 'a', 'b']);
});

test('a retry reuses the request id', async () => {
  call.mockRejectedValueOnce(new AppError('core.offline'));
  await outbox.submitCommand(createSave('a', 0));
  await outbox.flush();
  expect(call.mock.calls[1][2]).toBe(call.mock.calls[0][2]);
});

test('concurrent flushes send an entry once', async () => {
  await queueOffline(createSave('a', 0));
  await Promise.all([outbox.flush(), outbox.flush()]);
  expect(call).toHaveBeenCalledTimes(1);
});

test('a second offline save of a record follows the version of the first', async () => {
  await queueOffline(createSave('a', 3), createSave('a', 3));
  await outbox.flush();
  expect(getSentInputs().map(input => input.version)).toEqual([3, 4]);
});

test('a conflict stops later saves of the record and keeps the latest', async () => {
  await queueOffline(createSave('a', 3, 'first'), createSave('a', 3, 'latest'));
  call.mockRejectedValue(new AppError('core.conflict'));
  await outbox.flush();
  expect(call).toHaveBeenCalledTimes(1);
  expect(getEntries()).toMatchObject([
    {label: 'latest', input: {version: 3}, refusal: {code: 'core.conflict'}},
  ]);
});

test('a refused entry does not block the next one', async () => {
  await queueOffline(createSave('a', 0), createSave('b', 0));
  call.mockRejectedValueOnce(new AppError('core.forbidden'));
  await outbox.flush();
  expect(getEntries()).toMatchObject([{input: {id: 'a'}, refusal: {code: 'core.forbidden'}}]);
});

test('saving a fixed record replaces its refused entry', async () => {
  await queueOffline(createSave('a', 3));
  call.mockRejectedValueOnce(new AppError('core.conflict'));
  await outbox.flush();
  await outbox.submitCommand(createSave('a', 4));
  expect(getEntries()).toEqual([]);
});

test('an immediate refusal goes to the open form instead of the queue', async () => {
  call.mockRejectedValue(new AppError('core.conflict'));
  await expectRefusal(outbox.submitCommand(createSave('a', 1)), 'core.conflict');
  expect(getEntries()).toEqual([]);
});

test('a photo whose put fails joins its record after a restart', async () => {
  put.mockRejectedValueOnce(new Error('disk full')).mockResolvedValue('key');
  await outbox.addPhoto(PHOTO);
  await outbox.flush();
  await openOutbox().flush();
  expect(getSentInputs()).toEqual([{collection: 'shippingPlans', id: 'plan', key: 'key', tag: ''}]);
});

test('a stored photo is not uploaded again when only its attachment failed', async () => {
  put.mockResolvedValue('key');
  call.mockRejectedValueOnce(new AppError('core.offline'));
  await outbox.addPhoto(PHOTO);
  await outbox.flush();
  await outbox.flush();
  expect(put).toHaveBeenCalledTimes(1);
});
