import type {ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import type {InputOf} from '../../../domain/registry/operations';
import {DecimalField, IntegerField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {useCaller} from '../../store/MemberContext';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {createDraftLine, getInitialValues, usePostedHandler} from './stockDocDraft';
import {StockDocForm, type LineFieldsProps} from './StockDocForm';

function OpeningLineFields({index, product}: LineFieldsProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {control} = useFormContext<InputOf<'stock.addOpening'>>();
  return (
    <FieldRow>
      <IntegerField control={control} name={`lines.${index}.quantity`} label={t('core.quantity')} />
      {product.unitCost !== undefined && (
        <DecimalField
          control={control}
          name={`lines.${index}.unitCost`}
          label={t('products.fields.unitCost')}
          placeholder={product.unitCost ?? undefined}
          suffix={baseCurrency}
        />
      )}
    </FieldRow>
  );
}

export function OpeningStockScreen({route}: ScreenProps<'OpeningStock'>): ReactNode {
  const onSaved = usePostedHandler();
  const commandForm = useCommandForm(
    'stock.addOpening',
    getInitialValues(route.params, createDraftLine),
    {onSaved},
  );
  return <StockDocForm kind="opening" commandForm={commandForm} LineFields={OpeningLineFields} />;
}
