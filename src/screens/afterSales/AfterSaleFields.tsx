import type {ReactNode} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {View} from 'react-native';
import {
  PAYERS,
  type AfterSaleLimits,
  type OpenAfterSaleInput,
} from '../../../domain/afterSales/operations';
import {isPositive, readTypedNumber, subtractAmounts} from '../../../domain/core/decimal';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField} from '../../components/forms/fields';
import {QuantityRow} from '../../components/forms/QuantityRow';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {Checkbox} from '../../components/inputs/toggles';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

interface CaseFieldsProps {
  control: Control<OpenAfterSaleInput>;
  limits: AfterSaleLimits;
}

/** The fields of a return or an exchange. */
export function GoodsFields({control, limits: {returnableLines}}: CaseFieldsProps): ReactNode {
  const t = useTranslate();
  if (returnableLines.length === 0) {
    return <Notice title={t('afterSales.nothingReturnable')} />;
  }
  return (
    <>
      <SectionHeading icon="cube-outline" title={t('afterSales.goods')} />
      {returnableLines.map((line, index) => (
        <QuantityRow
          key={line.productId}
          control={control}
          name={`lines.${index}.quantity`}
          product={line}
          label={t('core.quantity')}
          limitText={t('afterSales.upTo', {units: formatUnits(line.quantity, line.unit)})}
        />
      ))}
      <FieldGroup>
        <WarehouseField control={control} name="warehouseId" />
      </FieldGroup>
    </>
  );
}

/** The fields of a refund or a price difference. */
export function MoneyFields({
  control,
  limits: {order, refundableAmount},
}: CaseFieldsProps): ReactNode {
  const t = useTranslate();
  const [type, typedAmount] = useWatch({control, name: ['type', 'amount']});
  const {field: payerField} = useController({control, name: 'payer'});
  const payer = type === 'difference' && payerField.value === 'customer' ? 'customer' : 'company';
  const amount = readTypedNumber(typedAmount);
  const {currency, customerName} = order;
  const refundedAmount = subtractAmounts(order.collected, refundableAmount);
  return (
    <>
      <FieldGroup>
        {type === 'difference' && (
          <View role="radiogroup">
            {PAYERS.map(option => (
              <Checkbox
                key={option}
                role="radio"
                label={t(`afterSales.payers.${option}`)}
                value={payer === option}
                onChange={() => payerField.onChange(option)}
              />
            ))}
          </View>
        )}
        <DecimalField
          control={control}
          name="amount"
          label={t('core.amount')}
          suffix={currency}
          hint={
            payer === 'company'
              ? t('afterSales.refundable', {amount: refundableAmount, currency})
              : undefined
          }
        />
      </FieldGroup>
      {payer === 'company' && isPositive(refundedAmount) && (
        <Notice title={t('afterSales.alreadyRefunded', {amount: refundedAmount, currency})} />
      )}
      {isPositive(amount) && (
        <Notice
          tone="info"
          icon={payer === 'company' ? 'cash-minus' : 'cash-plus'}
          title={t(`afterSales.pays.${payer}`, {name: customerName, amount, currency})}
          detail={t(`afterSales.financeGets.${payer}`)}
        />
      )}
    </>
  );
}
