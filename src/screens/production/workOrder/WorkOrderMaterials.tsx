import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getQuantityToDraw} from '../../../../domain/production/materials';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {takeLots} from '../../../../domain/stock/lots';
import {Text} from '../../../components/base/Text';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {MaterialListRow} from '../MaterialListRow';

interface WorkOrderMaterialsProps {
  workOrder: Redacted<WorkOrderDetail>;
  /** The units about to be drawn, for which the lots to pick and any shortages are shown. */
  drawQuantity: number;
  onReturn: (() => void) | undefined;
}

export function WorkOrderMaterials({
  workOrder,
  drawQuantity,
  onReturn,
}: WorkOrderMaterialsProps): ReactNode {
  const t = useTranslate();
  const {materials, step, unit} = workOrder;
  if (materials.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="cube-outline"
        title={t('production.materials')}
        count={materials.length}
        action={onReturn && {label: t('production.material.return'), onPress: onReturn}}
      />
      {materials.map(material => {
        const quantity = getQuantityToDraw(material, step.drawnQuantity + drawQuantity);
        const shortQuantity = quantity - material.availableQuantity;
        return (
          <MaterialListRow
            key={material.id}
            material={material}
            productUnit={unit}
            pill={
              shortQuantity > 0
                ? {label: t('production.counts.short', {quantity: shortQuantity}), tone: 'danger'}
                : undefined
            }>
            {takeLots(material.proposedLots, quantity).map(lot => (
              <Text key={lot.lotId} variant="label" color="navy">
                {t('production.material.pick', {
                  units: formatUnits(lot.quantity, material.unit),
                  number: lot.lotNumber,
                })}
              </Text>
            ))}
          </MaterialListRow>
        );
      })}
    </>
  );
}
