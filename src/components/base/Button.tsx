import type {ReactNode} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radius, sizes, spacing, type ColorName} from '../../constants/theme';
import {Icon, type IconName} from './Icon';
import {layout} from './layout';
import {Spinner} from './Spinner';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  commit: {background: 'green', border: 'green', text: 'white'},
  primary: {background: 'navy', border: 'navy', text: 'white'},
  secondary: {background: 'ink', border: 'ink', text: 'white'},
  outline: {background: 'white', border: 'navy', text: 'navy'},
  danger: {background: 'white', border: 'red', text: 'red'},
  link: {background: 'transparent', border: 'transparent', text: 'navy'},
  disabled: {background: 'readOnly', border: 'cardBorder', text: 'muted'},
} as const satisfies Record<string, Record<string, ColorName>>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button. ActionBar and ButtonRow show the reason. */
  disabledReason?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'commit',
  icon,
  isLoading = false,
  disabledReason,
  style,
}: ButtonProps): ReactNode {
  const {background, border, text} = VARIANTS[disabledReason ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={disabledReason}
      disabled={isLoading || Boolean(disabledReason)}
      onPress={onPress}
      style={[
        layout.row,
        styles.button,
        {backgroundColor: colors[background], borderColor: colors[border]},
        style,
      ]}>
      {isLoading ? <Spinner color={text} /> : icon && <Icon name={icon} color={text} />}
      <Text
        variant={variant === 'link' ? 'title' : 'amount'}
        color={text}
        align="center"
        style={[layout.shrink, styles.label]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: {fontWeight: '500'},
});
