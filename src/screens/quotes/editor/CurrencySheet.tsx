import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {getCompanyRate} from '../../../../domain/company/exchangeRates';
import {createObjectSchema} from '../../../../domain/core/schemas';
import {salesTermsKeys, type SalesTerms} from '../../../../domain/orders/salesInput';
import type {Pricing} from '../../../../domain/quotes/priceList';
import {Paragraph} from '../../../components/blocks/containers';
import {DecimalField, SelectField} from '../../../components/forms/fields';
import {ActionBar} from '../../../components/frame/ActionBar';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../../components/inputs/SelectInput';
import {Sheet} from '../../../components/overlays/Sheet';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';

const RATE_FIELDS = ['currency', 'exchangeRate'] as const;

type Rate = Pick<SalesTerms, (typeof RATE_FIELDS)[number]>;

const rateSchema = createObjectSchema<Rate>(pick(salesTermsKeys, RATE_FIELDS));

interface CurrencySheetProps {
  pricing: Pricing;
  onApply: (rate: Rate) => void;
  onClose: () => void;
}

/** Has a form of its own, so that the lines are repriced once and not at every typed digit. */
export function CurrencySheet({pricing, onApply, onClose}: CurrencySheetProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const currencyOptions = useCurrencyOptions();
  const form = useSchemaForm(rateSchema, pick(pricing, RATE_FIELDS));
  const {control} = form;
  const currency = useWatch({control, name: 'currency'});
  return (
    <Sheet
      title={t('quotes.editor.currencyAndRate')}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[{label: t('core.apply'), onPress: form.handleSubmit(rate => onApply(rate))}]}
        />
      }>
      <FieldGroup>
        <FieldRow>
          <SelectField
            control={control}
            name="currency"
            label={t('core.currency')}
            options={currencyOptions}
            onChange={() =>
              form.setValue(
                'exchangeRate',
                getCompanyRate(company, form.getValues('currency')) ?? '',
              )
            }
          />
          {currency !== company.baseCurrency && (
            <DecimalField
              control={control}
              name="exchangeRate"
              label={t('orders.exchangeRate')}
              hint={t('orders.rateHint', {currency, baseCurrency: company.baseCurrency})}
              autoFocus={pricing.exchangeRate === null}
            />
          )}
        </FieldRow>
      </FieldGroup>
      <Paragraph>{t('quotes.editor.rateHelp')}</Paragraph>
    </Sheet>
  );
}
