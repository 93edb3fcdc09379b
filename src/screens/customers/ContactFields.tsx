import type {ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import type {Contact} from '../../../domain/customers/records';
import {TextField} from '../../components/forms/fields';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {useTranslate} from '../../locales/i18n';

interface ContactFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  getPath: (field: keyof Contact) => FieldPath<Values>;
}

export function ContactFields<Values extends FieldValues>({
  control,
  getPath,
}: ContactFieldsProps<Values>): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TextField
        control={control}
        name={getPath('name')}
        label={t('customers.contactName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name={getPath('phone')}
        label={t('customers.phone')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name={getPath('email')}
        label={t('customers.email')}
        {...EMAIL_INPUT_PROPS}
      />
    </>
  );
}
