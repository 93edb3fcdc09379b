import Big from 'big.js';
import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {isPositive, type Decimal} from '../../../../domain/core/decimal';
import type {CostVariance} from '../../../../domain/production/costVariance';
import {BarRow} from '../../../components/blocks/bars';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import type {ColorName} from '../../../constants/theme';
import {formatMoney} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';

export interface CostBar {
  label: string;
  amount: Decimal | null | undefined;
  color?: ColorName;
}

/** Each bar's length is its share of the sum of all magnitudes. */
export function CostBars({rows}: {rows: CostBar[]}): ReactNode {
  const {baseCurrency} = useCaller().company;
  const getMagnitude = (row: CostBar): number => Math.abs(Number(row.amount ?? 0));
  const totalMagnitude = sumBy(rows, getMagnitude) || 1;
  return rows.map((row, index) => (
    <BarRow
      key={index}
      label={row.label}
      value={formatMoney(row.amount, baseCurrency)}
      fraction={getMagnitude(row) / totalMagnitude}
      color={row.color}
    />
  ));
}

/** Splits the difference from the plan into price, usage, scrap and rework. */
export function VarianceBars({variance}: {variance: Redacted<CostVariance>}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const difference = Big(variance.varianceCost ?? 0);
  return (
    <>
      <SectionHeading
        icon="scale-balance"
        title={t(difference.lt(0) ? 'production.cost.underPlan' : 'production.cost.overPlan', {
          amount: formatMoney(difference.abs(), baseCurrency),
        })}
      />
      <CostBars
        rows={variance.lines.map(({kind, quantity, stepName, varianceCost}) => ({
          label: t(`production.cost.variance.${kind}`, {quantity, stepName}),
          amount: varianceCost,
          color: isPositive(varianceCost ?? 0) ? 'red' : 'green',
        }))}
      />
    </>
  );
}
