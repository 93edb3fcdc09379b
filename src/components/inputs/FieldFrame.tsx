import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {Text} from '../base/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** A field's label above its control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & {children: ReactNode}): ReactNode {
  return (
    <View style={fieldStyles.frame}>
      <Text variant="meta">{label}</Text>
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="meta" color="red">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

/** A grey box for a value that the form computes. */
export function ComputedField({value, ...frameProps}: FieldProps & {value: string}): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <View
        role="group"
        aria-label={frameProps.label}
        style={[fieldStyles.box, fieldStyles.readOnly]}>
        <Text variant="input" style={fieldStyles.value}>
          {value}
        </Text>
      </View>
    </FieldFrame>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
  value: {flex: 1, paddingVertical: spacing.xs},
  focused: {borderColor: colors.navy, backgroundColor: colors.white},
  invalid: {borderColor: colors.red},
  readOnly: {borderColor: colors.cardBorder, backgroundColor: colors.readOnly},
});
