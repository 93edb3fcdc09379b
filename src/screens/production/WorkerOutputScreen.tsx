import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {convertFromCents} from '../../../domain/core/decimal';
import {usePagedQuery} from '../../api/usePagedQuery';
import {FigureCards} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {
  formatDate,
  formatMoney,
  formatNumber,
  formatPrice,
  formatUnits,
} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {getBatchPill} from './productionText';

export function WorkerOutputScreen({navigation, route}: ScreenProps<'WorkerOutput'>): ReactNode {
  const t = useTranslate();
  const {baseCurrency, members} = useCaller().company;
  const workerId = route.params?.workerId;
  const [period, setPeriod] = useState(() => route.params?.period ?? getPresetPeriod('thisMonth'));
  const batches = usePagedQuery('production.listOutput', {period, workerId});
  const exportItem = useExportMenuItem('production.listOutput', {period, workerId});
  const totals = batches.firstPage?.totals;
  return (
    <Screen
      title={workerId ? getEntryName(members, workerId) : t('production.output.title')}
      menu={[exportItem]}>
      <Strip>
        <PeriodFilter value={period} onChange={setPeriod} />
      </Strip>
      <RowList
        source={batches}
        header={
          totals && (
            <FigureCards
              cards={[
                totals.earnings !== undefined && {
                  label: t('production.output.earned'),
                  value: formatMoney(totals.earnings, baseCurrency),
                  caption: t('production.output.formula'),
                },
                {
                  label: t('production.reported'),
                  value: formatNumber(totals.quantity),
                  caption: t('production.output.batchCount', {count: totals.batchCount}),
                },
              ]}
            />
          )
        }
        renderRow={({earningsCents, laborRate, ...batch}) => (
          <ListRow
            title={`${batch.sku} ${batch.name}`}
            amount={
              earningsCents === undefined
                ? undefined
                : formatMoney(convertFromCents(earningsCents), baseCurrency)
            }
            facts={[
              formatDate(batch.date),
              batch.stepName,
              batch.isRework && t('production.rework'),
              compact([
                formatUnits(batch.reportedQuantity, batch.unit),
                laborRate && formatPrice(laborRate),
              ]).join(' × '),
            ]}
            pill={getBatchPill(batch.status)}
            onPress={() => navigation.push('BatchDetail', {id: batch.id})}
          />
        )}
        empty={{
          icon: 'cash-multiple',
          message: t('production.output.empty'),
          action: !workerId && {
            label: t('production.myWork.show.ready'),
            onPress: () => navigation.popTo('ProductionBoard', {segment: 'myWork'}),
          },
        }}
      />
    </Screen>
  );
}
