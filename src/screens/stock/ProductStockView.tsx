import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {NamedEntry} from '../../../domain/company/records';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {LOTS_PER_PAGE, type StockLot} from '../../../domain/stock/records';
import {getStockFigures} from '../../../domain/stock/stockFigures';
import {isUnitCostEditable} from '../../../domain/stock/valuation';
import {ProgressBar} from '../../components/blocks/bars';
import {Paragraph} from '../../components/blocks/containers';
import {FigureCards} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatDateTime, formatMoney, formatPrice, formatUnits} from '../../locales/format';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {ProductLockList} from '../shipping/ProductLockList';
import {getAvailabilityPill} from './stockFormat';

interface ProductStockViewProps {
  product: CatalogProduct;
  lots: readonly StockLot[];
}

function WarehouseRow({
  product,
  warehouse,
}: {
  product: CatalogProduct;
  warehouse: NamedEntry;
}): ReactNode {
  const t = useTranslate();
  const figures = getStockFigures(product, warehouse.id);
  return (
    <ListRow
      title={warehouse.name}
      amount={formatUnits(figures.onHand, product.unit)}
      facts={[t('stock.lockedCount', {quantity: figures.locked})]}
      pill={getAvailabilityPill(t, figures)}>
      {figures.onHand > 0 && (
        <ProgressBar
          total={product.onHand}
          segments={[
            {value: figures.available, color: 'navy'},
            {value: figures.locked, color: 'accent'},
          ]}
        />
      )}
    </ListRow>
  );
}

function LotList({product, lots}: ProductStockViewProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {warehouses} = useCaller().company;
  const canTrace = useAccess().canCall('quality.traceLot');
  return (
    <>
      <SectionHeading icon="layers-outline" title={t('stock.lots')} count={lots.length} />
      {lots.map(({lotId, lotNumber, warehouseId, quantity, receivedAt}) => (
        <ListRow
          key={`${lotId}/${warehouseId}`}
          title={t('stock.lot', {number: lotNumber})}
          amount={formatUnits(quantity, product.unit)}
          facts={[
            receivedAt ? formatDateTime(receivedAt) : null,
            getEntryName(warehouses, warehouseId),
          ]}
          onPress={
            canTrace ? () => navigation.push('LotTrace', {productId: product.id, lotId}) : undefined
          }
        />
      ))}
      {lots.length === LOTS_PER_PAGE && (
        <Paragraph>{t('stock.oldestLots', {limit: LOTS_PER_PAGE})}</Paragraph>
      )}
    </>
  );
}

/** A product's value, its stock in each warehouse and its lots. */
export function ProductStockView({product, lots}: ProductStockViewProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency, warehouses} = useCaller().company;
  const canListLocks = useAccess().canCall('shipping.listLocks');
  const openRoute = useRecordOpener()('routes', product.id);
  const {unitCost, stockCost, onHand, hasRoute} = product;
  return (
    <>
      {unitCost !== undefined && (
        <FigureCards
          cards={[
            {
              label: t('stock.stockValue'),
              value: formatMoney(stockCost, baseCurrency),
              caption: formatUnits(onHand, product.unit),
            },
            {
              label: t('products.fields.unitCost'),
              value: formatPrice(unitCost, baseCurrency),
              caption: isUnitCostEditable(product) ? undefined : t('stock.movingAverage'),
            },
          ]}
        />
      )}
      {openRoute && (
        <Notice
          tone="info"
          icon="sitemap-outline"
          title={t('products.route')}
          detail={t(hasRoute ? 'products.hasRouteHelp' : 'products.noRouteHelp')}
          onPress={openRoute}
        />
      )}
      <SectionHeading icon="warehouse" title={t('stock.warehouses')} count={warehouses.length} />
      {warehouses.map(warehouse => (
        <WarehouseRow key={warehouse.id} product={product} warehouse={warehouse} />
      ))}
      {product.locked > 0 && canListLocks && <ProductLockList product={product} />}
      {lots.length > 0 && <LotList product={product} lots={lots} />}
    </>
  );
}
