import {useState} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {useCommand} from '../../../api/useCommand';
import type {ButtonProps} from '../../../components/base/Button';
import {showToast} from '../../../components/overlays/dialogs';
import {useAccess} from '../../../hooks/useAccess';
import {formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {getDrawableQuantity, getWorkKinds, getWorkLimits, type WorkKind} from './workKinds';

export interface WorkEntry {
  kinds: WorkKind[];
  kind: WorkKind;
  /** Null or NaN while the text is not a whole number. */
  quantity: number | null;
  maxQuantity: number;
  errorMessage: string | undefined;
  selectKind: (kind: WorkKind) => void;
  setQuantity: (quantity: number | null) => void;
  button: ButtonProps;
}

/** Holds the draw or report being entered, prefilled with the whole batch. Undefined when none is possible. */
export function useWorkEntry(workOrder: Redacted<WorkOrderDetail>): WorkEntry | undefined {
  const t = useTranslate();
  const canWork = useAccess().canCall('production.reportOutput');
  const draw = useCommand('production.drawMaterials');
  const report = useCommand('production.reportOutput');
  const [edit, setEdit] = useState<{kind: WorkKind; quantity?: number | null}>();
  const kinds = getWorkKinds(workOrder);
  const kind = kinds.find(candidate => candidate === edit?.kind) ?? kinds[0];
  if (!canWork || !kind) {
    return undefined;
  }

  const {id, unit} = workOrder;
  const maxQuantity = getWorkLimits(workOrder)[kind];
  const defaultQuantity = (kind === 'draw' && getDrawableQuantity(workOrder)) || maxQuantity;
  const quantity =
    edit?.kind === kind && edit.quantity !== undefined ? edit.quantity : defaultQuantity;
  const isValid = quantity !== null && quantity >= 1 && quantity <= maxQuantity;
  const errorMessage = isValid ? undefined : t('production.work.outOfRange', {max: maxQuantity});

  const submitEntry = async (): Promise<void> => {
    if (!isValid) {
      return;
    }
    const outcome = await (kind === 'draw'
      ? draw.run({id, quantity})
      : report.run({id, quantity, isRework: kind === 'rework'}));
    if (outcome.status === 'done') {
      setEdit(undefined);
      showToast(t(`production.work.${kind}.done`, {units: formatUnits(quantity, unit)}));
    }
  };

  const isOutOfStock = kind === 'draw' && getDrawableQuantity(workOrder) === 0;
  const disabledReason = isOutOfStock
    ? t('production.work.outOfStock')
    : report.buttonProps.disabledReason;
  return {
    kinds,
    kind,
    quantity,
    maxQuantity,
    errorMessage,
    selectKind: selectedKind => setEdit({kind: selectedKind}),
    setQuantity: value => setEdit({kind, quantity: value}),
    button: {
      label: isValid
        ? t(`production.work.${kind}.action`, {units: formatUnits(quantity, unit)})
        : t(`production.work.${kind}.title`),
      onPress: submitEntry,
      isLoading: draw.buttonProps.isLoading || report.buttonProps.isLoading,
      disabledReason: isValid ? disabledReason : t('production.work.fixQuantity'),
    },
  };
}
