import type {ReactNode} from 'react';
import {INVITATION_VALIDITY_DAYS, type Role} from '../../../domain/company/records';
import {Paragraph} from '../../components/blocks/containers';
import {TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {RoleAndTeamFields} from './RoleAndTeamFields';

export function InviteSheet({
  roles,
  onClose,
}: {
  roles: readonly Role[];
  onClose: () => void;
}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'company.invite',
    {name: '', email: '', roleId: 'salesperson', teamId: null},
    {
      onSaved(_invitation, {email}) {
        onClose();
        showToast(t('company.invitationSent', {email}));
      },
    },
  );
  const {control} = commandForm;
  return (
    <FormSheet
      title={t('company.create.users')}
      submitLabel={t('company.sendInvitation')}
      commandForm={commandForm}
      onClose={onClose}>
      <Paragraph>{t('company.inviteHelp', {dayCount: INVITATION_VALIDITY_DAYS})}</Paragraph>
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label={t('company.fullName')}
          autoCapitalize="words"
          autoFocus
        />
        <TextField
          control={control}
          name="email"
          label={t('account.email')}
          {...EMAIL_INPUT_PROPS}
        />
        <RoleAndTeamFields control={control} roles={roles} />
      </FieldGroup>
    </FormSheet>
  );
}
