import Big from 'big.js';
import {sortBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {calculatePercent, type Decimal} from '../../../domain/core/decimal';
import {BarRow} from '../../components/blocks/bars';
import {createBarScale} from '../../components/blocks/barScale';
import {FigureCards, type FigureCard} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatList, formatNumber, formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import type {RouteReply} from './types';

export function RouteCost({detail}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {plannedCost = {}, unknownCostSkus = []} = detail;
  const parts = sortBy(
    [
      ...detail.bom.map(({id, name, quantityPerUnit, unitCost}) => ({
        id,
        label: `${name}, ${formatNumber(quantityPerUnit)} × ${formatPrice(unitCost)}`,
        cost: unitCost ? Big(unitCost).times(quantityPerUnit).toFixed() : null,
        color: 'navy' as const,
      })),
      ...detail.steps.map(({id, name, laborRate = null}) => ({
        id,
        label: name,
        cost: laborRate,
        color: 'ink' as const,
      })),
    ],
    [part => -Number(part.cost)],
  );
  const getFraction = createBarScale(parts.map(part => part.cost ?? 0));

  function buildCard(label: string, cost: Decimal | null | undefined): FigureCard {
    const percent = cost && plannedCost.unitCost && calculatePercent(cost, plannedCost.unitCost);
    const caption = percent ? t('routes.costShare', {percent}) : undefined;
    return {label, value: formatPrice(cost, baseCurrency), caption};
  }

  return (
    <>
      {unknownCostSkus.length > 0 && (
        <Notice
          title={t('routes.unknownCostTitle')}
          detail={t('routes.unknownCostDetail', {skus: formatList(unknownCostSkus)})}
        />
      )}
      <FigureCards
        cards={[
          buildCard(t('routes.materials'), plannedCost.materialCost),
          buildCard(t('routes.labor'), plannedCost.laborCost),
        ]}
      />
      <SectionHeading icon="chart-bar" title={t('routes.costBreakdown')} />
      {parts.map(({id, label, cost, color}) => (
        <BarRow
          key={id}
          label={label}
          value={formatPrice(cost, baseCurrency)}
          fraction={getFraction(cost ?? 0)}
          color={color}
        />
      ))}
    </>
  );
}
