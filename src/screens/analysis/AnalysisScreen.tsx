import {useState, type ReactNode} from 'react';
import {SALES_DIMENSIONS, type SalesDimension} from '../../../domain/analysis/sales';
import {Segments} from '../../components/blocks/Segments';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {FunnelView} from './FunnelView';
import {OrderCostsView} from './OrderCostsView';
import {SalesView} from './SalesView';

const VIEWS = ['funnel', 'channels', 'sales', 'costs'] as const;

export function AnalysisScreen(): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const [period, setPeriod] = useState(() => getPresetPeriod('last90Days'));
  const [view, setView] = useState<(typeof VIEWS)[number]>('funnel');
  const [dimension, setDimension] = useState<SalesDimension>('month');
  const exportItem = useExportMenuItem('analysis.listOrderCosts', {period});
  const views = VIEWS.filter(value => value !== 'costs' || canSee('unitCost'));
  return (
    <Screen title={t('access.modules.analysis')} menu={[view === 'costs' && exportItem]}>
      <Strip>
        <PeriodFilter value={period} onChange={setPeriod} />
        {view === 'sales' && (
          <SelectFilter
            icon="format-list-group"
            title={t('analysis.groupBy')}
            options={SALES_DIMENSIONS.map(value => ({
              value,
              label: t(`analysis.dimensions.${value}`),
            }))}
            value={dimension}
            onChange={setDimension}
          />
        )}
      </Strip>
      <Segments
        value={view}
        onChange={setView}
        options={views.map(value => ({value, label: t(`analysis.views.${value}`)}))}
      />
      {(view === 'funnel' || view === 'channels') && <FunnelView period={period} chart={view} />}
      {view === 'sales' && <SalesView period={period} dimension={dimension} />}
      {view === 'costs' && <OrderCostsView period={period} />}
    </Screen>
  );
}
