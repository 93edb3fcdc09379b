import {batchOperations} from './batchOperations';
import {planOperations} from './planOperations';
import {workOrderOperations} from './workOrderOperations';

export const productionOperations = {...planOperations, ...workOrderOperations, ...batchOperations};
