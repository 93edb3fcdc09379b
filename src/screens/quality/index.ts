import type {ScreenTable} from '../../navigation/screenTable';

export type QualityScreenParams = {
  LotTrace: {productId: string; lotId: string};
};

export const qualityScreens: ScreenTable<QualityScreenParams> = {};
