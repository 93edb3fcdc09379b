import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {toDataUri} from '../../domain/media/records';
import {JsonStorage} from '../../src/cache/JsonStorage';
import {Outbox, type OutboxDependencies} from '../../src/cache/Outbox';

/** Opens the queue of the salesperson's phone. By default it sends to `company`. */
export async function openOutbox(
  company: SimulatedCompany,
  phoneStorage: AsyncStorage,
  call: OutboxDependencies['api']['call'] = (name, input, requestId) =>
    company.call('salesperson', name, input, requestId),
) {
  return new Outbox({
    storage: new JsonStorage(phoneStorage, `outbox/${await company.getUserId('salesperson')}`),
    api: {call},
    mediaStore: {
      put: async file => (await call('media.put', file)).key,
      get: async key => toDataUri(await call('media.get', {key})),
      remove: async key => void (await call('media.remove', {key})),
    },
  });
}
