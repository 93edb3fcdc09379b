import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useOutboxEntries} from '../../cache/useOutbox';
import {colors} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {hasTabBar} from '../../navigation/destinations';
import {openSidebar} from '../../store/sidebar';
import type {IconAction} from '../base/IconButton';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {MenuSheet, type MenuItem} from '../overlays/MenuSheet';
import {OfflineBanner} from './OfflineBanner';
import {SearchStrip, type SearchState} from './SearchStrip';
import {TopBar, type TopBarProps} from './TopBar';

export interface ScreenFrameProps extends Omit<TopBarProps, 'leadingAction'> {
  /** Adds a search icon that reveals a search strip. */
  search?: SearchState;
  /** Adds the "more" icon and its sheet. */
  menu?: OptionalItems<MenuItem>;
  /** 'page' is the ground behind cards. */
  background?: 'white' | 'page';
  /** From top to bottom: strips, one scrolling body or list, then a totals band and an action bar. */
  children: ReactNode;
}

/** The frame of every signed-in screen: top bar, offline banner, safe areas and keyboard avoidance. */
export function Screen({
  search,
  menu = [],
  background = 'white',
  actions = [],
  children,
  ...barProps
}: ScreenFrameProps): ReactNode {
  const t = useTranslate();
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isStackRoot = useNavigationState(state => state.routes[0]?.key === route.key);
  const unsentCount = useOutboxEntries().length;
  const searchStrip = useDisclosure();
  const menuSheet = useDisclosure();

  function closeSearch(): void {
    search?.onChange('');
    searchStrip.close();
  }

  const leadingAction: IconAction = isStackRoot
    ? {icon: 'menu', label: t('core.menu'), badgeCount: unsentCount, onPress: openSidebar}
    : {icon: 'chevron-left', label: t('core.back'), onPress: () => navigation.goBack()};
  const searchAction: IconAction = searchStrip.isOpen
    ? {icon: 'magnify-close', label: t('core.closeSearch'), onPress: closeSearch}
    : {icon: 'magnify', label: t('core.search'), onPress: searchStrip.open};
  const menuAction: IconAction = {
    icon: 'dots-horizontal-circle',
    label: t('core.more'),
    onPress: menuSheet.open,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        layout.fill,
        {backgroundColor: colors[background], paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <TopBar
        {...barProps}
        leadingAction={leadingAction}
        actions={[search && searchAction, ...actions, compact(menu).length > 0 && menuAction]}
      />
      <OfflineBanner />
      {search && searchStrip.isOpen && <SearchStrip {...search} autoFocus />}
      <View style={[layout.fill, !hasTabBar(route.name) && {marginBottom: insets.bottom}]}>
        {children}
      </View>
      {menuSheet.isOpen && (
        <MenuSheet title={barProps.title} items={menu} onClose={menuSheet.close} />
      )}
    </KeyboardAvoidingView>
  );
}
