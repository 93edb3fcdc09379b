import type {ReactNode} from 'react';
import {usePagedQuery} from '../../api/usePagedQuery';
import {DropdownInput} from '../../components/inputs/DropdownInput';
import {PressableInput} from '../../components/inputs/PressableInput';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {SupplierPicker, type SupplierOption} from './SupplierPicker';

/** Not a valid record id, so it cannot collide with a supplier. */
const OPEN_PICKER_VALUE = '+';
const MAX_DROPDOWN_OPTIONS = 6;

interface SupplierInputProps {
  value: SupplierOption | undefined;
  onChange: (supplier: SupplierOption) => void;
  errorMessage: string | undefined;
}

/** A dropdown for a few suppliers, and a searchable picker for none or many. */
export function SupplierInput({value, onChange, errorMessage}: SupplierInputProps): ReactNode {
  const t = useTranslate();
  const picker = useDisclosure();
  const {data: suppliers = []} = usePagedQuery('suppliers.list', {});
  const fieldProps = {label: t('suppliers.supplier'), errorMessage};

  function chooseOption(id: string): void {
    const supplier = suppliers.find(candidate => candidate.id === id);
    if (supplier) {
      onChange(supplier);
    } else {
      picker.open();
    }
  }

  return (
    <>
      {suppliers.length > 0 && suppliers.length <= MAX_DROPDOWN_OPTIONS ? (
        <DropdownInput
          {...fieldProps}
          value={value?.id}
          onChange={chooseOption}
          options={[
            ...suppliers.map(({id, name}) => ({value: id, label: name})),
            {value: OPEN_PICKER_VALUE, label: t('suppliers.another')},
          ]}
        />
      ) : (
        <PressableInput {...fieldProps} text={value?.name} onPress={picker.open} />
      )}
      {picker.isOpen && <SupplierPicker onPick={onChange} onClose={picker.close} />}
    </>
  );
}
