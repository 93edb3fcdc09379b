import {getEmulatorEnvironment} from '../../dev/server/environment';

afterAll(() => getEmulatorEnvironment().firestore.terminate());
