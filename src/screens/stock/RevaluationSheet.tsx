import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {
  multiplyAmount,
  readTypedNumber,
  subtractAmounts,
  type Decimal,
} from '../../../domain/core/decimal';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {DecimalField, TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {ProductStrip} from '../../components/frame/Strip';
import {ComputedField} from '../../components/inputs/FieldFrame';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {formatMoney, formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface RevaluationSheetProps {
  product: CatalogProduct;
  proposedUnitCost?: Decimal | null;
  onClose: () => void;
}

export function RevaluationSheet({
  product,
  proposedUnitCost = null,
  onClose,
}: RevaluationSheetProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const commandForm = useCommandForm(
    'stock.postRevaluation',
    {id: product.id, unitCost: proposedUnitCost, reason: ''},
    {
      onSaved({number}) {
        onClose();
        showToast(t('stock.posted', {number}));
      },
    },
  );
  const {control} = commandForm;
  const unitCost = useWatch({control, name: 'unitCost'});
  const costChange = unitCost
    ? subtractAmounts(
        multiplyAmount(readTypedNumber(unitCost), product.onHand),
        product.stockCost ?? 0,
      )
    : null;

  return (
    <FormSheet
      title={t('stock.revaluation.title')}
      submitLabel={t('stock.revaluation.submit')}
      commandForm={commandForm}
      onClose={onClose}>
      <ProductStrip sku={product.sku} name={product.name} />
      <FieldGroup>
        <FieldRow>
          <ComputedField
            label={t('stock.onHand')}
            value={formatUnits(product.onHand, product.unit)}
          />
          <ComputedField
            label={t('stock.revaluation.currentCost')}
            value={formatPrice(product.unitCost, baseCurrency)}
          />
        </FieldRow>
        <FieldRow>
          <DecimalField
            control={control}
            name="unitCost"
            label={t('stock.revaluation.newCost')}
            suffix={baseCurrency}
            autoFocus
          />
          <ComputedField
            label={t('stock.revaluation.change')}
            value={formatMoney(costChange, baseCurrency)}
          />
        </FieldRow>
        <TextField control={control} name="reason" label={t('core.reason')} />
      </FieldGroup>
    </FormSheet>
  );
}
