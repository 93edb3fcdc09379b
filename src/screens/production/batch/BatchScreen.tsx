import type {ReactNode} from 'react';
import {useApiQuery} from '../../../api/useApiQuery';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import type {ScreenProps} from '../../../navigation/types';
import {BatchRecord} from './BatchRecord';
import {InspectionForm} from './InspectionForm';

/** The inspection form for an inspector while the batch is pending, and its record otherwise. */
export function BatchScreen({route}: ScreenProps<'BatchDetail'>): ReactNode {
  const t = useTranslate();
  const canInspect = useAccess().canCall('production.inspectBatch');
  const query = useApiQuery('production.getBatch', {id: route.params.id});
  return (
    <QueryScreen title={t('production.batch.name')} query={query}>
      {batch =>
        batch.status === 'pending' && canInspect ? (
          <InspectionForm batch={batch} />
        ) : (
          <BatchRecord batch={batch} onRefresh={query.refetch} />
        )
      }
    </QueryScreen>
  );
}
