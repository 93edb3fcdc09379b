import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import {convertFromCents} from '../../../../domain/core/decimal';
import type {BatchDetail} from '../../../../domain/production/replies';
import {isSampleRejected} from '../../../../domain/production/sampling';
import {DetailList} from '../../../components/blocks/DetailList';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatDate, formatDateTime, formatMoney} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';
import {formatStepPosition} from '../productionText';

export function BatchDetails({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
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
          {label: t('production.reversal.earlier'), value: batch.reversalReason},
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
