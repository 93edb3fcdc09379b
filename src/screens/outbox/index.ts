import type {ScreenTable} from '../../navigation/screenTable';

export type OutboxScreenParams = {
  UnsentWork: undefined;
};

export const outboxScreens: ScreenTable<OutboxScreenParams> = {};
