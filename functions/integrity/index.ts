import type {integrityOperations} from '../../domain/integrity/operations';
import type {ServerModule} from '../core/serverModule';
import {checkPage} from './checkPage';

export const integrityServer: ServerModule<typeof integrityOperations> = {
  handlers: {'integrity.checkPage': checkPage},
};
