import type {ReactNode} from 'react';
import type {StockTotals} from '../../../domain/stock/stockFigures';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney, formatNumber, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

const QUANTITY_NAMES = ['onHand', 'locked', 'available', 'incoming'] as const;

interface StockTotalsBandProps {
  totals: StockTotals;
}

export function StockTotalsBand({totals}: StockTotalsBandProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const canSeeCost = useAccess().canSee('unitCost');
  const {productCount, stockCost, quantitiesByUnit} = totals;

  function formatQuantities(name: (typeof QUANTITY_NAMES)[number]): string {
    const lines = quantitiesByUnit
      .filter(quantities => quantities[name] > 0)
      .map(quantities => formatUnits(quantities[name], quantities.unit));
    return lines.join(' · ') || formatNumber(0);
  }

  return (
    <TotalsBand
      label={canSeeCost ? t('stock.totalValue', {count: productCount}) : t('products.listedCount')}
      value={canSeeCost ? formatMoney(stockCost, baseCurrency) : formatNumber(productCount)}
      breakdown={QUANTITY_NAMES.map(name => ({
        label: t(`stock.${name}`),
        value: formatQuantities(name),
      }))}
    />
  );
}
