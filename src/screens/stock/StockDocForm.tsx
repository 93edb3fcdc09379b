import {useCallback, type ComponentType, type ReactNode} from 'react';
import {FormProvider, useFieldArray, useFormContext, useFormState, useWatch} from 'react-hook-form';
import type {ProductQuantity} from '../../../domain/core/productLines';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {getLevel} from '../../../domain/stock/levels';
import type {StockDocInput} from '../../../domain/stock/operations';
import type {OptionalItems} from '../../components/base/optionalItems';
import {SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import type {CommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {ProductLinesSection} from './ProductLinesSection';
import {createDraftLine, type DraftLine} from './stockDocDraft';

type DraftValues = StockDocInput<DraftLine> & {toWarehouseId?: string};

export interface LineFieldsProps {
  index: number;
  product: CatalogProduct;
  warehouseId: string;
}

interface StockDocFieldsProps {
  kind: 'opening' | 'count' | 'adjustment' | 'transfer';
  /** Reads the form through `useFormContext`. */
  LineFields: ComponentType<LineFieldsProps>;
}

function HeaderFields({kind}: Pick<StockDocFieldsProps, 'kind'>): ReactNode {
  const t = useTranslate();
  const {control} = useFormContext<DraftValues>();
  const options = useCaller().company.warehouses.map(({id, name}) => ({value: id, label: name}));
  const isTransfer = kind === 'transfer';
  return (
    <FieldGroup>
      <FieldRow>
        <SelectField
          control={control}
          name="warehouseId"
          label={t(isTransfer ? 'stock.transfer.from' : 'core.warehouse')}
          options={options}
        />
        {isTransfer && (
          <SelectField
            control={control}
            name="toWarehouseId"
            label={t('stock.transfer.to')}
            options={options}
          />
        )}
      </FieldRow>
      <TextField
        control={control}
        name="reason"
        label={t(kind === 'opening' || isTransfer ? 'core.note' : 'core.reason')}
      />
    </FieldGroup>
  );
}

function LineList({kind, LineFields}: StockDocFieldsProps): ReactNode {
  const t = useTranslate();
  const {control} = useFormContext<DraftValues>();
  const {isSubmitted} = useFormState({control});
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const warehouseId = useWatch({control, name: 'warehouseId'});
  const isOnHand = useCallback(
    (product: CatalogProduct) => getLevel(product, warehouseId).onHand > 0,
    [warehouseId],
  );

  function describeStock(product: CatalogProduct): OptionalItems<string> {
    const {onHand, locked} = getLevel(product, warehouseId);
    return [
      t('stock.onHandCount', {quantity: onHand}),
      locked > 0 && t('stock.lockedCount', {quantity: locked}),
    ];
  }

  return (
    <ProductLinesSection
      lines={fields}
      isSubmitted={isSubmitted}
      filter={kind === 'transfer' ? isOnHand : undefined}
      describeStock={describeStock}
      onAdd={products =>
        append(
          products.map(({id}) => createDraftLine(id)),
          {shouldFocus: false},
        )
      }
      onRemove={remove}
      renderFields={(index, product) => (
        <LineFields index={index} product={product} warehouseId={warehouseId} />
      )}
    />
  );
}

/** The form that opening stock, counts, adjustments and transfers share. */
export function StockDocForm<Values extends StockDocInput<ProductQuantity>>({
  commandForm,
  kind,
  LineFields,
}: StockDocFieldsProps & {commandForm: CommandForm<Values>}): ReactNode {
  const t = useTranslate();
  return (
    <FormScreen
      title={t(`stock.${kind}.title`)}
      submitLabel={t(`stock.${kind}.submit`)}
      commandForm={commandForm}>
      <FormProvider {...commandForm.form}>
        <HeaderFields kind={kind} />
        <LineList kind={kind} LineFields={LineFields} />
      </FormProvider>
    </FormScreen>
  );
}
