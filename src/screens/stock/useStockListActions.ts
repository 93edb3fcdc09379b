import {compact} from 'es-toolkit';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import type {EmptyStateProps} from '../../components/states/EmptyState';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {useStockDocActions} from './useStockDocActions';

interface StockListActions {
  stockDocItems: MenuItem[];
  menu: MenuItem[];
  /** Leads to the step that gives the company its first stock. */
  emptyState: EmptyStateProps;
}

export function useStockListActions(warehouseId: string | undefined, isCatalogEmpty: boolean): StockListActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {hasModule} = useAccess();
  const {count, adjustment, transfer, opening} = useStockDocActions({warehouseId});
  const exportItem = useExportMenuItem('stock.list', {warehouseId});
  const warehousesItem: MenuItem = {icon: 'warehouse', label: t('stock.warehouses'), onPress: () => navigation.push('WarehouseList')};
  const importItem: MenuItem | false = opening && hasModule('importExport') && {
    icon: 'tray-arrow-down',
    label: t('stock.importOpening'),
    onPress: () => navigation.push('Import', {entity: 'openingStock'}),
  };
  return {
    stockDocItems: compact([count, adjustment, transfer, opening]),
    menu: compact([warehousesItem, importItem, exportItem]),
    emptyState: {
      icon: 'package-variant-closed',
      title: t('stock.emptyTitle'),
      message: t(isCatalogEmpty ? 'stock.noProductsHelp' : 'stock.emptyHelp'),
      action: isCatalogEmpty
        ? hasModule('products') && {label: t('stock.openProducts'), onPress: () => navigation.push('ProductList')}
        : opening && {label: opening.label, onPress: opening.onPress},
    },
  };
}
