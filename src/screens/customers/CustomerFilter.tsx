import type {ReactNode} from 'react';
import {useApiQuery} from '../../api/useApiQuery';
import {StripItem} from '../../components/frame/Strip';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {CustomerPicker} from './CustomerPicker';

interface CustomerFilterProps {
  /** Undefined selects every customer. */
  value: string | undefined;
  onChange: (customerId: string | undefined) => void;
}

export function CustomerFilter({value, onChange}: CustomerFilterProps): ReactNode {
  const t = useTranslate();
  const picker = useDisclosure();
  const {data: customer} = useApiQuery('customers.get', value ? {id: value} : null);
  if (value) {
    return (
      <StripItem
        icon="domain"
        label={customer?.name ?? t('customers.customer')}
        trailingIcon="close"
        onPress={() => onChange(undefined)}
      />
    );
  }
  return (
    <>
      <StripItem
        icon="domain"
        label={t('customers.all')}
        trailingIcon="chevron-down"
        onPress={picker.open}
      />
      {picker.isOpen && (
        <CustomerPicker
          allowsCreate={false}
          onPick={({id}) => onChange(id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
