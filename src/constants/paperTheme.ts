// Paper's Babel plugin does not know the name MD3LightTheme, which would bundle the whole library.
import {DefaultTheme, type MD3Theme} from 'react-native-paper';
import {colors} from './theme';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  roundness: 4,
  colors: {
    ...DefaultTheme.colors,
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
