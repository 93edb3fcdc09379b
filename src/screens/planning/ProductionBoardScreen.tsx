import {useState, type ReactNode} from 'react';
import {hasAction, type Permissions} from '../../../domain/access/permissions';
import {Segments} from '../../components/blocks/Segments';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {formatDate} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {InspectionQueueView} from '../production/InspectionQueueView';
import {DEFAULT_WORK_FILTER, MyWorkFilters} from '../production/MyWorkFilters';
import {MyWorkView} from '../production/MyWorkView';
import {QualityView} from '../quality/QualityView';
import {EndedPlansView} from './EndedPlansView';
import {OpenPlansView} from './OpenPlansView';
import {selectsEndedPlans, PlanFilters, type PlanFilter} from './PlanFilters';
import {useBoardMenu} from './useBoardMenu';

const SEGMENTS = ['plans', 'myWork', 'inspect', 'quality'] as const;

export type BoardSegment = (typeof SEGMENTS)[number];

function getVisibleSegments(role: Permissions): BoardSegment[] {
  const canSeeOthersWork = role.modules.production !== 'own';
  const visibility: Record<BoardSegment, boolean> = {
    plans: canSeeOthersWork || hasAction(role, 'planProduction'),
    myWork: hasAction(role, 'produce'),
    inspect: canSeeOthersWork || hasAction(role, 'inspect'),
    quality: true,
  };
  return SEGMENTS.filter(segment => visibility[segment]);
}

function getInitialSegment(role: Permissions): BoardSegment {
  if (!hasAction(role, 'planProduction') && hasAction(role, 'produce', 'inspect')) {
    return hasAction(role, 'produce') ? 'myWork' : 'inspect';
  }
  return getVisibleSegments(role)[0] ?? 'quality';
}

export function ProductionBoardScreen({
  navigation,
  route: {params},
}: ScreenProps<'ProductionBoard'>): ReactNode {
  const t = useTranslate();
  const {role, user} = useCaller();
  const [segment, setSegment] = useState(params?.segment ?? getInitialSegment(role));
  const [filter, setFilter] = useState<PlanFilter>({status: params?.status ?? 'open'});
  const [endedPeriod, setEndedPeriod] = useState(params?.status && params.period);
  const [workFilter, setWorkFilter] = useState(DEFAULT_WORK_FILTER);
  const [searchText, setSearchText] = useState('');
  const [period, setPeriod] = useState(params?.period ?? getPresetPeriod('last30Days'));
  const showsEndedPlans = selectsEndedPlans(filter);
  const listInput = {
    status: filter.status === 'open' ? undefined : filter.status,
    ...(showsEndedPlans && {productId: filter.productId, period: endedPeriod}),
  };
  const exportItems = {
    plans: useExportMenuItem('planning.listPlans', listInput),
    myWork: useExportMenuItem('production.listWorkOrders', workFilter),
    inspect: useExportMenuItem('production.listPendingBatches', {}),
    quality: useExportMenuItem('quality.listInspections', {period}),
  };
  const search = {
    text: searchText,
    onChange: setSearchText,
    placeholder: t(showsEndedPlans ? 'planning.searchEnded' : 'planning.searchOpen'),
  };
  return (
    <Screen
      title={t('access.modules.production')}
      search={segment === 'plans' ? search : undefined}
      menu={useBoardMenu(exportItems[segment])}
      actions={[
        hasAction(role, 'planProduction') && {
          icon: 'plus',
          label: t('planning.newPlan'),
          onPress: () => navigation.push('ProductionPlanForm', {}),
        },
      ]}>
      <Strip>
        {segment === 'plans' && <PlanFilters value={filter} onChange={setFilter} />}
        {segment === 'quality' && <PeriodFilter value={period} onChange={setPeriod} />}
        {segment === 'myWork' && (
          <MyWorkFilters filter={workFilter} onFilterChange={setWorkFilter} />
        )}
        {segment === 'inspect' && (
          <>
            <StripItem icon="account-outline" label={user.name} />
            <StripItem icon="calendar-today" label={formatDate(getToday(), 'full')} />
          </>
        )}
      </Strip>
      {segment === 'plans' && showsEndedPlans && (
        <Strip>
          <PeriodFilter
            value={endedPeriod}
            onChange={setEndedPeriod}
            onClear={() => setEndedPeriod(undefined)}
          />
        </Strip>
      )}
      <Segments
        value={segment}
        onChange={setSegment}
        options={getVisibleSegments(role).map(value => ({
          value,
          label: t(`planning.segments.${value}`),
        }))}
      />
      {segment === 'plans' && showsEndedPlans && (
        <EndedPlansView input={listInput} searchText={searchText} />
      )}
      {segment === 'plans' && !showsEndedPlans && (
        <OpenPlansView filter={filter} searchText={searchText} onFilterChange={setFilter} />
      )}
      {segment === 'myWork' && <MyWorkView filter={workFilter} onFilterChange={setWorkFilter} />}
      {segment === 'inspect' && <InspectionQueueView />}
      {segment === 'quality' && <QualityView period={period} />}
    </Screen>
  );
}
