import {useMemo, type ReactNode} from 'react';
import {
  calculatePacking,
  hasMissingMeasure,
  type PackableLine,
  type PackedLine,
  type Packing,
  type PackingMeasures,
} from '../../../../domain/orders/packing';
import type {SalesLine} from '../../../../domain/orders/records';
import {DEFAULT_PRODUCT_FIELDS} from '../../../../domain/products/productFields';
import type {Catalog} from '../../../cache/catalog/useCatalog';
import {ListRow} from '../../../components/blocks/ListRow';
import {formatNumber, formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';

/** Packs `lines` in the cartons that their products have today. */
export function usePacking<Line extends SalesLine>(
  lines: readonly Line[],
  catalog: Catalog,
): Packing<Line & PackableLine> {
  return useMemo(
    () =>
      calculatePacking(
        lines.map(line => ({
          ...line,
          carton: (catalog.getProduct(line.productId) ?? DEFAULT_PRODUCT_FIELDS).carton,
        })),
      ),
    [lines, catalog],
  );
}

function describeMeasures({netKg, grossKg, volumeM3}: PackingMeasures): string[] {
  return [
    translate('orders.packing.weights', {net: formatNumber(netKg), gross: formatNumber(grossKg)}),
    `${formatNumber(volumeM3)} m³`,
  ];
}

function describeCartons({cartonCount}: PackingMeasures): string | undefined {
  return cartonCount === null
    ? undefined
    : translate('orders.packing.cartonCount', {count: cartonCount});
}

export function PackedLineRow({line}: {line: PackedLine<SalesLine>}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  return (
    <ListRow
      title={line.name}
      amount={describeCartons(line)}
      facts={[
        line.sku,
        formatUnits(line.quantity, line.unit),
        ...(line.cartonRange
          ? [t('orders.packing.range', line.cartonRange), ...describeMeasures(line)]
          : []),
      ]}
      pill={hasMissingMeasure(line) && {label: t('orders.packing.noData'), tone: 'warning'}}
      onPress={getOpener('products', line.productId)}
    />
  );
}

export function PackingTotalsRow({totals}: Pick<Packing, 'totals'>): ReactNode {
  const t = useTranslate();
  return (
    <ListRow
      title={t('orders.packing.total')}
      amount={describeCartons(totals)}
      amountColor="navy"
      facts={describeMeasures(totals)}
    />
  );
}
