import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';
import {colors, sizes} from '../../constants/theme';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import type {FieldProps} from './FieldFrame';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

function ToggleLabel({label, hint}: FieldProps): ReactNode {
  return (
    <View style={layout.fill}>
      <Text>{label}</Text>
      {hint ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

export function SwitchInput({label, hint, value, onChange}: ToggleProps): ReactNode {
  return (
    <View style={[layout.row, styles.target]}>
      <ToggleLabel label={label} hint={hint} />
      <Switch aria-label={label} color={colors.green} value={value} onValueChange={onChange} />
    </View>
  );
}

const CHECK_ICONS = {
  checkbox: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline'},
  radio: {checked: 'radiobox-marked', unchecked: 'radiobox-blank'},
} as const;

interface CheckboxProps extends ToggleProps {
  role?: keyof typeof CHECK_ICONS;
  /** Leaves `label` to screen readers, for a box beside a row that already names the record. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  role = 'checkbox',
  isLabelHidden,
}: CheckboxProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={value}
      hitSlop={8}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.target]}>
      <Icon
        name={CHECK_ICONS[role][value ? 'checked' : 'unchecked']}
        size={sizes.barIcon}
        color={value ? 'navy' : 'fieldBorder'}
      />
      {!isLabelHidden && <ToggleLabel label={label} hint={hint} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchTarget, minWidth: 28},
});
