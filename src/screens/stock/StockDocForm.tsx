import type {ComponentType, ReactNode} from 'react';
import {FormProvider, useFieldArray, useFormContext, useFormState, useWatch} from 'react-hook-form';
import type {ProductQuantity} from '../../../domain/core/productLines';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {getLevel} from '../../../domain/stock/levels';
import type {StockDocInput} from '../../../domain/stock/operations';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {Button} from '../../components/base/Button';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {RemovableLine} from '../../components/forms/RemovableLine';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {QueryFallback} from '../../components/states/QueryView';
import type {CommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {ProductPicker} from '../products/ProductPicker';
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
  const catalog = useCatalog();
  const picker = useDisclosure();
  const {control} = useFormContext<DraftValues>();
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const warehouseId = useWatch({control, name: 'warehouseId'});
  const linesError = useFormState({control, name: 'lines'}).errors.lines;
  const errorMessage = linesError?.message ?? linesError?.root?.message;

  function isOffered(product: CatalogProduct): boolean {
    const isListed = fields.some(line => line.productId === product.id);
    return !isListed && (kind !== 'transfer' || getLevel(product, warehouseId).onHand > 0);
  }

  function renderLine({id, productId}: (typeof fields)[number], index: number): ReactNode {
    const product = catalog.getProduct(productId);
    if (!product) {
      return <QueryFallback key={id} error={catalog.error} refetch={catalog.refetch} />;
    }
    const {onHand, locked} = getLevel(product, warehouseId);
    return (
      <RemovableLine
        key={id}
        title={product.name}
        facts={[
          product.sku,
          t('stock.onHandCount', {quantity: onHand}),
          locked > 0 && t('stock.lockedCount', {quantity: locked}),
        ]}
        removeLabel={t('stock.removeLine', {sku: product.sku})}
        onRemove={() => remove(index)}>
        <LineFields index={index} product={product} warehouseId={warehouseId} />
      </RemovableLine>
    );
  }

  return (
    <>
      <SectionHeading icon="cube-outline" title={t('products.title')} count={fields.length} />
      {fields.map(renderLine)}
      {errorMessage ? (
        <Paragraph role="alert" color="red">
          {fields.length === 0 ? t('stock.noLines') : errorMessage}
        </Paragraph>
      ) : null}
      <Button
        variant="outline"
        icon="plus"
        label={t('stock.addProducts')}
        onPress={picker.open}
        style={layout.block}
      />
      {picker.isOpen && (
        <ProductPicker
          filter={isOffered}
          onPickMany={products =>
            append(
              products.map(({id}) => createDraftLine(id)),
              {shouldFocus: false},
            )
          }
          onClose={picker.close}
        />
      )}
    </>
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
