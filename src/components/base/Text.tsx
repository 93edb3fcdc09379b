import type {ReactNode} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {colors, typography, type ColorName, type TextVariant} from '../../constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to muted for the meta variant and to ink otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = variant === 'meta' ? 'muted' : 'ink',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, typography[variant], {color: colors[color], textAlign: align}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums']},
});
