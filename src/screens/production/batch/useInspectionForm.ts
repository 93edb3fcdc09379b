import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {InspectInput} from '../../../../domain/production/batchOperations';
import {countProvenDefective, sumDefects} from '../../../../domain/production/inspectionFindings';
import type {BatchDetail} from '../../../../domain/production/replies';
import {showToast} from '../../../components/overlays/dialogs';
import {useCommandForm, type CommandForm} from '../../../hooks/useCommandForm';
import {useTranslate} from '../../../locales/i18n';

type InspectionValues = Required<InspectInput>;

interface InspectionFormState {
  commandForm: CommandForm<InspectInput>;
  values: InspectionValues;
  changeValues: (changes: Partial<InspectionValues>) => void;
}

/** Starts with the whole batch passing, and keeps passed and failed adding up to what was reported. */
export function useInspectionForm(batch: Redacted<BatchDetail>): InspectionFormState {
  const t = useTranslate();
  const {id, version, reportedQuantity, checks} = batch;
  const initialValues: InspectionValues = {
    id,
    version,
    passedQuantity: reportedQuantity,
    failedQuantity: 0,
    defects: [],
    checkResults: [],
    sampleDefectiveCount: null,
    isFullyChecked: false,
    leftovers: 'return',
  };
  const commandForm = useCommandForm('production.inspectBatch', initialValues, {
    onSaved: () => showToast(t('production.inspection.recorded')),
  });
  const {form} = commandForm;
  const values = {...initialValues, ...form.watch()};

  function changeValues(changes: Partial<InspectionValues>): void {
    const changed = {...values, ...changes};
    const getComplement = (quantity: number): number =>
      Math.max(0, reportedQuantity - (quantity || 0));
    if ('passedQuantity' in changes) {
      changed.failedQuantity = getComplement(changed.passedQuantity);
    } else if (!('failedQuantity' in changes)) {
      // Findings raise the failed count to the least that they prove.
      const provenCount = Math.max(
        sumDefects(changed.defects),
        countProvenDefective(checks, changed.checkResults),
        changed.sampleDefectiveCount || 0,
      );
      changed.failedQuantity = Math.min(
        reportedQuantity,
        Math.max(changed.failedQuantity || 0, provenCount),
      );
    }
    if (!('passedQuantity' in changes)) {
      changed.passedQuantity = getComplement(changed.failedQuantity);
    }
    form.reset(changed, {keepDefaultValues: true});
  }

  return {commandForm, values, changeValues};
}
