import {sumBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {sumCosts} from '../../../domain/core/costArithmetic';
import type {Period} from '../../../domain/core/dates';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {FigureCards} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip} from '../../components/frame/Strip';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';

type Report = Reply<'quality.getShopFloorReport'>;

function ReportTotals({workers, workInProgress}: Report): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const {baseCurrency} = useCaller().company;
  return (
    <FigureCards
      cards={[
        canSee('laborRate') && {
          label: t('quality.shopFloor.earnings'),
          value: formatMoney(
            sumCosts(workers.map(worker => worker.earnings ?? null)),
            baseCurrency,
          ),
          caption: t('quality.shopFloor.reported', {
            count: sumBy(workers, worker => worker.reportedQuantity),
          }),
        },
        canSee('unitCost') && {
          label: t('quality.shopFloor.workInProgress'),
          value: formatMoney(
            sumCosts(workInProgress.map(plan => plan.totalCost ?? null)),
            baseCurrency,
          ),
          caption: t('quality.shopFloor.planCount', {count: workInProgress.length}),
        },
      ]}
    />
  );
}

function WorkerList({workers, period}: Pick<Report, 'workers'> & {period: Period}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {members, baseCurrency} = useCaller().company;
  return (
    <>
      <SectionHeading
        icon="account-hard-hat-outline"
        title={t('quality.shopFloor.workers')}
        count={workers.length}
      />
      {workers.length === 0 && <Paragraph>{t('production.output.empty')}</Paragraph>}
      {workers.map(({workerId, earnings, reportedQuantity, yieldPercent}) => (
        <ListRow
          key={workerId}
          title={getEntryName(members, workerId)}
          amount={earnings && formatMoney(earnings, baseCurrency)}
          facts={[
            t('quality.shopFloor.reported', {count: reportedQuantity}),
            yieldPercent && t('quality.shopFloor.workerYield', {yieldPercent}),
          ]}
          onPress={() => navigation.push('WorkerOutput', {period, workerId})}
        />
      ))}
    </>
  );
}

function WorkInProgressList({plans}: {plans: Report['workInProgress']}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  return (
    <>
      <SectionHeading
        icon="progress-wrench"
        title={t('quality.shopFloor.workInProgress')}
        count={plans.length}
      />
      {plans.map(plan => (
        <ListRow
          key={plan.id}
          title={`${plan.sku} ${plan.name}`}
          amount={formatMoney(plan.totalCost, baseCurrency)}
          facts={[
            formatReference(plan.number),
            t('quality.shopFloor.inWork', {count: plan.inWorkQuantity}),
            plan.currentStepName,
          ]}
          onPress={getOpener('productionPlans', plan.id)}
        />
      ))}
      <Paragraph>{t('quality.shopFloor.workInProgressHelp')}</Paragraph>
    </>
  );
}

export function ShopFloorReportScreen(): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const [period, setPeriod] = useState(getPresetPeriod('thisMonth'));
  const query = useApiQuery('quality.getShopFloorReport', {period});
  const exportItem = useExportMenuItem('quality.getShopFloorReport', {period});
  return (
    <Screen title={t('quality.shopFloor.title')} menu={[exportItem]}>
      <Strip>
        <PeriodFilter value={period} onChange={setPeriod} />
      </Strip>
      <QueryView query={query}>
        {report => (
          <ScrollBody onRefresh={query.refetch}>
            <ReportTotals {...report} />
            <WorkerList workers={report.workers} period={period} />
            {canSee('unitCost') && <WorkInProgressList plans={report.workInProgress} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
