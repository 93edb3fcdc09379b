import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import type {BatchDetail} from '../../../../domain/production/replies';
import {FigureCards, Figures} from '../../../components/blocks/Figures';
import {Notice} from '../../../components/blocks/Notice';
import {ActionBar} from '../../../components/frame/ActionBar';
import {Screen} from '../../../components/frame/Screen';
import {ScrollBody} from '../../../components/frame/ScrollBody';
import {NextSteps} from '../../../components/records/NextSteps';
import {useAccess} from '../../../hooks/useAccess';
import {formatMoney, formatPrice, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {toCountFigure} from '../productionText';
import {useUndoReport} from '../useUndoReport';
import {BatchDetails} from './BatchDetails';
import {BatchPhotos} from './BatchPhotos';
import {BatchStrips} from './BatchStrips';
import {CheckList} from './CheckList';
import {DefectList} from './DefectList';
import {useBatchCorrections} from './useBatchCorrections';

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
            receipt.totalCost && {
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
  const {menu, sheet} = useBatchCorrections(batch);

  async function undoAndLeave(): Promise<void> {
    if (await undoReport(batch)) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('production.batch.title', {number: batch.number})} menu={menu}>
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
      {sheet}
    </Screen>
  );
}
