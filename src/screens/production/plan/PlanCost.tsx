import Big from 'big.js';
import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {divideCost, sumCosts} from '../../../../domain/core/costArithmetic';
import {calculatePercent, isPositive} from '../../../../domain/core/decimal';
import type {PlanCostReport} from '../../../../domain/production/costReport';
import type {PlanDetail} from '../../../../domain/production/replies';
import {Paragraph} from '../../../components/blocks/containers';
import {FigureCards} from '../../../components/blocks/Figures';
import {ListRow} from '../../../components/blocks/ListRow';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatList, formatMoney, formatPrice, formatReference} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {ProductCostHistory} from '../../quality/ProductCostHistory';
import {CostBars, VarianceBars, type CostBar} from './costBars';

const MAX_ITEMIZED_MATERIALS = 8;

interface PlanCostProps {
  plan: Redacted<PlanDetail>;
  report: Redacted<PlanCostReport>;
}

function describeDeviation({
  unitCost,
  plannedUnitCost,
}: Redacted<PlanCostReport>): string | undefined {
  const percent =
    unitCost &&
    plannedUnitCost &&
    calculatePercent(Big(unitCost).minus(plannedUnitCost), plannedUnitCost);
  if (!percent) {
    return undefined;
  }
  if (Big(percent).eq(0)) {
    return translate('production.cost.onPlan');
  }
  return translate(isPositive(percent) ? 'production.cost.higher' : 'production.cost.lower', {
    percent: Big(percent).abs().toFixed(),
  });
}

function UnitCostCards({plan, report}: PlanCostProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const basis = plan.status === 'released' ? 'expected' : 'actual';
  const division = report.expectedCost
    ? t(`production.cost.division.${basis}`, {
        total: formatMoney(report.expectedCost),
        quantity: report.goodQuantity,
      })
    : undefined;
  return (
    <FigureCards
      cards={[
        {
          label: t(`production.cost.unitCost.${basis}`),
          value: formatPrice(report.unitCost, baseCurrency),
          caption: report.goodQuantity === 0 ? t('production.cost.nonePassed') : division,
        },
        {
          label: t('production.cost.planned'),
          value: formatPrice(report.plannedUnitCost, baseCurrency),
          caption: describeDeviation(report),
        },
      ]}
    />
  );
}

function getMaterialBars({plan, report}: PlanCostProps): CostBar[] {
  if (plan.materials.length > MAX_ITEMIZED_MATERIALS) {
    return [{label: translate('production.materials'), amount: report.materialCost}];
  }
  return plan.materials.map(material => {
    const quantity = material.usedQuantity + material.spoiledQuantity;
    const totalCost = sumCosts([material.usedCost ?? null, material.spoiledCost ?? null]);
    const unitCost = quantity === 0 ? material.plannedUnitCost : divideCost(totalCost, quantity);
    return {
      label: translate('production.cost.multiplication', {
        name: material.name,
        quantity,
        rate: formatPrice(unitCost),
      }),
      amount: totalCost,
    };
  });
}

export function PlanCost({plan, report}: PlanCostProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const {variance, unvaluedSkus} = report;
  const unvaluedMaterial = plan.materials.find(({sku}) => unvaluedSkus.includes(sku));
  return (
    <>
      <UnitCostCards plan={plan} report={report} />
      {unvaluedSkus.length > 0 && (
        <Notice
          title={t('production.cost.unknownTitle', {skus: formatList(unvaluedSkus)})}
          detail={t('production.cost.unknownHelp')}
          onPress={getOpener('products', unvaluedMaterial?.productId)}
        />
      )}
      <SectionHeading icon="chart-bar" title={t('production.cost.breakdown')} />
      <CostBars
        rows={[
          ...getMaterialBars({plan, report}),
          ...report.steps.map(step => ({
            label: t('production.cost.multiplication', {
              name: step.name,
              quantity: step.workedQuantity,
              rate: formatPrice(step.laborRate),
            }),
            amount: step.laborCost,
          })),
        ]}
      />
      {variance && variance.lines.length > 0 && <VarianceBars variance={variance} />}
      <SectionHeading icon="source-commit" title={t('production.cost.byWorkOrder')} />
      {report.steps.map(step => (
        <ListRow
          key={step.workOrderId}
          title={step.name}
          amount={formatMoney(step.ownCost, baseCurrency)}
          facts={[
            formatReference(step.workOrderNumber),
            t('production.cost.cumulativeAmount', {
              amount: formatMoney(step.cumulativeCost, baseCurrency),
            }),
          ]}
          onPress={getOpener('workOrders', step.workOrderId)}
        />
      ))}
      <Paragraph>
        {t(
          plan.status === 'released'
            ? 'production.cost.formula.expected'
            : 'production.cost.formula.actual',
        )}
      </Paragraph>
      <ProductCostHistory productId={plan.productId} />
    </>
  );
}
