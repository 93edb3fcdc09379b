import type {analysisOperations} from '../../domain/analysis/operations';
import type {ServerModule} from '../core/serverModule';

export const analysisServer: ServerModule<typeof analysisOperations> = {handlers: {}};
