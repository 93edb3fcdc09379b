import {getEmulatorEnvironment} from '../../dev/server/environment';
import {retryClosedTransactions} from '../../dev/server/retryClosedTransactions';

beforeAll(() => retryClosedTransactions(getEmulatorEnvironment().firestore));

afterAll(() => getEmulatorEnvironment().firestore.terminate());
