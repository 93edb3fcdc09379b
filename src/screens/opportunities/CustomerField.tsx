import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {SaveOpportunityInput} from '../../../domain/opportunities/operations';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {PressableInput} from '../../components/inputs/PressableInput';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {CustomerPicker} from '../customers/CustomerPicker';

export function CustomerField({
  control,
  isFixed,
}: {
  control: Control<SaveOpportunityInput>;
  isFixed: boolean;
}): ReactNode {
  const t = useTranslate();
  const picker = useDisclosure();
  const {field: idField, fieldState} = useController({control, name: 'customerId'});
  const {field: nameField} = useController({control, name: 'customerName'});
  if (isFixed) {
    return <ComputedField label={t('customers.customer')} value={nameField.value ?? ''} />;
  }
  return (
    <>
      <PressableInput
        label={t('customers.customer')}
        text={nameField.value}
        errorMessage={fieldState.error?.message}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <CustomerPicker
          onClose={picker.close}
          onPick={({id, name}) => {
            idField.onChange(id);
            nameField.onChange(name);
          }}
        />
      )}
    </>
  );
}
