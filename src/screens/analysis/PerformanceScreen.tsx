import {useState, type ReactNode} from 'react';
import type {PerformanceFigures} from '../../../domain/analysis/performance';
import {useApiQuery} from '../../api/useApiQuery';
import {createBarScale} from '../../components/blocks/barScale';
import {formatCardMoney} from '../../components/blocks/cardMoney';
import {FigureCards} from '../../components/blocks/Figures';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {PerformerRow} from './PerformerRow';

function TotalCards({total}: {total: PerformanceFigures}): ReactNode {
  const t = useTranslate();
  const currency = useCaller().company.baseCurrency;
  return (
    <FigureCards
      cards={[
        {
          label: t('analysis.orderAmount'),
          value: formatCardMoney(total.orderAmount, currency),
          caption: t('analysis.orderCount', {count: total.orderCount}),
        },
        {
          label: t('analysis.collectedAmount'),
          value: formatCardMoney(total.collectedAmount, currency),
        },
        {label: t('analysis.convertedLeads'), value: formatNumber(total.convertedCount)},
        {label: t('analysis.overdueTasks'), value: formatNumber(total.overdueTaskCount)},
      ]}
    />
  );
}

export function PerformanceScreen(): ReactNode {
  const t = useTranslate();
  const [period, setPeriod] = useState(() => getPresetPeriod('thisMonth'));
  const [selectedGrouping, setGrouping] = useState<'users' | 'teams'>('users');
  const {data: performance, error, refetch} = useApiQuery('analysis.getPerformance', {period});
  const exportItem = useExportMenuItem('analysis.getPerformance', {period});
  const hasTeams = Boolean(performance?.teams.length);
  const grouping = hasTeams ? selectedGrouping : 'users';
  const rows = performance?.[grouping];
  const getFraction = createBarScale(rows?.map(row => row.orderAmount) ?? []);
  return (
    <Screen title={t('access.modules.performance')} menu={[exportItem]}>
      <Strip>
        <PeriodFilter value={period} onChange={setPeriod} />
      </Strip>
      <RowList
        source={{data: rows, error, refetch}}
        header={
          performance && (
            <>
              <TotalCards total={performance.total} />
              {hasTeams ? (
                <Segments
                  value={grouping}
                  onChange={setGrouping}
                  options={[
                    {value: 'users', label: t('analysis.people')},
                    {value: 'teams', label: t('analysis.teams')},
                  ]}
                />
              ) : (
                <SectionHeading icon="account-outline" title={t('analysis.people')} />
              )}
            </>
          )
        }
        empty={{icon: 'trophy-outline', message: t('analysis.noPerformers')}}
        renderRow={row => (
          <PerformerRow
            row={row}
            period={period}
            fraction={getFraction(row.orderAmount)}
            isUser={grouping === 'users'}
          />
        )}
      />
    </Screen>
  );
}
