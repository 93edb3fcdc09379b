import type {templatesOperations} from '../../domain/templates/operations';
import type {ServerModule} from '../core/serverModule';

export const templatesServer: ServerModule<typeof templatesOperations> = {handlers: {}};
