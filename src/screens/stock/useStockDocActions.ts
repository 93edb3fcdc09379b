import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

/** Prefills a new stock note. */
export interface StockDocParams {
  productId?: string;
  warehouseId?: string;
}

type StockDocActions = Record<'opening' | 'count' | 'adjustment' | 'transfer', MenuItem | false>;

/** The stock notes that the role may start. */
export function useStockDocActions(params: StockDocParams): StockDocActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const {warehouses} = useCaller().company;
  const describeKind = (kind: keyof StockDocActions): Pick<MenuItem, 'label' | 'detail'> => ({
    label: t(`stock.${kind}.title`),
    detail: t(`stock.${kind}.help`),
  });
  return {
    count: canCall('stock.postCount') && {
      ...describeKind('count'),
      icon: 'clipboard-check-outline',
      onPress: () => navigation.push('StockCount', params),
    },
    adjustment: canCall('stock.postAdjustment') && {
      ...describeKind('adjustment'),
      icon: 'plus-minus-variant',
      onPress: () => navigation.push('StockAdjustment', params),
    },
    transfer: canCall('stock.postTransfer') && {
      ...describeKind('transfer'),
      icon: 'swap-horizontal',
      disabledReason: warehouses.length < 2 ? t('stock.transfer.needsWarehouse') : undefined,
      onPress: () => navigation.push('StockTransfer', params),
    },
    opening: canCall('stock.addOpening') && {
      ...describeKind('opening'),
      icon: 'package-variant-closed-plus',
      onPress: () => navigation.push('OpeningStock', params),
    },
  };
}
