import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {colors, sizes, typography} from '../../constants/theme';

export interface BareInputProps extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** Rewrites typed text before it is shown and reported. */
  normalizeText?: (text: string) => string;
  /** Whether the typed text already stands for `value`, as "007" does for "7". */
  representsValue?: (text: string, value: string) => boolean;
  ref?: Ref<TextInput>;
}

/** Holds its own text, because a `value` that arrives a render late through a portal breaks IME composition. */
export function BareInput({
  value,
  onChangeText,
  normalizeText,
  representsValue,
  style,
  ...props
}: BareInputProps): ReactNode {
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setText(representsValue?.(text, value) ? text : value);
  }

  function handleChangeText(typedText: string): void {
    const newText = normalizeText?.(typedText) ?? typedText;
    setText(newText);
    onChangeText(newText);
  }

  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      {...props}
      value={text}
      onChangeText={handleChangeText}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
