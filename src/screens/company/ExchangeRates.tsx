import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {Currency} from '../../../domain/core/currencies';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, SelectField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import type {Option} from '../../components/overlays/OptionPicker';
import {useCommandForm} from '../../hooks/useCommandForm';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface RateSheetProps {
  currency: Currency;
  /** The currencies that have no rate yet. */
  unusedOptions: Option<Currency>[];
  onClose: () => void;
}

function RateSheet({currency, unusedOptions, onClose}: RateSheetProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const [storedRate] = useState(company.exchangeRates[currency] ?? null);
  const commandForm = useCommandForm(
    'company.setExchangeRate',
    {currency, rate: storedRate},
    {onSaved: onClose},
  );
  const remove = useCommand('company.removeExchangeRate');
  const {control} = commandForm;
  const selectedCurrency = useWatch({control, name: 'currency'});
  return (
    <FormSheet
      title={storedRate ? t(`currencies.${currency}`) : t('company.addCurrency')}
      commandForm={commandForm}
      secondaryAction={
        storedRate !== null && {
          label: t('core.remove'),
          variant: 'danger',
          onPress: () => remove.run({currency}).then(onClose),
          ...remove.buttonProps,
        }
      }
      onClose={onClose}>
      <FieldGroup>
        <FieldRow>
          {storedRate === null && (
            <SelectField
              control={control}
              name="currency"
              label={t('core.currency')}
              options={unusedOptions}
            />
          )}
          <DecimalField
            control={control}
            name="rate"
            label={t('company.rateOf', {code: selectedCurrency})}
            suffix={company.baseCurrency}
            autoFocus
          />
        </FieldRow>
      </FieldGroup>
    </FormSheet>
  );
}

export function ExchangeRates(): ReactNode {
  const t = useTranslate();
  const {baseCurrency, exchangeRates} = useCaller().company;
  const [editedCurrency, setEditedCurrency] = useState<Currency>();
  const options = useCurrencyOptions().filter(({value}) => value !== baseCurrency);
  const unusedOptions = options.filter(({value}) => !exchangeRates[value]);
  const [nextOption] = unusedOptions;
  return (
    <>
      <SectionHeading
        icon="cash-multiple"
        title={t('company.currencies')}
        action={
          nextOption && {
            label: t('company.addCurrency'),
            onPress: () => setEditedCurrency(nextOption.value),
          }
        }
      />
      <ListRow
        title={baseCurrency}
        facts={[t(`currencies.${baseCurrency}`)]}
        pill={{label: t('account.baseCurrency'), tone: 'info'}}
      />
      {options
        .filter(({value}) => exchangeRates[value])
        .map(({value, detail}) => (
          <ListRow
            key={value}
            title={value}
            amount={`${formatNumber(exchangeRates[value])} ${baseCurrency}`}
            facts={[detail]}
            onPress={() => setEditedCurrency(value)}
          />
        ))}
      <Paragraph>{t('company.ratesHelp')}</Paragraph>
      {editedCurrency && (
        <RateSheet
          currency={editedCurrency}
          unusedOptions={unusedOptions}
          onClose={() => setEditedCurrency(undefined)}
        />
      )}
    </>
  );
}
