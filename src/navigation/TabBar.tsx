import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CountBadge} from '../components/base/CountBadge';
import {Icon} from '../components/base/Icon';
import {Text} from '../components/base/Text';
import {Touchable} from '../components/base/Touchable';
import {colors, sizes} from '../constants/theme';
import {useTranslate} from '../locales/i18n';
import {useInbox} from '../store/InboxProvider';
import {hasTabBar, MODULE_DESTINATIONS} from './destinations';
import type {TabName} from './tabs';

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const t = useTranslate();
  const {todoTasks} = useInbox();
  const focusedRoute = state.routes[state.index];
  if (!focusedRoute || !hasTabBar(getFocusedRouteNameFromRoute(focusedRoute) ?? 'Home')) {
    return null;
  }

  function selectTab({key, name}: {key: string; name: string}): void {
    // The focused tab's stack listens for this event and returns to its first screen.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map(route => {
        const tab = route.name as TabName;
        const isFocused = route === focusedRoute;
        const color = isFocused ? 'navy' : 'muted';
        const label = tab === 'home' ? t('account.home') : t(`access.modules.${tab}`);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isFocused}
            onPress={() => selectTab(route)}
            style={styles.tab}>
            <Icon
              name={tab === 'home' ? 'home-outline' : MODULE_DESTINATIONS[tab].icon}
              size={sizes.barIcon}
              color={color}
            />
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {label}
            </Text>
            {tab === 'tasks' && <CountBadge count={todoTasks.length} style={styles.badge} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.white,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  badge: {position: 'absolute', top: 3, left: '56%'},
});
