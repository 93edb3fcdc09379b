import type {ScreenTable} from '../../navigation/screenTable';

export type StorefrontScreenParams = {
  StorefrontSettings: undefined;
};

export const storefrontScreens: ScreenTable<StorefrontScreenParams> = {};
