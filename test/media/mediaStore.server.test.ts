import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {TEST_PASSWORD} from '../../dev/company/staff';
import {connectClients} from '../../dev/emulators/connectClients';
import {getPorts} from '../../dev/emulators/ports';
import {documentsMediaStore} from '../../dev/phone/documentsMediaStore';
import {createFirestoreMediaStore} from '../../native/firestoreMediaStore';
import {files} from '../support/blobUtilStandIn';
import {expectRefusal} from '../support/expectRefusal';
import {SAMPLE_PHOTO} from '../support/samplePhoto';

jest.mock('react-native-blob-util', () => jest.requireActual('../support/blobUtilStandIn'));

const {auth, functions} = connectClients(getPorts(), inMemoryPersistence);

function readBase64(uri: string) {
  return uri.startsWith('data:') ? uri.split(',')[1] : files.get(uri.replace('file://', ''));
}

beforeAll(async () => {
  const company = await SimulatedCompany.create();
  await signInWithEmailAndPassword(auth, (await company.getIdentity('admin')).email, TEST_PASSWORD);
});

afterAll(() => deleteApp(auth.app));

describe.each([
  ['Firestore', createFirestoreMediaStore(functions)],
  ['documents directory', documentsMediaStore],
])('the %s MediaStore', (_name, mediaStore) => {
  test('returns the stored bytes', async () => {
    const key = await mediaStore.put(SAMPLE_PHOTO);
    expect(readBase64(await mediaStore.get(key))).toBe(SAMPLE_PHOTO.base64);
  });

  test('gives each file its own key', async () => {
    expect(await mediaStore.put(SAMPLE_PHOTO)).not.toBe(await mediaStore.put(SAMPLE_PHOTO));
  });

  test('rejects a removed key', async () => {
    const key = await mediaStore.put(SAMPLE_PHOTO);
    await mediaStore.remove(key);
    await expectRefusal(mediaStore.get(key), 'core.notFound');
  });
});
