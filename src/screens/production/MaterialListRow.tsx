import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {Unit} from '../../../domain/core/units';
import type {MaterialRow} from '../../../domain/production/replies';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import {formatList, formatNumber, formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {formatPerUnit} from './productionText';

interface MaterialListRowProps {
  material: Redacted<MaterialRow>;
  /** The unit of the product being made. */
  productUnit: Unit;
  /** Replaces the pill that says how much is drawn. */
  pill?: PillProps;
  children?: ReactNode;
}

function getDrawPill(coveredQuantity: number, neededQuantity: number): PillProps | null {
  if (coveredQuantity >= neededQuantity) {
    return coveredQuantity > 0
      ? {label: translate('production.material.drawn'), tone: 'success'}
      : null;
  }
  return coveredQuantity > 0
    ? {label: translate('production.material.partlyDrawn'), tone: 'warning'}
    : {label: translate('production.material.toDraw'), tone: 'warning'};
}

export function MaterialListRow({
  material,
  productUnit,
  pill,
  children,
}: MaterialListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {neededQuantity, spoiledQuantity, returnedQuantity, lots} = material;
  const coveredQuantity = material.usedQuantity + material.heldQuantity;
  return (
    <ListRow
      title={material.name}
      amount={`${formatNumber(coveredQuantity)} / ${formatNumber(neededQuantity)}`}
      facts={[
        material.sku,
        formatPerUnit(formatUnits(Number(material.quantityPerUnit), material.unit), productUnit),
        lots.length > 0 &&
          t('production.material.lots', {
            count: lots.length,
            numbers: formatList(lots.map(lot => lot.lotNumber)),
          }),
        spoiledQuantity > 0 && t('production.counts.spoiled', {quantity: spoiledQuantity}),
        returnedQuantity > 0 && t('production.counts.returned', {quantity: returnedQuantity}),
      ]}
      pill={pill ?? getDrawPill(coveredQuantity, neededQuantity)}
      onPress={getOpener('products', material.productId)}>
      {children}
    </ListRow>
  );
}
