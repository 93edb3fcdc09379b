import type {ScreenTable} from '../../navigation/screenTable';
import {HomeScreen} from './HomeScreen';

export type HomeScreenParams = {
  Home: undefined;
};

export const homeScreens: ScreenTable<HomeScreenParams> = {Home: HomeScreen};
