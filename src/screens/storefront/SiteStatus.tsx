import type {ReactNode} from 'react';
import {getSiteUrl} from '../../../domain/storefront/urls';
import {useApiQuery} from '../../api/useApiQuery';
import {Notice} from '../../components/blocks/Notice';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';

export function SiteStatus({onPress}: {onPress?: () => void}): ReactNode {
  const t = useTranslate();
  const {storefrontUrl} = useServices();
  const {data: settings} = useApiQuery('storefront.getSettings', {});
  if (!settings) {
    return null;
  }
  return settings.isEnabled ? (
    <Notice
      tone="success"
      icon="web"
      title={t('storefront.onTitle')}
      detail={getSiteUrl(storefrontUrl, settings.slug)}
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
