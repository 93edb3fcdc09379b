import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {MaterialRow, WorkOrderDetail} from '../../../../domain/production/replies';
import {Paragraph} from '../../../components/blocks/containers';
import {IntegerField, TextField} from '../../../components/forms/fields';
import {FormSheet} from '../../../components/forms/FormScreen';
import {FieldGroup} from '../../../components/inputs/FieldGroup';
import {showToast} from '../../../components/overlays/dialogs';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';

export type MaterialAction = 'drawExtra' | 'returnMaterials' | 'spoilMaterials';

interface MaterialsSheetProps {
  action: MaterialAction;
  workOrder: Redacted<WorkOrderDetail>;
  onClose: () => void;
}

function getSurplusQuantity({
  usedQuantity,
  heldQuantity,
  neededQuantity,
}: Redacted<MaterialRow>): number {
  return Math.max(0, usedQuantity + heldQuantity - neededQuantity);
}

/** Takes a quantity for each component, to draw beyond the need, return or declare spoiled. */
export function MaterialsSheet({action, workOrder, onClose}: MaterialsSheetProps): ReactNode {
  const t = useTranslate();
  // Fixed when the sheet opens, so that a refresh cannot move a typed quantity to another row.
  const [materials] = useState(() =>
    workOrder.materials.filter(material => action === 'drawExtra' || material.heldQuantity > 0),
  );
  const lines = materials.map(material => ({
    materialId: material.id,
    quantity: action === 'returnMaterials' ? getSurplusQuantity(material) : 0,
  }));
  const commandForm = useCommandForm(
    `production.${action}`,
    {id: workOrder.id, lines, reason: ''},
    {
      onSaved() {
        onClose();
        showToast(t(`production.material.${action}.done`));
      },
    },
  );
  const {control} = commandForm;
  return (
    <FormSheet
      title={t(`production.material.${action}.title`)}
      submitLabel={t(`production.material.${action}.action`)}
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph>{t(`production.material.${action}.help`)}</Paragraph>
      <FieldGroup>
        {materials.map((material, index) => (
          <IntegerField
            key={material.id}
            control={control}
            name={`lines.${index}.quantity`}
            label={`${material.sku} ${material.name}`}
            suffix={
              action === 'drawExtra'
                ? t('production.material.ofAvailable', {
                    units: formatUnits(material.availableQuantity, material.unit),
                  })
                : t('production.material.ofUnused', {
                    units: formatUnits(material.heldQuantity, material.unit),
                  })
            }
          />
        ))}
        {action !== 'returnMaterials' && (
          <TextField control={control} name="reason" label={t('core.reason')} />
        )}
      </FieldGroup>
    </FormSheet>
  );
}
