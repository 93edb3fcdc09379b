import {xor} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Option} from '../overlays/OptionPicker';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Checkbox} from './toggles';

export interface ChecklistInputProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** In the order in which they were selected. */
  value: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function ChecklistInput<Value extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChecklistInputProps<Value>): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      {options.map(option => (
        <Checkbox
          key={option.value}
          label={option.label}
          hint={option.detail}
          value={value.includes(option.value)}
          onChange={() => onChange(xor(value, [option.value]))}
        />
      ))}
    </FieldFrame>
  );
}
