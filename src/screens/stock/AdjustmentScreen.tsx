import {useState, type ReactNode} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import type {InputOf} from '../../../domain/registry/operations';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {IntegerInput} from '../../components/inputs/numberInputs';
import {SelectInput} from '../../components/inputs/SelectInput';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {createDraftLine, getInitialValues, usePostedHandler} from './stockDocDraft';
import {StockDocForm, type LineFieldsProps} from './StockDocForm';

/** The sign is chosen from a list, because the numeric keypad of iOS has no minus key. */
function AdjustmentLineFields({index}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const {control} = useFormContext<InputOf<'stock.postAdjustment'>>();
  const {field, fieldState} = useController({control, name: `lines.${index}.quantity`});
  const [sign, setSign] = useState(-1);
  const magnitude = field.value && Math.abs(field.value);

  function setQuantity(newSign: number, newMagnitude: number | null): void {
    setSign(newSign);
    field.onChange(newMagnitude && newSign * Math.abs(newMagnitude));
  }

  return (
    <FieldRow>
      <SelectInput
        label={t('stock.adjustment.direction')}
        options={[
          {value: -1, label: t('stock.adjustment.decrease')},
          {value: 1, label: t('stock.adjustment.increase')},
        ]}
        value={sign}
        onChange={newSign => setQuantity(newSign, magnitude)}
      />
      <IntegerInput
        ref={field.ref}
        label={t('core.quantity')}
        errorMessage={fieldState.error?.message}
        value={magnitude}
        onChange={typedValue =>
          setQuantity(typedValue !== null && typedValue < 0 ? -1 : sign, typedValue)
        }
      />
    </FieldRow>
  );
}

export function AdjustmentScreen({route}: ScreenProps<'StockAdjustment'>): ReactNode {
  const onSaved = usePostedHandler();
  const commandForm = useCommandForm(
    'stock.postAdjustment',
    getInitialValues(route.params, createDraftLine),
    {onSaved},
  );
  return (
    <StockDocForm kind="adjustment" commandForm={commandForm} LineFields={AdjustmentLineFields} />
  );
}
