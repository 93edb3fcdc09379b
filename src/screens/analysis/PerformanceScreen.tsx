import {useState, type ReactNode} from 'react';
import {useApiQuery} from '../../api/useApiQuery';
import {createBarScale} from '../../components/blocks/barScale';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {PerformanceCards} from './PerformanceCards';
import {PerformerRow} from './PerformerRow';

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
              <PerformanceCards total={performance.total} period={period} />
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
