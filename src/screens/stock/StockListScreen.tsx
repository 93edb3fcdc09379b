import {useCallback, useMemo, useState, type ReactNode} from 'react';
import {calculateStockTotals} from '../../../domain/stock/stockFigures';
import {useCatalogSearch} from '../../cache/catalog/useCatalogSearch';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {Notice} from '../../components/blocks/Notice';
import {Screen} from '../../components/frame/Screen';
import {SearchStrip} from '../../components/frame/SearchStrip';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import {MenuSheet} from '../../components/overlays/MenuSheet';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {TruncatedSearchNote} from '../products/TruncatedSearchNote';
import {matchesStockFilter, STOCK_FILTER_NAMES, type StockFilterName} from './stockFilters';
import {StockRow} from './StockRow';
import {StockTotalsBand} from './StockTotalsBand';
import {useStockListActions} from './useStockListActions';

export function StockListScreen(): ReactNode {
  const t = useTranslate();
  const {warehouses} = useCaller().company;
  const canSeeCost = useAccess().canSee('unitCost');
  const stockDocSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [warehouseId, setWarehouseId] = useState<string>();
  const [selectedFilterName, setSelectedFilterName] = useState<StockFilterName>();
  // A search must also be able to answer that a part has no stock.
  const filterName = selectedFilterName ?? (searchText === '' ? 'stocked' : 'all');
  const filter = useCallback(
    (product: CatalogProduct) => matchesStockFilter(product, filterName, warehouseId),
    [filterName, warehouseId],
  );
  const source = useCatalogSearch(searchText, filter);
  const totals = useMemo(
    () => calculateStockTotals(source.data ?? [], warehouseId),
    [source.data, warehouseId],
  );
  const {stockDocItems, menu, emptyState} = useStockListActions(warehouseId, source.isCatalogEmpty);
  const isFiltered = searchText !== '' || filterName !== 'stocked';
  const filterNames = STOCK_FILTER_NAMES.filter(name => canSeeCost || name !== 'unvalued');

  return (
    <Screen
      title={t('stock.title')}
      actions={[
        stockDocItems.length > 0 && {
          icon: 'plus',
          label: t('stock.newNote'),
          onPress: stockDocSheet.open,
        },
      ]}
      menu={menu}>
      <SearchStrip
        text={searchText}
        onChange={setSearchText}
        placeholder={t('products.searchPlaceholder')}
      />
      <Strip>
        <SelectFilter<StockFilterName>
          title={t('products.show')}
          options={filterNames.map(value => ({value, label: t(`stock.filters.${value}`)}))}
          value={filterName}
          onChange={setSelectedFilterName}
        />
        {warehouses.length > 1 && (
          <SelectFilter<string | undefined>
            icon="warehouse"
            title={t('core.warehouse')}
            options={[
              {value: undefined, label: t('stock.allWarehouses')},
              ...warehouses.map(({id, name}) => ({value: id, label: name})),
            ]}
            value={warehouseId}
            onChange={setWarehouseId}
          />
        )}
      </Strip>
      <RowList
        source={source}
        empty={isFiltered ? {icon: 'magnify', message: t('core.noMatches')} : emptyState}
        header={
          canSeeCost &&
          totals.unvaluedCount > 0 &&
          filterName !== 'unvalued' && (
            <Notice
              title={t('stock.unvalued', {count: totals.unvaluedCount})}
              detail={t('stock.unvaluedHelp')}
              onPress={() => setSelectedFilterName('unvalued')}
            />
          )
        }
        footer={source.isTruncated && <TruncatedSearchNote />}
        renderRow={product => <StockRow product={product} warehouseId={warehouseId} />}
      />
      {totals.productCount > 0 && <StockTotalsBand totals={totals} />}
      {stockDocSheet.isOpen && (
        <MenuSheet title={t('stock.newNote')} items={stockDocItems} onClose={stockDocSheet.close} />
      )}
    </Screen>
  );
}
