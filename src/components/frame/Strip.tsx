import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../constants/theme';
import {Icon, type IconName} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';

interface StripProps {
  /** For a screen that gains columns on a tablet. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** A pale blue row under the top bar, holding one or two StripItems or filters. */
export function Strip({isFullWidth, children}: StripProps): ReactNode {
  return (
    <View style={styles.strip}>
      <View style={[!isFullWidth && layout.contentWidth, styles.items]}>{children}</View>
    </View>
  );
}

export interface StripItemProps {
  icon: IconName;
  label: string;
  onPress?: () => void;
  /** Shown when the item can be pressed. Null for one that acts at once and opens nothing. */
  trailingIcon?: IconName | null;
}

export function StripItem({
  icon,
  label,
  onPress,
  trailingIcon = 'chevron-right',
}: StripItemProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.item]}>
      <Icon name={icon} />
      <Text variant="label" numberOfLines={2} style={layout.fill}>
        {label}
      </Text>
      {onPress && trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}

/** The yellow strip that names the product a screen is about. */
export function ProductStrip({
  sku,
  name,
  onPress,
}: {
  sku: string;
  name: string;
  onPress?: () => void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.product}>
      <View style={[layout.band, layout.contentWidth]}>
        <Icon name="cube-outline" />
        <Text variant="title" numberOfLines={2} style={layout.fill}>{`${sku} ${name}`}</Text>
        {onPress && <Icon name="chevron-right" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.strip,
    borderBottomWidth: 1,
    borderBottomColor: colors.stripRule,
  },
  items: {flexDirection: 'row', gap: spacing.gutter, paddingHorizontal: spacing.gutter},
  item: {flex: 1, minHeight: sizes.touchTarget},
  product: {backgroundColor: colors.accentSoft},
});
