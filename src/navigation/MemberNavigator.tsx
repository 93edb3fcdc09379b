import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer, type RouteProp} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ComponentType, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {enableScreens} from 'react-native-screens';
import {useBackgroundSync} from '../cache/useBackgroundSync';
import {useQuotingPrefetch} from '../cache/useQuotingPrefetch';
import {OverlayHost} from '../components/overlays/OverlayHost';
import {useReminderNotifications} from '../hooks/useReminderNotifications';
import {useCaller} from '../store/MemberContext';
import {useSidebarStore} from '../store/sidebar';
import {getFirstScreen, navigationRef, type TabParams} from './navigationRef';
import {SCREENS} from './screens';
import {Sidebar} from './Sidebar';
import {TabBar} from './TabBar';
import {getTabNames} from './tabs';
import type {ScreenName, ScreenParams} from './types';

enableScreens();

const Tabs = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ScreenParams>();

/** Every tab can reach every screen, because any record can link to any other. */
function TabStack({route}: {route: RouteProp<TabParams>}): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={getFirstScreen(route.name)}
      screenOptions={{headerShown: false}}>
      {Object.entries(SCREENS).map(([name, component]) => (
        <Stack.Screen key={name} name={name as ScreenName} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

function SidebarHost(): ReactNode {
  return useSidebarStore(state => state.isOpen) && <Sidebar />;
}

export function MemberNavigator(): ReactNode {
  const {role} = useCaller();
  const [isReady, setIsReady] = useState(false);
  useBackgroundSync();
  useQuotingPrefetch();
  useReminderNotifications(isReady);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle="light-content" />
      <OverlayHost>
        <Tabs.Navigator
          tabBar={props => <TabBar {...props} />}
          screenOptions={{headerShown: false}}>
          {getTabNames(role).map(tab => (
            <Tabs.Screen key={tab} name={tab} component={TabStack} />
          ))}
        </Tabs.Navigator>
        <SidebarHost />
      </OverlayHost>
    </NavigationContainer>
  );
}
