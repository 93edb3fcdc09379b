import type {ReactNode} from 'react';
import {useFieldArray, useWatch, type Control, type UseFormReturn} from 'react-hook-form';
import {View} from 'react-native';
import {
  isPositive,
  multiplyAmount,
  readTypedNumber,
  subtractAmounts,
  sumAmounts,
  type Decimal,
} from '../../../domain/core/decimal';
import type {PurchaseLineInput, SavePurchaseOrderInput} from '../../../domain/purchasing/inputs';
import {calculateDeposit} from '../../../domain/purchasing/payments';
import {layout} from '../../components/base/layout';
import {Text} from '../../components/base/Text';
import {DecimalField, IntegerField} from '../../components/forms/fields';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {ProductLinesSection} from '../stock/ProductLinesSection';
import {useLastPrices} from './useLastPrices';

type OrderControl = Control<SavePurchaseOrderInput>;

function calculateTypedAmount({
  quantity,
  purchasePrice,
}: Omit<PurchaseLineInput, 'productId'>): Decimal {
  return multiplyAmount(readTypedNumber(purchasePrice), readTypedNumber(quantity));
}

interface LineFieldsProps {
  control: OrderControl;
  index: number;
  sku: string;
  lastPrice: Decimal | undefined;
}

function LineFields({control, index, sku, lastPrice}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const [quantity, purchasePrice, currency] = useWatch({
    control,
    name: [`lines.${index}.quantity`, `lines.${index}.purchasePrice`, 'currency'],
  });
  return (
    <>
      <FieldRow>
        <IntegerField
          control={control}
          name={`lines.${index}.quantity`}
          label={t('core.quantity')}
          aria-label={`${t('core.quantity')}, ${sku}`}
        />
        <DecimalField
          control={control}
          name={`lines.${index}.purchasePrice`}
          label={t('purchasing.unitPrice')}
          aria-label={`${t('purchasing.unitPrice')}, ${sku}`}
          suffix={currency}
        />
      </FieldRow>
      <View style={layout.row}>
        <Text variant="meta" style={layout.fill}>
          {lastPrice && t('purchasing.lastPrice', {price: lastPrice, currency})}
        </Text>
        <Text variant="amount">
          {formatMoney(calculateTypedAmount({quantity, purchasePrice}), currency)}
        </Text>
      </View>
    </>
  );
}

export function PurchaseOrderLines({
  form,
}: {
  form: UseFormReturn<SavePurchaseOrderInput>;
}): ReactNode {
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const lastPrices = useLastPrices(form);
  return (
    <ProductLinesSection
      lines={fields}
      isSubmitted={form.formState.isSubmitted}
      onAdd={products =>
        append(
          products.map(({id}) => ({
            productId: id,
            quantity: 1,
            purchasePrice: lastPrices.get(id) ?? '',
          })),
          {shouldFocus: false},
        )
      }
      onRemove={remove}
      renderFields={(index, {id, sku}) => (
        <LineFields control={control} index={index} sku={sku} lastPrice={lastPrices.get(id)} />
      )}
    />
  );
}

export function PurchaseOrderTotal({control}: {control: OrderControl}): ReactNode {
  const t = useTranslate();
  const [lines, currency, depositPercent] = useWatch({
    control,
    name: ['lines', 'currency', 'depositPercent'],
  });
  const total = sumAmounts(lines.map(calculateTypedAmount));
  const deposit = calculateDeposit(total, readTypedNumber(depositPercent));
  const breakdown = [
    {label: t('purchasing.deposit'), value: formatMoney(deposit, currency)},
    {label: t('purchasing.balance'), value: formatMoney(subtractAmounts(total, deposit), currency)},
  ];
  return (
    <TotalsBand
      label={t('stockDocs.total')}
      value={formatMoney(total, currency)}
      breakdown={isPositive(deposit) ? breakdown : []}
    />
  );
}
