import type {ScreenTable} from '../../navigation/screenTable';
import {UnsentWorkScreen} from './UnsentWorkScreen';

export type OutboxScreenParams = {
  UnsentWork: undefined;
};

export const outboxScreens: ScreenTable<OutboxScreenParams> = {UnsentWork: UnsentWorkScreen};
