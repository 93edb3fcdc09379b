import type {OptionalItems} from '../../components/base/optionalItems';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

export function useBoardMenu(exportItem: MenuItem | false): OptionalItems<MenuItem> {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  return [
    canCall('planning.listDemand') && {
      icon: 'cart-outline',
      label: t('planning.demand.title'),
      onPress: () => navigation.push('OrderDemand'),
    },
    {
      icon: 'source-commit',
      label: t('routes.listTitle'),
      onPress: () => navigation.push('RouteList'),
    },
    {
      icon: 'account-hard-hat-outline',
      label: t('quality.shopFloor.title'),
      onPress: () => navigation.push('ShopFloorReport'),
    },
    canCall('routes.saveWorkshop') && {
      icon: 'cog-outline',
      label: t('routes.workshop.title'),
      onPress: () => navigation.push('WorkshopSettings'),
    },
    exportItem,
  ];
}
