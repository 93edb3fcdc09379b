import type {ReactNode} from 'react';
import type {Currency} from '../../../domain/core/currencies';
import {multiplyAmount, type Decimal} from '../../../domain/core/decimal';
import {
  calculateMargin,
  calculateTotalCost,
  getUnknownCostSkus,
  type CostedLine,
} from '../../../domain/orders/pricing';
import type {OptionalItems} from '../../components/base/optionalItems';
import {Paragraph} from '../../components/blocks/containers';
import {Figures, type Figure} from '../../components/blocks/Figures';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney, formatPercent} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {describeSkus} from './salesText';

export interface SalesAmounts {
  currency: Currency;
  exchangeRate: Decimal;
  total: Decimal;
  lines: readonly CostedLine[];
}

export function SalesTotalsBand({
  label,
  amounts,
}: {
  label: string;
  amounts: SalesAmounts;
}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const canSeeCost = useAccess().canSee('unitCost');
  const {currency, exchangeRate, total} = amounts;
  const totalCost = calculateTotalCost(amounts.lines);
  return (
    <TotalsBand
      label={label}
      value={formatMoney(total, currency)}
      breakdown={[
        currency !== baseCurrency && {
          label: t('orders.inBaseCurrency', {baseCurrency, rate: exchangeRate}),
          value: formatMoney(multiplyAmount(total, exchangeRate), baseCurrency),
        },
        canSeeCost && {label: t('orders.cost'), value: formatMoney(totalCost, baseCurrency)},
        canSeeCost && {
          label: t('orders.grossMargin'),
          value: formatMoney(calculateMargin(amounts, totalCost).margin, baseCurrency),
        },
      ]}
    />
  );
}

/** `figures` followed by the margin, for the roles that may see it. */
export function FiguresWithMargin({
  figures,
  amounts,
}: {
  figures: OptionalItems<Figure>;
  amounts: SalesAmounts;
}): ReactNode {
  const t = useTranslate();
  const canSeeCost = useAccess().canSee('unitCost');
  const {marginPercent} = calculateMargin(amounts, calculateTotalCost(amounts.lines));
  const unknownCostSkus = canSeeCost ? getUnknownCostSkus(amounts.lines) : [];
  return (
    <>
      <Figures
        figures={[
          ...figures,
          canSeeCost && {
            label: t('orders.margin'),
            value: formatPercent(marginPercent),
            color: marginPercent?.startsWith('-') ? 'red' : undefined,
          },
        ]}
      />
      {unknownCostSkus.length > 0 && (
        <Paragraph>{t('orders.unknownCost', {skus: describeSkus(unknownCostSkus)})}</Paragraph>
      )}
    </>
  );
}
