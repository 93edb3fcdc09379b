import {compact, difference, maxBy} from 'es-toolkit';
import {getProductPath} from '../../../domain/storefront/urls';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import type {IconAction} from '../../components/base/IconButton';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useStockDocActions} from '../stock/useStockDocActions';
import {useSiteLink} from '../storefront/useSiteLink';
import type {ShownProduct} from './shownProduct';

const MAX_BUTTON_COUNT = 2;

interface ProductActions {
  editAction: IconAction | undefined;
  buttons: ButtonProps[];
  menu: MenuItem[];
}

function useStorefrontItems({id, isPublished, isArchived}: ShownProduct): MenuItem[] {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const pageLink = useSiteLink(getProductPath(id));
  if (isArchived) {
    return [];
  }
  return compact<MenuItem | false | null>([
    isPublished &&
      pageLink && {
        icon: 'share-variant-outline',
        label: t('storefront.sharePage'),
        onPress: pageLink.shareLink,
      },
    canCall('storefront.saveListing') && {
      icon: 'storefront-outline',
      label: t('storefront.editListing'),
      onPress: () => navigation.push('StorefrontListing', {id}),
    },
  ]);
}

/** Puts the role's most likely actions on buttons, and the rest in the menu. */
export function useProductActions(product: ShownProduct, onRevalue: () => void): ProductActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, canSee, hasAction, hasModule} = useAccess();
  const setArchived = useCommand('products.setArchived');
  const {id, version, isArchived} = product;
  const storefrontItems = useStorefrontItems(product);
  const hasStock = product.onHand > 0;
  const canEdit = canCall('products.save');
  const {opening, count, transfer, adjustment} = useStockDocActions({
    productId: id,
    warehouseId: maxBy(product.levels, level => level.onHand)?.warehouseId,
  });

  const planItem: MenuItem | false = product.hasRoute &&
    hasModule('production') &&
    hasAction('planProduction') && {
      icon: 'factory',
      label: t('products.planProduction'),
      onPress: () => navigation.push('ProductionPlanForm', {productId: id}),
    };
  const revalueItem: MenuItem | false = hasStock &&
    canCall('stock.postRevaluation') &&
    canSee('unitCost') && {
      icon: 'cash-edit',
      label: t('stock.revaluation.title'),
      onPress: onRevalue,
    };
  const copyItem: MenuItem | false = canEdit && {
    icon: 'content-copy',
    label: t('products.duplicate'),
    onPress: () => navigation.push('ProductForm', {id, isCopy: true}),
  };
  const archiveItem: MenuItem | false = canEdit &&
    version !== undefined && {
      icon: isArchived ? 'archive-arrow-up-outline' : 'archive-outline',
      label: t(isArchived ? 'products.restore' : 'products.archive'),
      disabledReason: setArchived.buttonProps.disabledReason,
      onPress: () => setArchived.run({id, version, isArchived: !isArchived}),
    };

  const primaryItems = compact(
    hasStock ? [planItem, count, adjustment, revalueItem] : [planItem, opening],
  );
  const buttonItems = isArchived ? compact([archiveItem]) : primaryItems.slice(0, MAX_BUTTON_COUNT);
  const allItems = compact([
    count,
    adjustment,
    hasStock && transfer,
    opening,
    revalueItem,
    ...storefrontItems,
    copyItem,
    archiveItem,
  ]);
  return {
    editAction: canEdit
      ? {
          icon: 'pencil-outline',
          label: t('core.edit'),
          onPress: () => navigation.push('ProductForm', {id}),
        }
      : undefined,
    buttons: buttonItems
      .map(({label, onPress, disabledReason}, index): ButtonProps => ({
        label,
        onPress,
        disabledReason,
        variant: index === 0 ? 'commit' : 'secondary',
      }))
      .reverse(),
    menu: difference(allItems, buttonItems),
  };
}
