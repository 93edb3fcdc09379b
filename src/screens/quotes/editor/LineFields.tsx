import {useState, type ReactNode} from 'react';
import {roundUpToCartons} from '../../../../domain/orders/packing';
import {calculateTypedTotal, hasListedPrice} from '../../../../domain/quotes/lineInputs';
import {getListedPrice, type Pricing} from '../../../../domain/quotes/priceList';
import type {CatalogProduct} from '../../../cache/catalog/useCatalog';
import {DecimalField, IntegerField} from '../../../components/forms/fields';
import {ButtonRow} from '../../../components/frame/ActionBar';
import {ComputedField} from '../../../components/inputs/FieldFrame';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {IntegerInput} from '../../../components/inputs/numberInputs';
import {formatMoney} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import type {EditorForm} from './editorValues';
import {useLineValues} from './useLineValues';

interface LineFieldsProps {
  form: EditorForm;
  index: number;
  product: CatalogProduct;
  pricing: Pricing;
}

export function LineFields({form, index, product, pricing}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const {control} = form;
  const line = useLineValues(control, index);
  const [followsPriceList, setFollowsPriceList] = useState(() =>
    hasListedPrice(line, product, pricing),
  );
  const {unitsPerCarton} = product.carton;
  const quantity = line.quantity || 0;
  const roundedQuantity = roundUpToCartons(
    Math.max(quantity, product.minOrderQuantity ?? 0),
    unitsPerCarton ?? 1,
  );

  function applyPriceBreak(newQuantity: number | null): void {
    if (followsPriceList && newQuantity) {
      form.setValue(`lines.${index}.unitPrice`, getListedPrice(product, newQuantity, pricing));
    }
  }

  function setQuantity(newQuantity: number | null): void {
    form.setValue(`lines.${index}.quantity`, newQuantity, {shouldDirty: true});
    applyPriceBreak(newQuantity);
  }

  return (
    <FieldGroup>
      <FieldRow>
        <IntegerField
          control={control}
          name={`lines.${index}.quantity`}
          label={t('core.quantity')}
          hint={
            product.minOrderQuantity
              ? t('quotes.line.minimum', {quantity: product.minOrderQuantity})
              : undefined
          }
          onChange={applyPriceBreak}
          autoFocus
        />
        {unitsPerCarton !== null && (
          <IntegerInput
            label={t('orders.packing.cartons')}
            hint={t('quotes.line.perCarton', {quantity: unitsPerCarton})}
            value={Math.ceil(quantity / unitsPerCarton) || null}
            onChange={cartonCount => setQuantity(cartonCount && cartonCount * unitsPerCarton)}
          />
        )}
      </FieldRow>
      <FieldRow>
        <DecimalField
          control={control}
          name={`lines.${index}.unitPrice`}
          label={t('orders.unitPrice')}
          suffix={pricing.currency}
          onChange={() => setFollowsPriceList(false)}
        />
        <DecimalField
          control={control}
          name={`lines.${index}.discountPercent`}
          label={t('orders.discount')}
          suffix="%"
        />
      </FieldRow>
      <ComputedField
        label={t('quotes.line.total')}
        value={formatMoney(calculateTypedTotal(line), pricing.currency)}
      />
      {roundedQuantity > quantity && (
        <ButtonRow
          actions={[
            {
              variant: 'outline',
              icon: 'package-variant-closed',
              label: t('quotes.line.roundUp', {quantity: roundedQuantity}),
              onPress: () => setQuantity(roundedQuantity),
            },
          ]}
        />
      )}
    </FieldGroup>
  );
}
