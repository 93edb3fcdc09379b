import {useMutation, useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {InvitationOffer} from '../../../domain/account/operations';
import {useApi} from '../../api/ApiClient';
import {Button} from '../../components/base/Button';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showError} from '../../components/overlays/dialogs';
import {QueryFallback} from '../../components/states/QueryView';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../store/connectivity';
import {AccountPage} from './AccountPage';
import {LoadingMemberScreen} from './BlockedScreens';
import {CompanySetupPage} from './CompanySetupPage';

/** Offers a signed-in user without a company their invitations first, and otherwise Company setup. */
export function OnboardingScreen(): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const {auth} = useServices().firebase;
  const companySetup = useDisclosure();
  const isOnline = useIsOnline();

  /** A token with the company claim moves the session on to Home. */
  async function refreshClaims(): Promise<void> {
    await auth.currentUser?.getIdToken(true);
  }

  const {
    data: status,
    error,
    refetch,
  } = useQuery({
    queryKey: ['account.getStatus'],
    enabled: isOnline,
    async queryFn() {
      const reply = await api.call('account.getStatus', {});
      if (reply.companyId) {
        await refreshClaims();
      }
      return reply;
    },
  });
  const acceptance = useMutation({
    mutationFn: ({companyId, invitationId}: InvitationOffer) =>
      api.call('account.acceptInvitation', {companyId, invitationId}).then(refreshClaims),
    onError: showError,
  });

  if (!status && error && isOnline) {
    return (
      <AccountPage title={t('core.appName')} canSignOut>
        <QueryFallback error={error} refetch={refetch} />
      </AccountPage>
    );
  }
  if (!status || status.companyId) {
    return <LoadingMemberScreen />;
  }
  if (companySetup.isOpen) {
    return <CompanySetupPage onCreated={refreshClaims} onBack={companySetup.close} />;
  }
  if (status.invitations.length === 0 && !status.needsVerification) {
    return <CompanySetupPage onCreated={refreshClaims} />;
  }
  return (
    <AccountPage
      title={t(status.needsVerification ? 'account.verifyTitle' : 'account.invitedTitle')}
      subtitle={status.needsVerification ? t('account.verifyHelp') : undefined}
      canSignOut>
      <FieldGroup>
        {status.invitations.map(offer => (
          <Button
            key={offer.invitationId}
            label={t('account.join', offer)}
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate(offer)}
          />
        ))}
        <Button variant="link" label={t('account.setUpInstead')} onPress={companySetup.open} />
      </FieldGroup>
    </AccountPage>
  );
}
