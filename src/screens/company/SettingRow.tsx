import type {ReactNode} from 'react';
import type {IconName} from '../../components/base/Icon';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {OptionPicker, type OptionPickerProps} from '../../components/overlays/OptionPicker';
import {useDisclosure} from '../../hooks/useDisclosure';

/** Shows a setting's current option and opens the others. */
export function SettingRow<Value>({
  icon,
  ...pickerProps
}: Omit<OptionPickerProps<Value>, 'onClose'> & {icon: IconName}): ReactNode {
  const picker = useDisclosure();
  const {title, options, value} = pickerProps;
  return (
    <>
      <MenuRow
        icon={icon}
        label={title}
        detail={options.find(option => option.value === value)?.label}
        isLink
        onPress={picker.open}
      />
      {picker.isOpen && <OptionPicker {...pickerProps} onClose={picker.close} />}
    </>
  );
}
