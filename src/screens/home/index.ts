import type {ScreenTable} from '../../navigation/screenTable';
import {HomeScreen} from './HomeScreen';
import {SearchScreen} from './SearchScreen';

export type HomeScreenParams = {
  Home: undefined;
  Search: undefined;
};

export const homeScreens: ScreenTable<HomeScreenParams> = {Home: HomeScreen, Search: SearchScreen};
