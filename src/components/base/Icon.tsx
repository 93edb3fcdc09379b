import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactNode} from 'react';
import {colors, sizes, type ColorName} from '../../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({name, size = sizes.stripIcon, color = 'ink'}: IconProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
