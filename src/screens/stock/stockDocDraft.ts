import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import type {SavedRecord} from '../../../domain/core/records';
import {showToast} from '../../components/overlays/dialogs';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {StockDocInput} from '../../../domain/stock/operations';
import type {StockDocParams} from './useStockDocActions';

/** A form line before its quantity is typed. */
export interface DraftLine {
  productId: string;
  quantity: number | null;
}

export function createDraftLine(productId: string): DraftLine {
  return {productId, quantity: null};
}

export function getInitialValues<Line>(
  {productId, warehouseId = DEFAULT_WAREHOUSE_ID}: StockDocParams,
  createLine: (productId: string) => Line,
): StockDocInput<Line> {
  return {warehouseId, reason: '', lines: productId === undefined ? [] : [createLine(productId)]};
}

/** Returns the `onSaved` of a stock note's form. */
export function usePostedHandler(): (stockDoc: SavedRecord) => void {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return ({number}) => {
    showToast(t('stock.posted', {number}));
    navigation.goBack();
  };
}
