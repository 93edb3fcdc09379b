import type {ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {UNITS, type Unit} from '../../../domain/core/units';
import type {SaveProductInput} from '../../../domain/products/operations';
import {SelectField, TextField} from '../../components/forms/fields';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useTranslate} from '../../locales/i18n';

interface IdentityFieldsProps {
  control: Control<SaveProductInput>;
  /** The product's unit, when it can no longer change. */
  fixedUnit?: Unit;
}

export function IdentityFields({control, fixedUnit}: IdentityFieldsProps): ReactNode {
  const t = useTranslate();
  const unitLabel = t('products.fields.unit');
  return (
    <FieldGroup>
      <FieldRow>
        <TextField
          control={control}
          name="sku"
          label={t('products.fields.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        {fixedUnit ? (
          <ComputedField
            label={unitLabel}
            hint={t('products.unitLockedHint')}
            value={t(`core.units.${fixedUnit}`)}
          />
        ) : (
          <SelectField
            control={control}
            name="unit"
            label={unitLabel}
            options={UNITS.map(value => ({value, label: t(`core.units.${value}`)}))}
          />
        )}
      </FieldRow>
      <TextField control={control} name="name" label={t('core.name')} />
    </FieldGroup>
  );
}
