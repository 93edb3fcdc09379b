import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {getSamplingPlan} from '../../../domain/production/sampling';
import {usePagedQuery} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {RowList} from '../../components/states/RowList';
import {useRefreshOnTaskChange} from '../../components/states/useRefreshOnTaskChange';
import {formatDateTime, formatReference, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

/** The batches that await inspection, oldest first. */
export function InspectionQueueView(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const batches = usePagedQuery('production.listPendingBatches', {});
  useRefreshOnTaskChange('production.listPendingBatches');
  return (
    <RowList
      source={batches}
      header={
        <SectionHeading
          icon="clipboard-search-outline"
          title={t('production.inspection.queue')}
          count={batches.hasNextPage ? undefined : batches.data?.length}
          action={{
            label: t('production.batchStatuses.inspected'),
            onPress: () =>
              navigation.push('InspectionList', {period: getPresetPeriod('last30Days')}),
          }}
        />
      }
      renderRow={batch => (
        <ListRow
          title={`${batch.sku} ${batch.name}`}
          amount={formatUnits(batch.reportedQuantity, batch.unit)}
          facts={[
            formatReference(batch.number),
            batch.stepName,
            batch.isRework && t('production.rework'),
            getEntryName(company.members, batch.workerId),
            formatDateTime(batch.createdAt),
          ]}
          pill={
            batch.aql && {
              label: t(
                'production.inspection.sampleOf',
                getSamplingPlan(batch.aql, batch.reportedQuantity),
              ),
              tone: 'info',
            }
          }
          onPress={() => navigation.push('BatchDetail', {id: batch.id})}
        />
      )}
      empty={{
        icon: 'clipboard-search-outline',
        message: t('production.inspection.queueEmpty'),
        action: {label: t('production.inspection.checkAgain'), onPress: batches.refetch},
      }}
    />
  );
}
