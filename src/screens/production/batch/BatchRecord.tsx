import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import {convertFromCents} from '../../../../domain/core/decimal';
import type {BatchDetail} from '../../../../domain/production/replies';
import {isSampleRejected} from '../../../../domain/production/sampling';
import {DetailList} from '../../../components/blocks/DetailList';
import {FigureCards, Figures} from '../../../components/blocks/Figures';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {ActionBar} from '../../../components/frame/ActionBar';
import {Screen} from '../../../components/frame/Screen';
import {ScrollBody} from '../../../components/frame/ScrollBody';
import {NextSteps} from '../../../components/records/NextSteps';
import {useAccess} from '../../../hooks/useAccess';
import {
  formatDate,
  formatDateTime,
  formatMoney,
  formatPrice,
  formatUnits,
} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {formatStepPosition, toCountFigure} from '../productionText';
import {useUndoReport} from '../useUndoReport';
import {BatchPhotos} from './BatchPhotos';
import {BatchStrips} from './BatchStrips';
import {CheckList} from './CheckList';
import {DefectList} from './DefectList';

function BatchDetails({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
  const t = useTranslate();
  const {members, baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const {sample, inspectedDate, earningsCents} = batch;
  return (
    <>
      <SectionHeading icon="information-outline" title={t('production.details')} />
      <DetailList
        details={[
          {
            label: t('production.batch.reportedBy'),
            value: `${getEntryName(members, batch.workerId)} · ${formatDateTime(batch.createdAt)}`,
          },
          inspectedDate && {
            label: t('production.batch.inspectedBy'),
            value: `${getEntryName(members, batch.inspectorId)} · ${formatDate(inspectedDate)}`,
          },
          sample && {
            label: t(
              isSampleRejected(sample)
                ? 'production.batch.sampleRejected'
                : 'production.batch.sampleAccepted',
            ),
            value: t('production.batch.sampleResult', sample),
          },
          earningsCents !== undefined && {
            label: t('production.output.earned'),
            value: formatMoney(convertFromCents(earningsCents), baseCurrency),
          },
          {
            label: t('production.workOrder.name'),
            value: formatStepPosition(batch),
            onPress: batch.canOpenWorkOrder
              ? getOpener('workOrders', batch.workOrderId)
              : undefined,
          },
          {
            label: t('production.plan.name'),
            value: batch.planNumber,
            onPress: batch.canOpenPlan ? getOpener('productionPlans', batch.planId) : undefined,
          },
        ]}
      />
    </>
  );
}

function BatchReceipt({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
  const t = useTranslate();
  const {warehouses, baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const {receipt, unitCost} = batch;
  if (!receipt) {
    return null;
  }
  return (
    <>
      <Notice
        tone="success"
        title={t('production.batch.inStock', {
          units: formatUnits(batch.passedQuantity, batch.unit),
        })}
        detail={`${getEntryName(warehouses, batch.warehouseId)} · ${t('production.material.lots', {count: 1, numbers: receipt.number})}`}
        onPress={getOpener('stockDocs', receipt.id)}
      />
      {unitCost !== undefined && (
        <FigureCards
          cards={[
            {
              label: t(`production.cost.unitCost.${batch.isPlanRunning ? 'expected' : 'actual'}`),
              value: formatPrice(unitCost, baseCurrency),
            },
            {
              label: t('production.cost.received'),
              value: formatMoney(receipt.totalCost, baseCurrency),
            },
          ]}
        />
      )}
    </>
  );
}

interface BatchRecordProps {
  batch: Redacted<BatchDetail>;
  onRefresh: () => Promise<unknown>;
}

export function BatchRecord({batch, onRefresh}: BatchRecordProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canUndo = useAccess().canCall('production.undoReport', batch) && batch.canUndo;
  const undoReport = useUndoReport();

  async function undoAndLeave(): Promise<void> {
    if (await undoReport(batch)) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('production.batch.title', {number: batch.number})}>
      <BatchStrips batch={batch} />
      <ScrollBody onRefresh={onRefresh}>
        <Figures
          figures={[
            toCountFigure(t('production.reported'), batch.reportedQuantity),
            toCountFigure(t('production.passed'), batch.passedQuantity, 'green'),
            toCountFigure(t('production.failed'), batch.failedQuantity, 'red'),
          ]}
        />
        <NextSteps steps={batch.pendingSteps} />
        {batch.status === 'waived' && <Notice tone="info" title={t('production.batch.waived')} />}
        {batch.status === 'abandoned' && (
          <Notice tone="danger" title={t('production.batch.abandoned')} />
        )}
        <BatchReceipt batch={batch} />
        {batch.status === 'inspected' && (
          <CheckList checks={batch.checks} results={batch.checkResults} />
        )}
        {batch.failedQuantity > 0 && (
          <DefectList batch={batch} failedQuantity={batch.failedQuantity} defects={batch.defects} />
        )}
        <BatchPhotos batch={batch} />
        <BatchDetails batch={batch} />
      </ScrollBody>
      <ActionBar
        actions={[
          canUndo && {label: t('production.undo.action'), variant: 'danger', onPress: undoAndLeave},
        ]}
      />
    </Screen>
  );
}
