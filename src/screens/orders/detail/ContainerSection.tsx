import Big from 'big.js';
import {useState, type ReactNode} from 'react';
import {
  calculateContainerFill,
  suggestContainer,
  type ContainerSize,
  type ContainerType,
} from '../../../../domain/orders/containers';
import type {Packing} from '../../../../domain/orders/packing';
import {BarRow} from '../../../components/blocks/bars';
import {Paragraph} from '../../../components/blocks/containers';
import {Notice} from '../../../components/blocks/Notice';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {Segments} from '../../../components/blocks/Segments';
import {DecimalField} from '../../../components/forms/fields';
import {FormSheet} from '../../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {useAccess} from '../../../hooks/useAccess';
import {useCommandForm} from '../../../hooks/useCommandForm';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatNumber, formatPercent} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {describeSkus} from '../salesText';

function ContainerSizeSheet({
  size,
  onClose,
}: {
  size: ContainerSize;
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm('orders.saveContainerSize', size, {onSaved: onClose});
  const {control} = commandForm;
  return (
    <FormSheet
      title={t('orders.container.title', {name: size.type})}
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph>{t('orders.container.help')}</Paragraph>
      <FieldGroup>
        <FieldRow>
          <DecimalField
            control={control}
            name="volumeM3"
            label={t('orders.container.usableVolume')}
            suffix="m³"
          />
          <DecimalField
            control={control}
            name="payloadKg"
            label={t('orders.container.payload')}
            suffix="kg"
          />
        </FieldRow>
      </FieldGroup>
    </FormSheet>
  );
}

interface ContainerSectionProps {
  packing: Packing;
  sizes: readonly ContainerSize[];
  /** Lets the user compare and edit the sizes. */
  hasControls?: boolean;
}

export function ContainerSection({
  packing: {totals, missingDataSkus},
  sizes,
  hasControls = false,
}: ContainerSectionProps): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const sizeSheet = useDisclosure();
  const [selectedType, setSelectedType] = useState<ContainerType>();
  const size = sizes.find(({type}) => type === selectedType) ?? suggestContainer(totals, sizes);
  if (!size) {
    return null;
  }
  const {containerCount, capacityM3, capacityKg, volumePercent, weightPercent} =
    calculateContainerFill(totals, size);
  return (
    <>
      <SectionHeading
        icon="package-variant-closed"
        title={t('orders.container.title', {
          name: containerCount > 1 ? `${containerCount} × ${size.type}` : size.type,
        })}
        action={
          hasControls &&
          canCall('orders.saveContainerSize') && {
            label: t('orders.container.edit'),
            onPress: sizeSheet.open,
          }
        }
      />
      <BarRow
        label={t('orders.container.volume', {
          load: formatNumber(totals.volumeM3 && Big(totals.volumeM3).round(2)),
          capacity: capacityM3,
        })}
        value={formatPercent(volumePercent)}
        fraction={Number(volumePercent) / 100}
      />
      <BarRow
        label={t('orders.container.weight', {
          load: formatNumber(totals.grossKg),
          capacity: capacityKg,
        })}
        value={formatPercent(weightPercent)}
        fraction={Number(weightPercent) / 100}
      />
      {hasControls && (
        <Segments
          options={sizes.map(({type}) => ({value: type, label: type}))}
          value={size.type}
          onChange={setSelectedType}
        />
      )}
      {missingDataSkus.length > 0 && (
        <Notice
          title={t('orders.packing.missing', {skus: describeSkus(missingDataSkus)})}
          detail={t('orders.packing.missingHelp')}
        />
      )}
      {sizeSheet.isOpen && <ContainerSizeSheet size={size} onClose={sizeSheet.close} />}
    </>
  );
}
