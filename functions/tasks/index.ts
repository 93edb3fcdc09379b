import type {tasksOperations} from '../../domain/tasks/operations';
import type {ServerModule} from '../core/serverModule';

export const tasksServer: ServerModule<typeof tasksOperations> = {handlers: {}};
