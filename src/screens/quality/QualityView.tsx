import {compact, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Period} from '../../../domain/core/dates';
import {calculatePercent} from '../../../domain/core/decimal';
import type {QualityReport} from '../../../domain/quality/operations';
import type {DefectTotal} from '../../../domain/quality/reports';
import {useApiQuery} from '../../api/useApiQuery';
import {BarRow, ProgressBar} from '../../components/blocks/bars';
import {Panel} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {FigureCards} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {RowList} from '../../components/states/RowList';
import {formatNumber, formatPercent} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface ProductYieldRowProps {
  product: QualityReport['products'][number];
  period: Period;
}

function ProductYieldRow({product, period}: ProductYieldRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const percent = Number(product.yieldPercent);
  return (
    <ListRow
      title={`${product.sku} ${product.name}`}
      amount={formatPercent(product.yieldPercent)}
      onPress={() => navigation.push('InspectionList', {period, product})}
      footer={
        <Panel>
          <DetailList
            details={product.steps.map(step => ({
              label: step.stepName,
              value: t('quality.stepYield', step),
            }))}
          />
        </Panel>
      }>
      <ProgressBar
        total={100}
        segments={[
          {value: percent, color: 'navy'},
          {value: 100 - percent, color: 'red'},
        ]}
      />
    </ListRow>
  );
}

function describeDefect(
  {quantity, scrappedQuantity, reworkQuantity}: DefectTotal,
  failedQuantity: number,
): string {
  return compact([
    translate('quality.defectShare', {percent: calculatePercent(quantity, failedQuantity)}),
    scrappedQuantity > 0 && translate('production.counts.scrapped', {quantity: scrappedQuantity}),
    reworkQuantity > 0 && translate('quality.sentToRework', {quantity: reworkQuantity}),
  ]).join(' · ');
}

function QualitySummary({report, period}: {report: QualityReport; period: Period}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {defects} = report;
  const failedQuantity = sumBy(defects, defect => defect.quantity);
  const scrappedQuantity = sumBy(defects, defect => defect.scrappedQuantity);
  return (
    <>
      <FigureCards
        cards={[
          {
            label: t('quality.firstPassYield'),
            value: formatPercent(report.yieldPercent),
            caption: t('quality.passedOf', report),
            onPress: () => navigation.push('InspectionList', {period}),
          },
          {
            label: t('production.failed'),
            value: formatNumber(failedQuantity),
            caption: t('production.counts.scrapped', {quantity: scrappedQuantity}),
          },
        ]}
      />
      {defects.length > 0 && (
        <SectionHeading icon="alert-circle-outline" title={t('quality.defects')} />
      )}
      {defects.map(defect => (
        <BarRow
          key={defect.reason}
          label={defect.reason || t('production.noReason')}
          value={formatNumber(defect.quantity)}
          fraction={defect.quantity / failedQuantity}
          color="red"
          detail={describeDefect(defect, failedQuantity)}
          onPress={() => navigation.push('InspectionList', {period, defectReason: defect.reason})}
        />
      ))}
      {report.products.length > 0 && (
        <SectionHeading icon="check-decagram-outline" title={t('quality.yieldByProduct')} />
      )}
    </>
  );
}

export function QualityView({period}: {period: Period}): ReactNode {
  const t = useTranslate();
  const {data: report, error, refetch} = useApiQuery('quality.getReport', {period});
  const hasFindings = report && report.products.length + report.defects.length > 0;
  const rows = report?.products.map(product => ({...product, id: product.productId}));
  return (
    <RowList
      source={{data: rows, error, refetch}}
      header={hasFindings && <QualitySummary report={report} period={period} />}
      renderRow={product => <ProductYieldRow product={product} period={period} />}
      empty={hasFindings ? null : {icon: 'check-decagram-outline', message: t('quality.empty')}}
    />
  );
}
