import type {ComponentType, ReactNode} from 'react';
import {useController, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {ChecklistInput} from '../inputs/ChecklistInput';
import {DateInput} from '../inputs/DateInput';
import {DropdownInput} from '../inputs/DropdownInput';
import {DecimalInput, IntegerInput} from '../inputs/numberInputs';
import {SelectInput} from '../inputs/SelectInput';
import {Stepper} from '../inputs/Stepper';
import {TextInput} from '../inputs/TextInput';
import {SwitchInput} from '../inputs/toggles';

interface ChangeableProps {
  onChange: (value: never) => void;
}

type BoundField<InputProps extends ChangeableProps> = <Values extends FieldValues>(
  props: Omit<InputProps, 'value' | 'onChange' | 'errorMessage'> & {
    control: Control<Values>;
    name: FieldPath<Values>;
    /** Runs after the form has taken the user's value. */
    onChange?: InputProps['onChange'];
  },
) => ReactNode;

/** Turns a controlled input into a field that takes its value and error from a form. */
function bindToForm<InputProps extends ChangeableProps>(
  Input: ComponentType<InputProps>,
): BoundField<InputProps> {
  return function FormField({control, name, onChange, ...props}) {
    const {field, fieldState} = useController({control, name});
    function handleChange(value: never): void {
      field.onChange(value);
      onChange?.(value);
    }
    const inputProps = {
      ...props,
      ref: field.ref,
      value: field.value,
      onChange: handleChange,
      errorMessage: fieldState.error?.message,
    };
    return <Input {...(inputProps as unknown as InputProps)} />;
  };
}

export const TextField = bindToForm(TextInput);
export const IntegerField = bindToForm(IntegerInput);
export const DecimalField = bindToForm(DecimalInput);
export const StepperField = bindToForm(Stepper);
export const SelectField = bindToForm(SelectInput<string | number | null>);
export const DropdownField = bindToForm(DropdownInput);
export const DateField = bindToForm(DateInput);
export const SwitchField = bindToForm(SwitchInput);
export const ChecklistField = bindToForm(ChecklistInput<string>);
