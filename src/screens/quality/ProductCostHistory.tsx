import type {ReactNode} from 'react';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {ProgressBar} from '../../components/blocks/bars';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {formatDate, formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

function PlanCostRows({plans}: {plans: Reply<'quality.listFinishedPlans'>}): ReactNode {
  const t = useTranslate();
  const {baseCurrency: currency} = useCaller().company;
  const getOpener = useRecordOpener();
  if (plans.length === 0) {
    return <Paragraph>{t('quality.costHistory.empty')}</Paragraph>;
  }
  const largestCost = Math.max(...plans.map(plan => Number(plan.unitCost)));
  return plans.map(({id, number, endedDate, receivedQuantity, unit, unitCost, plannedUnitCost}) => {
    const costWithinPlan = Math.min(Number(unitCost), Number(plannedUnitCost ?? unitCost));
    return (
      <ListRow
        key={id}
        title={number}
        amount={formatPrice(unitCost, currency)}
        facts={[
          endedDate && formatDate(endedDate),
          formatUnits(receivedQuantity, unit),
          plannedUnitCost && t('quality.costHistory.planned', {plannedUnitCost, currency}),
        ]}
        onPress={getOpener('productionPlans', id)}>
        <ProgressBar
          total={largestCost}
          segments={[
            {value: costWithinPlan, color: 'navy'},
            {value: Number(unitCost) - costWithinPlan, color: 'red'},
          ]}
        />
      </ListRow>
    );
  });
}

/** A product's unit cost over its latest finished plans. Renders nothing for a role that cannot see costs. */
export function ProductCostHistory({productId}: {productId: string}): ReactNode {
  const t = useTranslate();
  const {canSee, canCall} = useAccess();
  const isVisible = canSee('unitCost') && canCall('quality.listFinishedPlans');
  const query = useApiQuery('quality.listFinishedPlans', isVisible ? {id: productId} : null);
  return (
    isVisible && (
      <>
        <SectionHeading icon="chart-timeline-variant" title={t('quality.costHistory.title')} />
        <QueryView query={query}>{plans => <PlanCostRows plans={plans} />}</QueryView>
      </>
    )
  );
}
