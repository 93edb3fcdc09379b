import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useFormContext, useFormState, useWatch} from 'react-hook-form';
import type {InputOf} from '../../../domain/registry/operations';
import {getLevel} from '../../../domain/stock/levels';
import {IntegerField} from '../../components/forms/fields';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {UNKNOWN_FIGURE} from '../../locales/format';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {createDraftLine, getInitialValues, usePostedHandler} from './stockDocDraft';
import {StockDocForm, type LineFieldsProps} from './StockDocForm';
import {formatSignedQuantity} from './stockFormat';

function CountLineFields({index, product, warehouseId}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const {control, setValue} = useFormContext<InputOf<'stock.postCount'>>();
  const {submitCount} = useFormState({control});
  const quantity = useWatch({control, name: `lines.${index}.quantity`});
  const {onHand} = getLevel(product, warehouseId);

  // The book quantity is taken when the count is typed and after a refusal, never by a background refresh.
  const recordBookQuantity = useEffectEvent(() => setValue(`lines.${index}.bookQuantity`, onHand));
  useEffect(() => {
    if (quantity !== null) {
      recordBookQuantity();
    }
  }, [quantity, warehouseId, submitCount]);

  return (
    <FieldRow>
      <IntegerField
        control={control}
        name={`lines.${index}.quantity`}
        label={t('stock.count.counted')}
      />
      <ComputedField
        label={t('stock.count.difference')}
        value={
          Number.isSafeInteger(quantity) ? formatSignedQuantity(quantity - onHand) : UNKNOWN_FIGURE
        }
      />
    </FieldRow>
  );
}

export function CountScreen({route}: ScreenProps<'StockCount'>): ReactNode {
  const t = useTranslate();
  const onSaved = usePostedHandler();
  const values = getInitialValues(route.params, productId => ({
    ...createDraftLine(productId),
    bookQuantity: null,
  }));
  const commandForm = useCommandForm(
    'stock.postCount',
    {...values, reason: t('stock.count.defaultReason')},
    {onSaved},
  );
  return <StockDocForm kind="count" commandForm={commandForm} LineFields={CountLineFields} />;
}
