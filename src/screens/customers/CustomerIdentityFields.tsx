import type {ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import type {SaveCustomerInput} from '../../../domain/customers/operations';
import {SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';
import {useDuplicates} from '../leads/useDuplicates';
import {OriginFields} from './OriginFields';

export function CustomerIdentityFields({
  control,
}: {
  control: Control<SaveCustomerInput>;
}): ReactNode {
  const t = useTranslate();
  const currencyOptions = useCurrencyOptions();
  const [id, version, name] = useWatch({control, name: ['id', 'version', 'name']});
  const [duplicate] = useDuplicates(id, version === 0 ? name : '');
  return (
    <FieldGroup>
      <TextField
        control={control}
        name="name"
        label={t('customers.companyName')}
        hint={duplicate && t(`leads.duplicate.${duplicate.collection}`, {name: duplicate.name})}
        autoCapitalize="words"
      />
      <OriginFields control={control}>
        <SelectField
          control={control}
          name="currency"
          label={t('core.currency')}
          options={currencyOptions}
        />
      </OriginFields>
    </FieldGroup>
  );
}
