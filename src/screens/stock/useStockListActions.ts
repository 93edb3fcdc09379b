import {compact} from 'es-toolkit';
import {canImport} from '../../../domain/importExport/importEntities';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import type {EmptyStateProps} from '../../components/states/EmptyState';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {useStockDocActions} from './useStockDocActions';

interface StockListActions {
  stockDocItems: MenuItem[];
  menu: MenuItem[];
  /** Leads to the step that gives the company its first stock. */
  emptyState: EmptyStateProps;
}

export function useStockListActions(
  warehouseId: string | undefined,
  isCatalogEmpty: boolean,
): StockListActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const {role} = useCaller();
  const {count, adjustment, transfer, opening} = useStockDocActions({warehouseId});
  const exportItem = useExportMenuItem('stock.list', {warehouseId});
  const notesItem: MenuItem = {
    icon: 'file-document-multiple-outline',
    label: t('stockDocs.title'),
    onPress: () => navigation.push('StockDocList'),
  };
  const warehousesItem: MenuItem = {
    icon: 'warehouse',
    label: t('stock.warehouses'),
    onPress: () => navigation.push('WarehouseList'),
  };
  const importItem: MenuItem | false = canImport(role, 'openingStock') && {
    icon: 'tray-arrow-down',
    label: t('stock.importOpening'),
    onPress: () => navigation.push('Import', {entity: 'openingStock'}),
  };
  const firstProductStep = canCall('products.save')
    ? {
        message: t('stock.noProductsHelp'),
        action: {label: t('stock.openProducts'), onPress: () => navigation.push('ProductList')},
      }
    : {message: t('products.emptyReadOnly')};
  const firstStockStep = {
    message: t('stock.emptyHelp'),
    action: opening && {label: opening.label, onPress: opening.onPress},
  };

  return {
    stockDocItems: compact([count, adjustment, transfer, opening]),
    menu: compact([notesItem, warehousesItem, importItem, exportItem]),
    emptyState: {
      icon: 'package-variant-closed',
      title: t('stock.emptyTitle'),
      ...(isCatalogEmpty ? firstProductStep : firstStockStep),
    },
  };
}
