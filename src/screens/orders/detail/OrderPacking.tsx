import {useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {ContainerSize} from '../../../../domain/orders/containers';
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
import {useCatalog} from '../../../cache/catalog/useCatalog';
import {useCatalogStore} from '../../../cache/catalog/useCatalogStore';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {QueryFallback} from '../../../components/states/QueryView';
import {formatNumber, formatUnits} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {ContainerSection} from './ContainerSection';

/** Packs `lines` in the cartons of the phone's catalogue, without refreshing it. */
export function usePacking<Line extends SalesLine>(
  lines: readonly Line[],
): Packing<Line & PackableLine> {
  const store = useCatalogStore();
  const cartons = useStore(
    store.state,
    useShallow(() => lines.map(line => store.index.getPart(line.productId)?.carton)),
  );
  return useMemo(
    () =>
      calculatePacking(
        lines.map((line, index) => ({
          ...line,
          carton: cartons[index] ?? DEFAULT_PRODUCT_FIELDS.carton,
        })),
      ),
    [lines, cartons],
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

interface PackingSummaryProps {
  packing: Packing;
  sizes: readonly ContainerSize[];
  onShare: (() => void) | undefined;
}

/** The head of the packing list. It refreshes the catalogue for as long as it is shown. */
export function PackingSummary({packing, sizes, onShare}: PackingSummaryProps): ReactNode {
  const t = useTranslate();
  const {products, error, refetch} = useCatalog();
  if (!products) {
    return <QueryFallback error={error} refetch={refetch} />;
  }
  return (
    <>
      <ContainerSection packing={packing} sizes={sizes} hasControls />
      <SectionHeading
        icon="format-list-numbered"
        title={t('documents.kinds.packingList')}
        action={onShare && {label: t('core.share'), onPress: onShare}}
      />
      <ListRow
        title={t('orders.packing.total')}
        amount={describeCartons(packing.totals)}
        amountColor="navy"
        facts={describeMeasures(packing.totals)}
      />
    </>
  );
}
