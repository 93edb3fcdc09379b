import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import type {SaveProductInput} from '../../../domain/products/operations';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, IntegerField, SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {normalizeNumberText} from '../../components/inputs/numberText';
import {useCountryOptions} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';

/** The carton and customs data that packing lists and invoices print. */
export function ShippingFields({control}: {control: Control<SaveProductInput>}): ReactNode {
  const t = useTranslate();
  const countryOptions = useCountryOptions();
  return (
    <>
      <SectionHeading icon="package-variant-closed" title={t('products.sections.carton')} />
      <FieldGroup>
        <FieldRow>
          <DecimalField
            control={control}
            name="carton.lengthCm"
            label={t('products.fields.length')}
            suffix="cm"
          />
          <DecimalField
            control={control}
            name="carton.widthCm"
            label={t('products.fields.width')}
            suffix="cm"
          />
        </FieldRow>
        <FieldRow>
          <DecimalField
            control={control}
            name="carton.heightCm"
            label={t('products.fields.height')}
            suffix="cm"
          />
          <IntegerField
            control={control}
            name="carton.unitsPerCarton"
            label={t('products.fields.unitsPerCarton')}
          />
        </FieldRow>
        <FieldRow>
          <DecimalField
            control={control}
            name="carton.netKg"
            label={t('products.fields.netWeight')}
            suffix="kg"
          />
          <DecimalField
            control={control}
            name="carton.grossKg"
            label={t('products.fields.grossWeight')}
            suffix="kg"
          />
        </FieldRow>
      </FieldGroup>
      <SectionHeading icon="earth" title={t('products.sections.customs')} />
      <FieldGroup>
        <TextField
          control={control}
          name="hsCode"
          label={t('products.fields.hsCode')}
          inputMode="decimal"
          normalizeText={normalizeNumberText}
        />
        <SelectField
          control={control}
          name="origin"
          label={t('products.fields.origin')}
          options={[{value: null, label: t('products.notGiven')}, ...countryOptions]}
        />
      </FieldGroup>
    </>
  );
}
