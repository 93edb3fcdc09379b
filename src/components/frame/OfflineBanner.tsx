import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {useIsOnline} from '../../store/connectivity';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';

export function OfflineBanner(): ReactNode {
  const t = useTranslate();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon name="cloud-off-outline" />
      <Text variant="title">{t('core.offline')}</Text>
      <Text variant="meta" color="ink" style={layout.fill}>
        {t('core.offlineHelp')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: spacing.gutter, paddingVertical: 6, backgroundColor: colors.accent},
});
