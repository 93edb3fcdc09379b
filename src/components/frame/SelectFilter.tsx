import type {ReactNode} from 'react';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {IconName} from '../base/Icon';
import {OptionPicker, type OptionPickerProps} from '../overlays/OptionPicker';
import {StripItem} from './Strip';

interface SelectFilterProps<Value> extends Omit<OptionPickerProps<Value>, 'onClose'> {
  icon?: IconName;
}

/** A StripItem that shows the current option and opens the others. */
export function SelectFilter<Value>({
  icon = 'filter-variant',
  ...pickerProps
}: SelectFilterProps<Value>): ReactNode {
  const picker = useDisclosure();
  const label =
    pickerProps.options.find(option => option.value === pickerProps.value)?.label ??
    pickerProps.title;
  return (
    <>
      <StripItem icon={icon} label={label} trailingIcon="chevron-down" onPress={picker.open} />
      {picker.isOpen && <OptionPicker {...pickerProps} onClose={picker.close} />}
    </>
  );
}
