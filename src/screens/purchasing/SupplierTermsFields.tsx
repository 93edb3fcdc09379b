import {useState, type ReactNode} from 'react';
import {useController, useWatch, type UseFormReturn} from 'react-hook-form';
import {getCompanyRate} from '../../../domain/company/exchangeRates';
import type {Currency} from '../../../domain/core/currencies';
import type {SavePurchaseOrderInput} from '../../../domain/purchasing/inputs';
import {DecimalField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {SelectInput, useCurrencyOptions} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {SupplierInput} from '../suppliers/SupplierInput';
import type {SupplierOption} from '../suppliers/SupplierPicker';

interface SupplierTermsFieldsProps {
  form: UseFormReturn<SavePurchaseOrderInput>;
  initialSupplier: SupplierOption | undefined;
}

/** The supplier, currency and rate, which are fixed once the order is placed. */
export function SupplierTermsFields({form, initialSupplier}: SupplierTermsFieldsProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const currencyOptions = useCurrencyOptions();
  const {control} = form;
  const [supplier, setSupplier] = useState(initialSupplier);
  const {field, fieldState} = useController({control, name: 'supplierId'});
  const currency = useWatch({control, name: 'currency'});

  function changeCurrency(newCurrency: Currency): void {
    form.setValue('currency', newCurrency, {shouldDirty: true});
    form.setValue('exchangeRate', getCompanyRate(company, newCurrency) ?? '');
    form.clearErrors('exchangeRate');
  }

  function changeSupplier(newSupplier: SupplierOption): void {
    setSupplier(newSupplier);
    field.onChange(newSupplier.id);
    changeCurrency(newSupplier.currency);
  }

  return (
    <>
      <SupplierInput
        value={supplier}
        onChange={changeSupplier}
        errorMessage={fieldState.error?.message}
      />
      <FieldRow>
        <SelectInput
          label={t('core.currency')}
          options={currencyOptions}
          value={currency}
          onChange={changeCurrency}
        />
        {currency !== company.baseCurrency && (
          <DecimalField
            control={control}
            name="exchangeRate"
            label={t('purchasing.rate', {currency: company.baseCurrency})}
          />
        )}
      </FieldRow>
    </>
  );
}
