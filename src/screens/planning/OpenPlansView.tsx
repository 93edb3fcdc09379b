import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {MAX_OPEN_PLANS} from '../../../domain/planning/openPlans';
import type {Board, BoardRow} from '../../../domain/planning/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {formatPercent} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {toCountFigure} from '../production/productionText';
import {QueuedPlanRows} from '../production/QueuedPlanRows';
import type {PlanFilter} from './PlanFilters';
import {isForecastLate, PlanListRow} from './PlanListRow';
import {WorkCenterLoads} from './WorkCenterLoads';

interface OpenPlansViewProps {
  filter: PlanFilter;
  searchText: string;
  onFilterChange: (filter: PlanFilter) => void;
}

function matchesFilter(
  plan: BoardRow,
  {status, workCenterId}: PlanFilter,
  searchText: string,
): boolean {
  const searchKey = normalizeSearchText(searchText);
  return (
    (status === 'open' || plan.status === status) &&
    (!workCenterId || plan.workCenterIds.includes(workCenterId)) &&
    [plan.number, plan.sku, plan.name].some(text => normalizeSearchText(text).includes(searchKey))
  );
}

function BoardSummary({board}: {board: Board}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const runningPlans = board.plans.filter(plan => plan.status === 'released');
  const lateCount = board.plans.filter(isForecastLate).length;
  const uninspectedQuantity = sumBy(runningPlans, plan => plan.awaitingInspectionQuantity);
  return (
    <>
      <Figures
        figures={[
          toCountFigure(t('planning.running'), runningPlans.length),
          toCountFigure(t('planning.atRisk'), lateCount, 'red'),
          toCountFigure(t('planning.awaitingInspection'), uninspectedQuantity),
          {label: t('planning.yield'), value: formatPercent(board.yieldPercent)},
        ]}
      />
      {board.uncoveredNeedCount > 0 && (
        <Notice
          icon="cart-outline"
          title={t('planning.demand.notice', {count: board.uncoveredNeedCount})}
          onPress={() => navigation.push('OrderDemand')}
        />
      )}
      {board.isCapped && (
        <Notice tone="info" title={t('planning.capped', {limit: MAX_OPEN_PLANS})} />
      )}
    </>
  );
}

export function OpenPlansView({filter, searchText, onFilterChange}: OpenPlansViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {data: board, error, refetch} = useApiQuery('planning.getBoard', {});
  const createAction = useAccess().canCall('production.save') && {
    label: t('planning.newPlan'),
    onPress: () => navigation.push('ProductionPlanForm', {}),
  };
  return (
    <RowList
      source={{
        data: board?.plans.filter(plan => matchesFilter(plan, filter, searchText)),
        error,
        refetch,
      }}
      renderRow={plan => <PlanListRow plan={plan} />}
      empty={
        board?.plans.length
          ? {icon: 'magnify', message: t('core.noMatches')}
          : {icon: 'factory', message: t('planning.emptyHelp'), action: createAction}
      }
      header={
        <>
          {board && <BoardSummary board={board} />}
          <QueuedPlanRows />
        </>
      }
      footer={
        board && (
          <>
            <WorkCenterLoads
              loads={board.loads}
              onSelect={workCenterId => onFilterChange({...filter, workCenterId})}
            />
            <MenuRow
              isLink
              icon="source-commit"
              label={t('routes.listTitle')}
              detail={t('planning.routesHint')}
              onPress={() => navigation.push('RouteList')}
            />
          </>
        )
      }
    />
  );
}
