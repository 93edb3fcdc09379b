import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import {sumDefects} from '../../../../domain/production/inspectionFindings';
import {MAX_BATCH_PHOTOS} from '../../../../domain/production/records';
import type {BatchDetail} from '../../../../domain/production/replies';
import {isLastStep} from '../../../../domain/production/stepReference';
import {IntegerField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {TotalsBand} from '../../../components/frame/TotalsBand';
import {ComputedField} from '../../../components/inputs/FieldFrame';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {PhotoSourceSheet} from '../../../components/photos/PhotoSourceSheet';
import {useAttachPhotos} from '../../../components/photos/useAttachPhotos';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatNumber, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';
import {LeftoverChoice} from '../LeftoverChoice';
import {BatchDetails} from './BatchDetails';
import {BatchPhotos} from './BatchPhotos';
import {BatchStrips} from './BatchStrips';
import {CheckList} from './CheckList';
import {DefectList} from './DefectList';
import {SampleFields} from './SampleFields';
import {useBatchCorrections} from './useBatchCorrections';
import {useInspectionForm} from './useInspectionForm';

export function InspectionForm({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
  const t = useTranslate();
  const {warehouses} = useCaller().company;
  const inspection = useInspectionForm(batch);
  const {commandForm, values, changeCount, changeValues} = inspection;
  const attachPhotos = useAttachPhotos();
  const photoSheet = useDisclosure();
  const {menu, sheet} = useBatchCorrections(batch);
  const {control} = commandForm;
  const failedQuantity = values.failedQuantity || 0;
  const passedQuantity = values.passedQuantity || 0;
  const scrappedQuantity = failedQuantity - sumDefects(values.defects, 'rework');
  const finishesPlan =
    (isLastStep(batch) ? passedQuantity : 0) + scrappedQuantity === batch.planIncomingQuantity;

  return (
    <FormScreen
      title={t('production.inspection.title', {number: batch.number})}
      menu={menu}
      commandForm={commandForm}
      submitLabel={t('production.inspection.record')}
      disc={
        batch.photos.length < MAX_BATCH_PHOTOS && {
          icon: 'camera-outline',
          label: t('production.inspection.photograph'),
          onPress: photoSheet.open,
        }
      }
      header={<BatchStrips batch={batch} />}
      footer={
        <TotalsBand
          label={
            isLastStep(batch)
              ? t('production.inspection.toWarehouse', {
                  name: getEntryName(warehouses, batch.warehouseId),
                })
              : t('production.inspection.toNextStep')
          }
          value={formatUnits(passedQuantity, batch.unit)}
          breakdown={[
            {
              label: t('production.dispositions.rework'),
              value: formatUnits(sumDefects(values.defects, 'rework'), batch.unit),
            },
            {
              label: t('production.dispositions.scrap'),
              value: formatUnits(Math.max(0, scrappedQuantity), batch.unit),
            },
          ]}
        />
      }>
      <FieldGroup>
        <FieldRow>
          <IntegerField
            control={control}
            name="passedQuantity"
            label={t('production.passed')}
            onChange={quantity => changeCount('passedQuantity', quantity)}
          />
          <IntegerField
            control={control}
            name="failedQuantity"
            label={t('production.failed')}
            onChange={quantity => changeCount('failedQuantity', quantity)}
          />
          <ComputedField
            label={t('production.reported')}
            value={formatNumber(batch.reportedQuantity)}
          />
        </FieldRow>
      </FieldGroup>
      <CheckList
        checks={batch.checks}
        results={values.checkResults}
        onChange={checkResults => changeValues({checkResults})}
      />
      <SampleFields batch={batch} inspection={inspection} />
      <DefectList
        batch={batch}
        failedQuantity={failedQuantity}
        defects={values.defects}
        onChange={defects => changeValues({defects})}
      />
      {finishesPlan && (
        <LeftoverChoice
          materials={batch.leftovers}
          value={values.leftovers}
          onChange={leftovers => changeValues({leftovers})}
        />
      )}
      <BatchPhotos batch={batch} />
      <BatchDetails batch={batch} />
      {sheet}
      {photoSheet.isOpen && (
        <PhotoSourceSheet
          onPick={file => attachPhotos({collection: 'batches', id: batch.id}, [file])}
          onClose={photoSheet.close}
        />
      )}
    </FormScreen>
  );
}
