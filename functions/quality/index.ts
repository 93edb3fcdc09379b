import type {qualityOperations} from '../../domain/quality/operations';
import type {ServerModule} from '../core/serverModule';

export const qualityServer: ServerModule<typeof qualityOperations> = {handlers: {}};
