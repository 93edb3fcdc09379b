import type {ReactNode} from 'react';
import {useFieldArray, type UseFormReturn} from 'react-hook-form';
import {PRODUCT_LIMITS} from '../../../domain/products/productFields';
import type {SaveProductInput} from '../../../domain/products/operations';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, IntegerField, SelectField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import {RemovableLine} from '../../components/forms/RemovableLine';
import {useTranslate} from '../../locales/i18n';

const DEFAULT_EXPORT_CURRENCY = 'USD';

export function PriceListFields({form}: {form: UseFormReturn<SaveProductInput>}): ReactNode {
  const t = useTranslate();
  const currencyOptions = useCurrencyOptions();
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'listPriceBreaks'});

  function addPrice(): void {
    const currency =
      form.getValues('listPriceBreaks')?.[fields.length - 1]?.currency ?? DEFAULT_EXPORT_CURRENCY;
    append({currency, minQuantity: 1, unitPrice: ''}, {shouldFocus: false});
  }

  return (
    <>
      <SectionHeading
        icon="format-list-numbered"
        title={t('products.sections.priceList')}
        action={
          fields.length < PRODUCT_LIMITS.priceBreaks && {
            label: t('products.addPrice'),
            onPress: addPrice,
          }
        }
      />
      {fields.length === 0 && <Paragraph>{t('products.priceListHelp')}</Paragraph>}
      {fields.map(({id}, index) => (
        <RemovableLine
          key={id}
          title={t('products.priceTitle', {position: index + 1})}
          removeLabel={t('products.removePrice', {position: index + 1})}
          onRemove={() => remove(index)}>
          <FieldRow>
            <SelectField
              control={control}
              name={`listPriceBreaks.${index}.currency`}
              label={t('core.currency')}
              options={currencyOptions}
            />
            <IntegerField
              control={control}
              name={`listPriceBreaks.${index}.minQuantity`}
              label={t('products.fields.minQuantity')}
            />
            <DecimalField
              control={control}
              name={`listPriceBreaks.${index}.unitPrice`}
              label={t('products.fields.unitPrice')}
            />
          </FieldRow>
        </RemovableLine>
      ))}
    </>
  );
}
