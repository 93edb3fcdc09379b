import type {ReactNode} from 'react';
import type {People} from '../../../domain/company/peopleOperations';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {showToast} from '../../components/overlays/dialogs';
import {MenuSheet} from '../../components/overlays/MenuSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDateTime} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {Avatar} from './Avatar';

interface InvitationRowProps {
  invitation: People['invitations'][number];
  roleName: string;
}

export function InvitationRow({invitation, roleName}: InvitationRowProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const menu = useDisclosure();
  const invite = useCommand('company.invite');
  const withdraw = useCommand('company.withdrawInvitation');
  const {id, version, email, name, roleId, isExpired} = invitation;

  async function resendInvitation(): Promise<void> {
    // The team may have been deleted since.
    const teamId = company.teams.find(team => team.id === invitation.teamId)?.id ?? null;
    if ((await invite.run({email, name, roleId, teamId})).status === 'done') {
      showToast(t('company.invitationSent', {email}));
    }
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={name} isMuted />}
        title={name}
        facts={[roleName, email]}
        pill={
          isExpired
            ? {label: t('company.expired'), tone: 'danger'}
            : {label: t('company.invited'), tone: 'warning'}
        }
        onPress={menu.open}
      />
      {menu.isOpen && (
        <MenuSheet
          title={name}
          onClose={menu.close}
          items={[
            {
              icon: 'email-sync-outline',
              label: t('company.resend'),
              disabledReason: invite.buttonProps.disabledReason,
              onPress: resendInvitation,
            },
            {
              icon: 'email-remove-outline',
              label: t('company.withdraw'),
              isDestructive: true,
              disabledReason: withdraw.buttonProps.disabledReason,
              onPress: () => withdraw.run({id, version}),
            },
          ]}>
          <Paragraph>
            {t(isExpired ? 'company.expiredAt' : 'company.validUntil', {
              email,
              time: formatDateTime(invitation.expiresAt),
            })}
          </Paragraph>
        </MenuSheet>
      )}
    </>
  );
}
