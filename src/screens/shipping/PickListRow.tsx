import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {StockingLine} from '../../../domain/shipping/operations';
import {ListRow} from '../../components/blocks/ListRow';
import {Checkbox} from '../../components/inputs/toggles';
import {formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';

function describeCartons({lockedQuantity, unitsPerCarton, unit}: StockingLine): string | null {
  if (!unitsPerCarton || lockedQuantity < unitsPerCarton) {
    return null;
  }
  const looseQuantity = lockedQuantity % unitsPerCarton;
  return compact([
    translate('shipping.cartonCount', {count: Math.floor(lockedQuantity / unitsPerCarton)}),
    looseQuantity > 0 && formatUnits(looseQuantity, unit),
  ]).join(' + ');
}

interface PickListRowProps {
  line: StockingLine;
  isPicked: boolean;
  onToggle: () => void;
}

/** What to fetch of one product: its cartons and its lots, oldest first. */
export function PickListRow({line, isPicked, onToggle}: PickListRowProps): ReactNode {
  const t = useTranslate();
  return (
    <ListRow
      title={`${line.sku} ${line.name}`}
      amount={formatUnits(line.lockedQuantity, line.unit)}
      amountColor={isPicked ? 'green' : undefined}
      facts={[
        describeCartons(line),
        ...line.lots.map(lot =>
          t('shipping.fromLot', {quantity: lot.quantity, number: lot.lotNumber}),
        ),
      ]}
      onPress={onToggle}
      leading={
        <Checkbox
          isLabelHidden
          label={t('shipping.picked', {sku: line.sku})}
          value={isPicked}
          onChange={onToggle}
        />
      }
    />
  );
}
