import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {IconButton, type IconAction} from '../base/IconButton';
import {Text} from '../base/Text';
import {BareInput, type BareInputProps} from './BareInput';
import {FieldFrame, fieldStyles, type FieldProps} from './FieldFrame';

export interface TextInputProps extends FieldProps, Omit<BareInputProps, 'value' | 'onChangeText'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** A unit or currency shown after the text. */
  suffix?: string;
  trailingAction?: IconAction;
}

export function TextInput({
  label,
  hint,
  errorMessage,
  value,
  onChange,
  suffix,
  trailingAction,
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          Boolean(errorMessage) && fieldStyles.invalid,
          trailingAction && styles.withAction,
        ]}>
        <BareInput
          aria-label={label}
          {...inputProps}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {suffix ? <Text variant="meta">{suffix}</Text> : null}
        {trailingAction && <IconButton {...trailingAction} color="muted" />}
      </View>
    </FieldFrame>
  );
}

/** Spread onto a text field that takes an email address. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const styles = StyleSheet.create({
  multiline: {minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top'},
  withAction: {paddingRight: 0},
});
