import type {StockFigures} from '../../../domain/stock/stockFigures';
import type {PillProps} from '../../components/base/Pill';
import {formatNumber} from '../../locales/format';
import type {Translate} from '../../locales/i18n';

/** "+120", "−8" or "0". */
export function formatSignedQuantity(quantity: number): string {
  return `${quantity > 0 ? '+' : ''}${formatNumber(quantity)}`;
}

export function getAvailabilityPill(
  t: Translate,
  {available, locked}: Pick<StockFigures, 'available' | 'locked'>,
): PillProps {
  if (available > 0) {
    return {label: t('stock.availableCount', {quantity: available}), tone: 'success'};
  }
  return locked > 0
    ? {label: t('stock.allLocked'), tone: 'warning'}
    : {label: t('stock.outOfStock'), tone: 'neutral'};
}
