import type {ReactNode} from 'react';
import {Spinner} from '../../components/base/Spinner';
import {useTranslate} from '../../locales/i18n';
import {useIsOnline} from '../../store/connectivity';
import {AccountPage} from './AccountPage';

export function DeactivatedScreen(): ReactNode {
  const t = useTranslate();
  return (
    <AccountPage
      title={t('account.deactivatedTitle')}
      subtitle={t('account.deactivatedHelp')}
      canSignOut
    />
  );
}

/** Shown until the role has loaded, because nothing restricted may appear before that. */
export function LoadingMemberScreen(): ReactNode {
  const t = useTranslate();
  const isOnline = useIsOnline();
  return (
    <AccountPage
      title={t('core.appName')}
      subtitle={isOnline ? undefined : t('account.errors.noConnection')}
      canSignOut>
      <Spinner size="large" />
    </AccountPage>
  );
}
