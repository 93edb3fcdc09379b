import {useMemo, type ReactNode} from 'react';
import {COUNTRY_CODES, getCountryName, type CountryCode} from '../../../domain/core/countries';
import {CURRENCIES, type Currency} from '../../../domain/core/currencies';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getLanguage, useTranslate} from '../../locales/i18n';
import {OptionPicker, type Option} from '../overlays/OptionPicker';
import type {FieldProps} from './FieldFrame';
import {PressableInput} from './PressableInput';

export interface SelectInputProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Opens a sheet for a few options and a searchable picker for many. */
export function SelectInput<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectInputProps<Value>): ReactNode {
  const picker = useDisclosure();
  const selected = options.find(option => option.value === value);
  return (
    <>
      <PressableInput {...fieldProps} text={selected?.label} onPress={picker.open} />
      {picker.isOpen && (
        <OptionPicker
          title={fieldProps.label}
          options={options}
          value={selected?.value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

export function useCountryOptions(): Option<CountryCode>[] {
  const language = getLanguage();
  return useMemo(() => {
    const {compare} = new Intl.Collator(language);
    return COUNTRY_CODES.map(code => ({value: code, label: getCountryName(code, language)})).sort(
      (a, b) => compare(a.label, b.label),
    );
  }, [language]);
}

export function useCurrencyOptions(): Option<Currency>[] {
  const t = useTranslate();
  return CURRENCIES.map(currency => ({
    value: currency,
    label: currency,
    detail: t(`currencies.${currency}`),
  }));
}
