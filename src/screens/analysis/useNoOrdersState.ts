import type {EmptyStateProps} from '../../components/states/EmptyState';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

export function useNoOrdersState(): EmptyStateProps {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {hasModule} = useAccess();
  return {
    icon: 'chart-bar',
    message: t('analysis.noOrders'),
    action: hasModule('orders') && {
      label: t('analysis.openOrders'),
      onPress: () => navigation.push('OrderList'),
    },
  };
}
