import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {DetailList} from '../../../components/blocks/DetailList';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatMoney, formatPrice, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {formatPerUnit, getWorkOrderPill} from '../productionText';

/** The work order's cost with its formula, and its place in the plan. */
export function WorkOrderDetails({workOrder}: {workOrder: Redacted<WorkOrderDetail>}): ReactNode {
  const t = useTranslate();
  const {members, warehouses, baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const {costReport: report, step, unit} = workOrder;
  return (
    <>
      {report && (
        <>
          <SectionHeading icon="chart-bar" title={t('production.plan.segments.cost')} />
          <DetailList
            details={[
              {
                label: t('production.materials'),
                value: formatMoney(report.materialCost, baseCurrency),
              },
              {
                label: t('production.cost.multiplication', {
                  name: t('production.cost.labor'),
                  quantity: report.workedQuantity,
                  rate: formatPrice(report.laborRate),
                }),
                value: formatMoney(report.laborCost, baseCurrency),
              },
              {label: t('production.cost.own'), value: formatMoney(report.ownCost, baseCurrency)},
              {
                label: t('production.cost.cumulative'),
                value: formatMoney(report.cumulativeCost, baseCurrency),
              },
              report.cumulativeUnitCost && {
                label: t('production.cost.stepUnitCost', {
                  total: formatMoney(report.cumulativeCost),
                  quantity: report.passedQuantity,
                }),
                value: formatPrice(report.cumulativeUnitCost, baseCurrency),
                color: 'navy',
              },
            ]}
          />
        </>
      )}
      <SectionHeading icon="information-outline" title={t('production.details')} />
      <DetailList
        details={[
          {label: t('core.status'), value: getWorkOrderPill(workOrder.status).label},
          {label: t('production.planned'), value: formatUnits(workOrder.quantity, unit)},
          {
            label: t('production.workOrder.assignee'),
            value: getEntryName(members, workOrder.ownerId) || t('production.workOrder.anyWorker'),
          },
          {label: t('production.workOrder.workCenter'), value: workOrder.workCenterName},
          {
            label: t('production.workOrder.pieceRate'),
            value: step.laborRate && formatPerUnit(formatPrice(step.laborRate, baseCurrency), unit),
          },
          {label: t('core.warehouse'), value: getEntryName(warehouses, workOrder.warehouseId)},
          {
            label: t('production.plan.name'),
            value: workOrder.planNumber,
            onPress: workOrder.canOpenPlan
              ? getOpener('productionPlans', workOrder.planId)
              : undefined,
          },
        ]}
      />
    </>
  );
}
