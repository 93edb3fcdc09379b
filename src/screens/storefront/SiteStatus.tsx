import type {ReactNode} from 'react';
import {Notice} from '../../components/blocks/Notice';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

export function SiteStatus({onPress}: {onPress?: () => void}): ReactNode {
  const t = useTranslate();
  const {storefrontSlug} = useCaller().company;
  return storefrontSlug ? (
    <Notice
      tone="success"
      icon="web"
      title={t('storefront.onTitle')}
      detail={t('storefront.onHelp', {slug: storefrontSlug})}
      onPress={onPress}
    />
  ) : (
    <Notice
      icon="web-off"
      title={t('storefront.offTitle')}
      detail={t('storefront.offHelp')}
      onPress={onPress}
    />
  );
}
