import {getEmulatorEnvironment} from '../../dev/server/environment';
import {retryClosedTransactions} from '../../dev/server/retryClosedTransactions';
import {rejectUnindexedQueries} from './rejectUnindexedQueries';

rejectUnindexedQueries();

beforeAll(() => retryClosedTransactions(getEmulatorEnvironment().firestore));

afterAll(() => getEmulatorEnvironment().firestore.terminate());
