import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getSampleResult, needsFullCheck} from '../../../../domain/production/inspectionFindings';
import type {BatchDetail} from '../../../../domain/production/replies';
import {Notice} from '../../../components/blocks/Notice';
import {IntegerField} from '../../../components/forms/fields';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {Checkbox} from '../../../components/inputs/toggles';
import {useTranslate} from '../../../locales/i18n';
import type {InspectionFormState} from './useInspectionForm';

interface SampleFieldsProps {
  batch: Redacted<BatchDetail>;
  inspection: InspectionFormState;
}

/** The sample's defective count and, once that rejects it, the call to check the whole batch. */
export function SampleFields({batch, inspection}: SampleFieldsProps): ReactNode {
  const t = useTranslate();
  const {commandForm, values, changeValues} = inspection;
  const quantity = batch.reportedQuantity;
  const sample = getSampleResult(batch, {...values, failedQuantity: values.failedQuantity || 0});
  if (!sample) {
    return null;
  }
  return (
    <>
      <FieldGroup>
        <IntegerField
          control={commandForm.control}
          name="sampleDefectiveCount"
          label={t('production.inspection.sampleDefective', sample)}
          placeholder={String(sample.defectiveCount)}
          onChange={sampleDefectiveCount => changeValues({sampleDefectiveCount})}
        />
      </FieldGroup>
      {needsFullCheck(sample, quantity) && (
        <>
          <Notice
            title={t('production.inspection.sampleRejected', sample)}
            detail={t('production.inspection.checkAll', {quantity})}
          />
          <FieldGroup>
            <Checkbox
              label={t('production.inspection.fullyChecked', {quantity})}
              value={values.isFullyChecked}
              onChange={isFullyChecked => changeValues({isFullyChecked})}
            />
          </FieldGroup>
        </>
      )}
    </>
  );
}
