import type {ScreenTable} from '../../navigation/screenTable';

export type IntegrityScreenParams = {
  DataCheck: undefined;
};

export const integrityScreens: ScreenTable<IntegrityScreenParams> = {};
