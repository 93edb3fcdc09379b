import {hasModule} from '../../../domain/access/permissions';
import type {ButtonProps} from '../../components/base/Button';
import {useTranslate} from '../../locales/i18n';
import {openTab} from '../../navigation/navigationRef';
import {useCaller} from '../../store/MemberContext';

/** The button of an empty list whose rows come from closing a deal. */
export function useOrdersLink(): ButtonProps | false {
  const t = useTranslate();
  const {role} = useCaller();
  return (
    hasModule(role, 'orders') && {
      label: t('collections.openOrders'),
      onPress: () => openTab(role, 'orders'),
    }
  );
}
