import type {ReactNode} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import type {InputOf} from '../../../domain/registry/operations';
import {getAvailable} from '../../../domain/stock/levels';
import {IntegerField} from '../../components/forms/fields';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {formatNumber} from '../../locales/format';
import {useCaller} from '../../store/MemberContext';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {createDraftLine, getInitialValues, usePostedHandler} from './stockDocDraft';
import {StockDocForm, type LineFieldsProps} from './StockDocForm';

function TransferLineFields({index, product, warehouseId}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const {control} = useFormContext<InputOf<'stock.postTransfer'>>();
  const quantity = useWatch({control, name: `lines.${index}.quantity`});
  const remaining =
    getAvailable(product, warehouseId) - (Number.isSafeInteger(quantity) ? quantity : 0);
  return (
    <FieldRow>
      <IntegerField control={control} name={`lines.${index}.quantity`} label={t('core.quantity')} />
      <ComputedField label={t('stock.transfer.remaining')} value={formatNumber(remaining)} />
    </FieldRow>
  );
}

export function TransferScreen({route}: ScreenProps<'StockTransfer'>): ReactNode {
  const {warehouses} = useCaller().company;
  const onSaved = usePostedHandler();
  const values = getInitialValues(route.params, createDraftLine);
  const toWarehouseId = warehouses.find(({id}) => id !== values.warehouseId)?.id ?? null;
  const commandForm = useCommandForm('stock.postTransfer', {...values, toWarehouseId}, {onSaved});
  return <StockDocForm kind="transfer" commandForm={commandForm} LineFields={TransferLineFields} />;
}
