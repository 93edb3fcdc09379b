import {getEmulatorEnvironment} from '../../dev/server/environment';
import {rejectUnindexedQueries} from './rejectUnindexedQueries';

rejectUnindexedQueries();

afterAll(() => getEmulatorEnvironment().firestore.terminate());
