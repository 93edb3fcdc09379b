import {createNavigationContainerRef, type NavigatorScreenParams} from '@react-navigation/native';
import type {Permissions} from '../../domain/access/permissions';
import {MODULE_DESTINATIONS} from './destinations';
import {getTabNames, type TabName} from './tabs';
import type {RootScreenName, ScreenParams} from './types';

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export const navigationRef = createNavigationContainerRef<TabParams>();

export function getFirstScreen(tab: TabName): RootScreenName {
  return tab === 'home' ? 'Home' : MODULE_DESTINATIONS[tab].screen;
}

/** Shows the first screen of `tab`. A module without a tab of its own opens above Home. */
export function openTab(permissions: Permissions, tab: TabName): void {
  const firstRoute = {name: getFirstScreen(tab)};
  if (getTabNames(permissions).includes(tab)) {
    navigationRef.navigate(tab, {state: {routes: [firstRoute]}});
  } else {
    navigationRef.navigate('home', {state: {routes: [{name: 'Home'}, firstRoute]}});
  }
}
