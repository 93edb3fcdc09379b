import type {ScreenTable} from '../../navigation/screenTable';
import {DataCheckScreen} from './DataCheckScreen';

export type IntegrityScreenParams = {
  DataCheck: undefined;
};

export const integrityScreens: ScreenTable<IntegrityScreenParams> = {DataCheck: DataCheckScreen};
