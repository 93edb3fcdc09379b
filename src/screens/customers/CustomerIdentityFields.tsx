import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import type {SaveCustomerInput} from '../../../domain/customers/operations';
import {DropdownField, SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useCountryOptions, useCurrencyOptions} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';
import {getChannelOptions} from './channelOptions';

export function CustomerIdentityFields({
  control,
}: {
  control: Control<SaveCustomerInput>;
}): ReactNode {
  const t = useTranslate();
  const countryOptions = useCountryOptions();
  const currencyOptions = useCurrencyOptions();
  return (
    <FieldGroup>
      <TextField
        control={control}
        name="name"
        label={t('customers.companyName')}
        autoCapitalize="words"
      />
      <SelectField
        control={control}
        name="country"
        label={t('core.country')}
        options={countryOptions}
      />
      <FieldRow>
        <DropdownField
          control={control}
          name="channel"
          label={t('customers.channel')}
          options={getChannelOptions()}
        />
        <SelectField
          control={control}
          name="currency"
          label={t('core.currency')}
          options={currencyOptions}
        />
      </FieldRow>
    </FieldGroup>
  );
}
