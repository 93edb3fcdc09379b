import {StackActions} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {hasModule, MODULES} from '../../domain/access/permissions';
import {useOutboxEntries} from '../cache/useOutbox';
import {BrandMark} from '../components/base/BrandMark';
import {CountBadge} from '../components/base/CountBadge';
import {Icon} from '../components/base/Icon';
import {IconButton, type IconAction} from '../components/base/IconButton';
import {layout} from '../components/base/layout';
import {Text} from '../components/base/Text';
import {Touchable} from '../components/base/Touchable';
import {confirmAction} from '../components/overlays/dialogs';
import {Overlay} from '../components/overlays/Overlay';
import {colors, radius, sizes, spacing} from '../constants/theme';
import {describeRole} from '../locales/describe';
import {useTranslate} from '../locales/i18n';
import {useServices} from '../services/ServicesContext';
import {useCaller} from '../store/MemberContext';
import {closeSidebar} from '../store/sidebar';
import {MODULE_DESTINATIONS} from './destinations';
import {navigationRef, openTab} from './navigationRef';
import type {RootScreenName} from './types';

function SidebarRow({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isActive,
}: IconAction & {isActive?: boolean}): ReactNode {
  const color = isActive ? 'ink' : 'white';
  function handlePress(): void {
    closeSidebar();
    onPress();
  }
  return (
    <Touchable
      aria-label={label}
      onPress={handlePress}
      style={[styles.row, isActive && styles.activeRow]}>
      <Icon name={icon} size={22} color={color} />
      <Text variant={isActive ? 'amount' : 'input'} color={color} style={layout.fill}>
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

function pushScreen(screen: RootScreenName): void {
  navigationRef.dispatch(StackActions.push(screen));
}

export function Sidebar(): ReactNode {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const {auth} = useServices().firebase;
  const {user, role, company} = useCaller();
  const unsentCount = useOutboxEntries().length;
  const currentScreen = navigationRef.getCurrentRoute()?.name;

  async function signOut(): Promise<void> {
    const confirmation = {
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage', {count: unsentCount}),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    };
    if (unsentCount === 0 || (await confirmAction(confirmation))) {
      await auth.signOut();
    }
  }

  return (
    <Overlay label={t('core.menu')} entersFrom="left" onClose={closeSidebar}>
      <View
        style={[
          styles.panel,
          {paddingTop: insets.top + spacing.xs, paddingBottom: insets.bottom + spacing.sm},
        ]}>
        <View style={layout.row}>
          <BrandMark size={44} />
          <Text variant="figure" color="white" style={layout.fill}>
            {t('core.appName')}
          </Text>
          <IconButton icon="close" color="white" label={t('core.close')} onPress={closeSidebar} />
        </View>
        <ScrollView>
          <View style={styles.profile}>
            <Text variant="amount" color="white">
              {user.name}
            </Text>
            <Text
              variant="meta"
              color="stripRule">{`${describeRole(role)} · ${company.name}`}</Text>
          </View>
          {unsentCount > 0 && (
            <SidebarRow
              icon="cloud-upload-outline"
              label={t('account.unsentWork')}
              badgeCount={unsentCount}
              onPress={() => pushScreen('UnsentWork')}
            />
          )}
          <SidebarRow
            icon="home-outline"
            label={t('account.home')}
            isActive={currentScreen === 'Home'}
            onPress={() => openTab(role, 'home')}
          />
          {MODULES.filter(module => hasModule(role, module)).map(module => (
            <SidebarRow
              key={module}
              icon={MODULE_DESTINATIONS[module].icon}
              label={t(`access.modules.${module}`)}
              isActive={currentScreen === MODULE_DESTINATIONS[module].screen}
              onPress={() => openTab(role, module)}
            />
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <SidebarRow
            icon="cog-outline"
            label={t('account.settings')}
            onPress={() => pushScreen('Settings')}
          />
          <SidebarRow icon="logout" label={t('account.signOut')} onPress={signOut} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    width: '89%',
    maxWidth: 348,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.navy,
  },
  profile: {
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.onNavySoft,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.panel,
  },
  activeRow: {backgroundColor: colors.accent},
  footer: {paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.onNavySoft},
});
