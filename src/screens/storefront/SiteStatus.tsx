import type {ReactNode} from 'react';
import {useApiQuery} from '../../api/useApiQuery';
import {Notice} from '../../components/blocks/Notice';
import {useTranslate} from '../../locales/i18n';

export function SiteStatus({onPress}: {onPress?: () => void}): ReactNode {
  const t = useTranslate();
  const {data: settings} = useApiQuery('storefront.getSettings', {});
  if (!settings) {
    return null;
  }
  return settings.isEnabled ? (
    <Notice
      tone="success"
      icon="web"
      title={t('storefront.onTitle')}
      detail={t('storefront.onHelp', {slug: settings.slug})}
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
