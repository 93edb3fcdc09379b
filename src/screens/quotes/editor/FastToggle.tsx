import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../components/base/layout';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/base/Touchable';
import {colors, radius, sizes, spacing} from '../../../constants/theme';
import {useTranslate} from '../../../locales/i18n';

interface FastToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function FastToggle({value, onChange}: FastToggleProps): ReactNode {
  const t = useTranslate();
  return (
    <Touchable
      role="switch"
      aria-label={t('quotes.fastQuote')}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}>
      <View style={[layout.row, styles.track, value ? styles.on : styles.off]}>
        <Text variant="label" color="white" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('quotes.editor.fast')}
        </Text>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md},
  track: {gap: 0, padding: 3, borderWidth: 1, borderRadius: radius.round},
  on: {backgroundColor: colors.green, borderColor: colors.green},
  off: {
    flexDirection: 'row-reverse',
    backgroundColor: colors.onNavySoft,
    borderColor: colors.progress,
  },
  label: {paddingHorizontal: spacing.sm},
  thumb: {width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.white},
});
