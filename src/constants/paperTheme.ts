import {MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 4,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.navy,
    background: colors.white,
    surface: colors.white,
    onSurface: colors.ink,
    onSurfaceVariant: colors.muted,
    inverseSurface: colors.ink,
    inverseOnSurface: colors.white,
    inversePrimary: colors.accent,
    error: colors.red,
  },
};
