import type {ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import type {CatalogProduct} from '../../../domain/products/catalog';
import type {SaveProductInput} from '../../../domain/products/operations';
import {isUnitCostEditable} from '../../../domain/stock/valuation';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, IntegerField} from '../../components/forms/fields';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {DecimalInput} from '../../components/inputs/numberInputs';
import {useAccess} from '../../hooks/useAccess';
import {formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {PriceListFields} from './PriceListFields';

interface PricingFieldsProps {
  form: UseFormReturn<SaveProductInput>;
  /** Undefined for a new product. */
  product: CatalogProduct | undefined;
}

/** The form's value stays undefined until the user types, so a save never overwrites a cost that has moved meanwhile. */
function UnitCostField({form, product}: PricingFieldsProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {field, fieldState} = useController({control: form.control, name: 'unitCost'});
  const label = t('products.fields.unitCost');
  const isEdited = field.value !== undefined;
  if (product && !isUnitCostEditable(product) && !isEdited) {
    return (
      <ComputedField
        label={label}
        hint={t('products.averageCostHint')}
        value={formatPrice(product.unitCost, baseCurrency)}
      />
    );
  }
  return (
    <DecimalInput
      ref={field.ref}
      label={label}
      suffix={baseCurrency}
      errorMessage={fieldState.error?.message}
      value={isEdited ? field.value : product?.unitCost}
      onChange={field.onChange}
    />
  );
}

export function PricingFields({form, product}: PricingFieldsProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {canSee} = useAccess();
  return (
    <>
      <SectionHeading icon="tag-outline" title={t('products.sections.pricing')} />
      <FieldGroup>
        <FieldRow>
          {canSee('listPrice') && (
            <DecimalField
              control={form.control}
              name="listPrice"
              label={t('products.fields.listPrice')}
              suffix={baseCurrency}
            />
          )}
          {canSee('unitCost') && <UnitCostField form={form} product={product} />}
        </FieldRow>
        <IntegerField
          control={form.control}
          name="minOrderQuantity"
          label={t('products.fields.minOrderQuantity')}
        />
      </FieldGroup>
      {canSee('listPrice') && <PriceListFields form={form} />}
    </>
  );
}
