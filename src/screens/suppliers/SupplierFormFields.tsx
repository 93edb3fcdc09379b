import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import type {SaveSupplierInput} from '../../../domain/suppliers/operations';
import {SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useCountryOptions, useCurrencyOptions} from '../../components/inputs/SelectInput';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {useTranslate} from '../../locales/i18n';

export function SupplierFormFields({control}: {control: Control<SaveSupplierInput>}): ReactNode {
  const t = useTranslate();
  const countryOptions = useCountryOptions();
  const currencyOptions = useCurrencyOptions();
  return (
    <FieldGroup>
      <TextField control={control} name="name" label={t('suppliers.name')} autoCapitalize="words" />
      <FieldRow>
        <SelectField
          control={control}
          name="country"
          label={t('core.country')}
          options={countryOptions}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('core.currency')}
          options={currencyOptions}
        />
      </FieldRow>

      <TextField
        control={control}
        name="representative"
        label={t('suppliers.representative')}
        autoCapitalize="words"
      />
      <TextField control={control} name="phone" label={t('suppliers.phone')} inputMode="tel" />

      <TextField
        control={control}
        name="email"
        label={t('suppliers.email')}
        hint={t('suppliers.emailHint')}
        {...EMAIL_INPUT_PROPS}
      />
      <TextField control={control} name="address" label={t('suppliers.address')} multiline />
      <TextField
        control={control}
        name="bankDetails"
        label={t('suppliers.bankDetails')}
        hint={t('suppliers.bankDetailsHint')}
        multiline
      />
      <TextField control={control} name="note" label={t('core.note')} multiline />
    </FieldGroup>
  );
}
