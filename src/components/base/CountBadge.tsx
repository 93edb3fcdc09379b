import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, spacing} from '../../constants/theme';
import {Text} from './Text';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1} align="center">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
