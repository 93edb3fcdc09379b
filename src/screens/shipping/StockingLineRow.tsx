import type {ReactNode} from 'react';
import type {StockingLine} from '../../../domain/shipping/operations';
import type {PillProps} from '../../components/base/Pill';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import {formatNumber, formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

interface StockingLineRowProps {
  line: StockingLine;
  incomingQuantity: number;
  /** False once the plan is shipped or cancelled, when stock figures no longer apply. */
  isOpen: boolean;
}

function getLinePill({line, incomingQuantity}: Omit<StockingLineRowProps, 'isOpen'>): PillProps {
  const unlockedQuantity = line.quantity - line.lockedQuantity;
  const missingQuantity = unlockedQuantity - line.availableQuantity;
  if (unlockedQuantity === 0) {
    return {label: translate('shipping.locked'), tone: 'success'};
  }
  if (missingQuantity <= 0) {
    return {label: translate('shipping.pills.inStock'), tone: 'info'};
  }
  return missingQuantity > incomingQuantity
    ? {
        label: translate('shipping.pills.shortBy', {quantity: missingQuantity - incomingQuantity}),
        tone: 'warning',
      }
    : {label: translate('shipping.pills.incoming', {quantity: incomingQuantity}), tone: 'info'};
}

/** Names the stock that a transfer could bring, while the plan's own warehouse has too little. */
function describeStockElsewhere(line: StockingLine): string | false {
  const isShort = line.lockedQuantity + line.availableQuantity < line.quantity;
  return (
    isShort &&
    line.elsewhereQuantity > 0 &&
    translate('shipping.elsewhere', {quantity: line.elsewhereQuantity})
  );
}

export function StockingLineRow({line, incomingQuantity, isOpen}: StockingLineRowProps): ReactNode {
  const t = useTranslate();
  const openProduct = useRecordOpener()('products', line.productId);
  if (!isOpen) {
    return (
      <ListRow
        title={line.name}
        amount={formatUnits(line.quantity, line.unit)}
        facts={[line.sku]}
        onPress={openProduct}
      />
    );
  }
  return (
    <ListRow
      title={line.name}
      amount={`${formatNumber(line.lockedQuantity)} / ${formatUnits(line.quantity, line.unit)}`}
      facts={[
        line.sku,
        t('shipping.available', {quantity: line.availableQuantity}),
        describeStockElsewhere(line),
      ]}
      pill={getLinePill({line, incomingQuantity})}
      onPress={openProduct}>
      <ProgressBar
        total={line.quantity}
        segments={[
          {value: line.lockedQuantity, color: 'navy'},
          {
            value: Math.min(incomingQuantity, line.quantity - line.lockedQuantity),
            color: 'progress',
          },
        ]}
      />
    </ListRow>
  );
}
