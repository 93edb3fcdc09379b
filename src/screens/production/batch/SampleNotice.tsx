import type {ReactNode} from 'react';
import {needsFullCheck} from '../../../../domain/production/inspectionFindings';
import type {SampleResult} from '../../../../domain/production/records';
import {Notice} from '../../../components/blocks/Notice';
import {useTranslate} from '../../../locales/i18n';

interface SampleNoticeProps {
  sample: SampleResult;
  batchSize: number;
}

/** Warns when the sample has more defective units than its accept number. */
export function SampleNotice({sample, batchSize}: SampleNoticeProps): ReactNode {
  const t = useTranslate();
  return (
    needsFullCheck(sample, batchSize) && (
      <Notice
        title={t('production.inspection.sampleRejected', sample)}
        detail={t('production.inspection.checkAll', {quantity: batchSize})}
      />
    )
  );
}
