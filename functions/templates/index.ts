import type {templatesOperations} from '../../domain/templates/operations';
import type {ServerModule} from '../core/serverModule';
import {listEmailOptions} from './queries';

export const templatesServer: ServerModule<typeof templatesOperations> = {
  handlers: {'templates.listEmailOptions': listEmailOptions},
};
