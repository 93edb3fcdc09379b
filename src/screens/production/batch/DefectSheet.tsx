import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {defectSchema} from '../../../../domain/production/batchOperations';
import {DISPOSITIONS, type Defect} from '../../../../domain/production/records';
import type {BatchDetail} from '../../../../domain/production/replies';
import {Paragraph} from '../../../components/blocks/containers';
import {Segments} from '../../../components/blocks/Segments';
import {SelectField, StepperField} from '../../../components/forms/fields';
import {ActionBar} from '../../../components/frame/ActionBar';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {Sheet} from '../../../components/overlays/Sheet';
import {RecordPhotos} from '../../../components/photos/RecordPhotos';
import {useSchemaForm, type FormValues} from '../../../hooks/useSchemaForm';
import {useTranslate} from '../../../locales/i18n';

interface DefectSheetProps {
  batch: Redacted<BatchDetail>;
  initialValues: FormValues<Defect>;
  onSave: (defect: Defect) => void;
  onRemove?: () => void;
  onClose: () => void;
}

export function DefectSheet({
  batch,
  initialValues,
  onSave,
  onRemove,
  onClose,
}: DefectSheetProps): ReactNode {
  const t = useTranslate();
  const {control, handleSubmit} = useSchemaForm(defectSchema, initialValues);
  const reason = useWatch({control, name: 'reason'});
  const disposition = useController({control, name: 'disposition'}).field;
  return (
    <Sheet
      title={t('production.defects.title')}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            onRemove && {label: t('core.remove'), variant: 'danger', onPress: onRemove},
            {label: t('core.done'), onPress: handleSubmit(defect => onSave(defect))},
          ]}
        />
      }>
      <FieldGroup>
        <SelectField
          control={control}
          name="reason"
          label={t('core.reason')}
          options={batch.defectReasons.map(value => ({value, label: value}))}
        />
        <StepperField
          control={control}
          name="quantity"
          label={t('core.quantity')}
          hint={t('production.defects.quantityHint')}
          min={1}
          max={batch.reportedQuantity}
        />
      </FieldGroup>
      <Segments
        options={DISPOSITIONS.map(value => ({value, label: t(`production.dispositions.${value}`)}))}
        value={disposition.value}
        onChange={disposition.onChange}
      />
      <Paragraph>
        {t(`production.defects.${disposition.value}Help`, {step: batch.stepName})}
      </Paragraph>
      {reason ? (
        <RecordPhotos collection="batches" id={batch.id} photos={batch.photos} tag={reason} />
      ) : null}
    </Sheet>
  );
}
