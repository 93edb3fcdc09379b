import type {activityOperations} from '../../domain/activity/operations';
import type {ServerModule} from '../core/serverModule';
import {listHistory} from './history';
import {reassignRecord} from './reassignRecord';

export const activityServer: ServerModule<typeof activityOperations> = {
  handlers: {'activity.listHistory': listHistory, 'activity.reassign': reassignRecord},
};
