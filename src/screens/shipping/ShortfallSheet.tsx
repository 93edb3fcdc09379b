import {xor} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {StockingLine} from '../../../domain/shipping/operations';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {ActionBar} from '../../components/frame/ActionBar';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import {showToast} from '../../components/overlays/dialogs';
import {Sheet} from '../../components/overlays/Sheet';
import {describeError} from '../../locales/describe';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

const OPERATIONS = {
  purchase: 'shipping.generatePurchasePlan',
  production: 'shipping.generateProductionPlans',
} as const;

export type SupplyMethod = keyof typeof OPERATIONS;

/** Products that the factory can make start unselected, unless nothing else is on offer. */
function getDefaultSelection(lines: readonly StockingLine[]): string[] {
  const boughtLines = lines.filter(line => !line.hasRoute);
  return (boughtLines.length > 0 ? boughtLines : lines).map(line => line.productId);
}

interface ShortfallSheetProps {
  planId: string;
  method: SupplyMethod;
  /** Each `quantity` is the product's shortfall. */
  lines: readonly StockingLine[];
  onClose: () => void;
}

export function ShortfallSheet({planId, method, lines, onClose}: ShortfallSheetProps): ReactNode {
  const t = useTranslate();
  const command = useCommand(OPERATIONS[method], {errorDisplay: 'inline'});
  const [productIds, setProductIds] = useState(() => getDefaultSelection(lines));
  const toggleProduct = (productId: string): void => setProductIds(xor(productIds, [productId]));

  async function generatePlans(): Promise<void> {
    const outcome = await command.run({id: planId, productIds});
    if (outcome.status === 'done') {
      const numbers = outcome.result.plans.map(plan => plan.number).join(', ');
      onClose();
      showToast(numbers ? t('shipping.created', {numbers}) : t('shipping.alreadyCovered'));
    }
  }

  const submitAction = {
    ...command.buttonProps,
    ...(productIds.length === 0 && {disabledReason: t('shipping.selectProduct')}),
    label: t(`shipping.${method}.submit`),
    onPress: generatePlans,
  };
  return (
    <Sheet
      title={t(`shipping.${method}.label`)}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[submitAction]}
          errorMessage={command.error ? describeError(command.error) : undefined}
        />
      }>
      <Paragraph>{t(`shipping.${method}.help`)}</Paragraph>
      {lines.map(({productId, sku, name, quantity, unit, hasRoute, elsewhereQuantity}) => (
        <ListRow
          key={productId}
          title={name}
          amount={formatUnits(quantity, unit)}
          facts={[
            sku,
            method === 'purchase' && hasRoute && t('shipping.canBeMade'),
            elsewhereQuantity > 0 && t('shipping.elsewhere', {quantity: elsewhereQuantity}),
          ]}
          onPress={() => toggleProduct(productId)}
          leading={
            <SelectionCheckbox
              name={sku}
              value={productIds.includes(productId)}
              onChange={() => toggleProduct(productId)}
            />
          }
        />
      ))}
    </Sheet>
  );
}
