import {useRef} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {InspectInput} from '../../../../domain/production/batchOperations';
import {countProvenDefective, sumDefects} from '../../../../domain/production/inspectionFindings';
import type {BatchDetail} from '../../../../domain/production/replies';
import {showToast} from '../../../components/overlays/dialogs';
import {useCommandForm, type CommandForm} from '../../../hooks/useCommandForm';
import {useTranslate} from '../../../locales/i18n';

type InspectionValues = Required<InspectInput>;

export interface InspectionFormState {
  commandForm: CommandForm<InspectInput>;
  values: InspectionValues;
  changeCount: (name: 'passedQuantity' | 'failedQuantity', quantity: number | null) => void;
  changeValues: (changes: Partial<InspectionValues>) => void;
}

/** Starts with every check passing, or with the check results of a reversed inspection. */
function buildInitialValues(batch: Redacted<BatchDetail>): InspectionValues {
  const {id, version, reportedQuantity, checks} = batch;
  const checkResults =
    batch.checkResults.length > 0
      ? batch.checkResults
      : checks.map(check => ({checkId: check.id, readings: [], isConforming: true}));
  const failedQuantity = Math.min(reportedQuantity, countProvenDefective(checks, checkResults));
  return {
    id,
    version,
    passedQuantity: reportedQuantity - failedQuantity,
    failedQuantity,
    defects: [],
    checkResults,
    sampleDefectiveCount: null,
    isFullyChecked: false,
    leftovers: 'return',
  };
}

/** Keeps passed and failed adding up to what was reported. */
export function useInspectionForm(batch: Redacted<BatchDetail>): InspectionFormState {
  const t = useTranslate();
  const {reportedQuantity, checks} = batch;
  const initialValues = buildInitialValues(batch);
  const commandForm = useCommandForm('production.inspectBatch', initialValues, {
    onSaved: () => showToast(t('production.inspection.recorded')),
  });
  const {form} = commandForm;
  const values = {...initialValues, ...form.watch()};

  // The count that the inspector typed. Findings raise the failed count above it but never lower it.
  const typedFailedQuantity = useRef(0);
  const getComplement = (quantity: number): number =>
    Math.max(0, reportedQuantity - (quantity || 0));

  function setValues(changes: Partial<InspectionValues>): void {
    form.reset({...values, ...changes}, {keepDefaultValues: true});
  }

  function changeCount(name: 'passedQuantity' | 'failedQuantity', quantity: number | null): void {
    if (quantity !== null) {
      const complement = getComplement(quantity);
      const counts = {passedQuantity: complement, failedQuantity: complement, [name]: quantity};
      typedFailedQuantity.current = counts.failedQuantity || 0;
      setValues(counts);
    }
  }

  function changeValues(changes: Partial<InspectionValues>): void {
    const {defects, checkResults, sampleDefectiveCount} = {...values, ...changes};
    const provenCount = Math.max(
      sumDefects(defects),
      countProvenDefective(checks, checkResults),
      sampleDefectiveCount || 0,
    );
    const failedQuantity = Math.min(
      reportedQuantity,
      Math.max(typedFailedQuantity.current, provenCount),
    );
    setValues({...changes, failedQuantity, passedQuantity: getComplement(failedQuantity)});
  }

  return {commandForm, values, changeCount, changeValues};
}
