import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanDetail} from '../../../../domain/production/replies';
import {useApiQuery} from '../../../api/useApiQuery';
import {Figures} from '../../../components/blocks/Figures';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {Segments} from '../../../components/blocks/Segments';
import {ActionBar} from '../../../components/frame/ActionBar';
import {Screen} from '../../../components/frame/Screen';
import {ScrollBody} from '../../../components/frame/ScrollBody';
import {ProductStrip, Strip, StripItem} from '../../../components/frame/Strip';
import {HistoryList} from '../../../components/records/HistoryList';
import {NextSteps} from '../../../components/records/NextSteps';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {formatDate} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import type {ScreenProps} from '../../../navigation/types';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {RequirementsView} from '../../planning/RequirementsView';
import {PlanLotsView} from '../../quality/PlanLotsView';
import {formatPlanStatus, toCountFigure} from '../productionText';
import {PlanCost} from './PlanCost';
import {PlanCostBand} from './PlanCostBand';
import {PlanMaterials} from './PlanMaterials';
import {PlanPurpose} from './PlanPurpose';
import {PlanSteps} from './PlanSteps';
import {usePlanActions} from './usePlanActions';
import {usePlanShareAction} from './usePlanShareAction';

export type PlanSegment = 'requirements' | 'steps' | 'materials' | 'cost' | 'lots' | 'history';

function getSegments(plan: Redacted<PlanDetail>): [PlanSegment, ...PlanSegment[]] {
  if (plan.status === 'draft') {
    return ['requirements', 'history'];
  }
  if (plan.status === 'cancelled') {
    return ['history'];
  }
  return plan.costReport
    ? ['steps', 'materials', 'cost', 'lots', 'history']
    : ['steps', 'materials', 'lots', 'history'];
}

function PlanNotice({plan}: {plan: Redacted<PlanDetail>}): ReactNode {
  const t = useTranslate();
  if (plan.status === 'released' && plan.isDemandWithdrawn) {
    return (
      <Notice
        title={t('production.plan.withdrawnTitle')}
        detail={t('production.plan.withdrawnHelp')}
      />
    );
  }
  return <NextSteps steps={plan.pendingSteps} />;
}

interface PlanPageProps {
  plan: Redacted<PlanDetail>;
  initialSegment: PlanSegment | undefined;
  onRefresh: () => Promise<unknown>;
}

function PlanPage({plan, initialSegment, onRefresh}: PlanPageProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {menu, buttons, sheet} = usePlanActions(plan);
  const shareAction = usePlanShareAction(plan);
  const [chosenSegment, setChosenSegment] = useState(initialSegment);
  const segments = getSegments(plan);
  const segment = segments.find(candidate => candidate === chosenSegment) ?? segments[0];
  const {costReport} = plan;
  return (
    <Screen
      title={t('production.plan.title', {number: plan.number})}
      actions={[shareAction]}
      menu={menu}>
      <ProductStrip
        sku={plan.sku}
        name={plan.name}
        onPress={getOpener('products', plan.productId)}
      />
      {plan.endedDate && (
        <Strip>
          <StripItem icon="flag-checkered" label={formatPlanStatus(plan)} />
          <StripItem icon="calendar" label={formatDate(plan.endedDate)} />
        </Strip>
      )}
      <ScrollBody onRefresh={onRefresh}>
        <Figures
          figures={
            plan.status === 'draft' || plan.status === 'cancelled'
              ? [
                  toCountFigure(t('production.planned'), plan.quantity),
                  {label: t('core.dueDate'), value: formatDate(plan.dueDate)},
                ]
              : [
                  toCountFigure(t('production.planned'), plan.quantity),
                  toCountFigure(t('production.inWork'), plan.inWorkQuantity),
                  toCountFigure(t('production.scrapped'), plan.scrappedQuantity, 'red'),
                  toCountFigure(t('production.inStock'), plan.receivedQuantity, 'green'),
                ]
          }
        />
        <PlanNotice plan={plan} />
        {plan.status === 'cancelled' ? (
          <SectionHeading icon="history" title={t('core.historyTitle')} />
        ) : (
          <Segments
            options={segments.map(value => ({
              value,
              label: t(`production.plan.segments.${value}`),
            }))}
            value={segment}
            onChange={setChosenSegment}
          />
        )}
        {segment === 'requirements' && <RequirementsView planId={plan.id} />}
        {segment === 'steps' && <PlanSteps plan={plan} />}
        {segment === 'materials' && <PlanMaterials plan={plan} />}
        {segment === 'cost' && costReport && <PlanCost plan={plan} report={costReport} />}
        {segment === 'lots' && <PlanLotsView planId={plan.id} />}
        {segment === 'history' && <HistoryList collection="productionPlans" id={plan.id} />}
        {segment === segments[0] && <PlanPurpose plan={plan} />}
      </ScrollBody>
      {costReport && <PlanCostBand report={costReport} isRunning={plan.status === 'released'} />}
      <ActionBar actions={buttons} />
      {sheet}
    </Screen>
  );
}

export function PlanScreen({route}: ScreenProps<'ProductionPlanDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('production.get', {id: route.params.id});
  return (
    <QueryScreen title={t('production.plan.name')} query={query}>
      {plan => (
        <PlanPage plan={plan} initialSegment={route.params.segment} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
