import type {ReactNode} from 'react';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {getStockFigures} from '../../../domain/stock/stockFigures';
import {ListRow} from '../../components/blocks/ListRow';
import {formatMoney, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {getAvailabilityPill} from './stockFormat';

interface StockRowProps {
  product: CatalogProduct;
  warehouseId: string | undefined;
}

export function StockRow({product, warehouseId}: StockRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {baseCurrency} = useCaller().company;
  const figures = getStockFigures(product, warehouseId);
  const {onHand, locked, incoming, stockCost} = figures;
  const showsValue = product.stockCost !== undefined && onHand > 0;
  return (
    <ListRow
      title={product.name}
      amount={formatUnits(onHand, product.unit)}
      facts={[
        product.sku,
        showsValue &&
          (stockCost === null ? t('stock.noCost') : formatMoney(stockCost, baseCurrency)),
        locked > 0 && t('stock.lockedCount', {quantity: locked}),
        incoming > 0 && t('stock.incomingCount', {quantity: incoming}),
      ]}
      pill={getAvailabilityPill(t, figures)}
      onPress={() => navigation.push('ProductDetail', {id: product.id})}
    />
  );
}
