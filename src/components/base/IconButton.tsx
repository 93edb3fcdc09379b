import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius, sizes, type ColorName} from '../../constants/theme';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  badgeCount?: number;
}

interface IconButtonProps extends IconAction {
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color = 'navy',
  background = 'transparent',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors[background]}]}>
      <Icon name={icon} size={sizes.barIcon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  badge: {position: 'absolute', top: 2, right: 0},
});
