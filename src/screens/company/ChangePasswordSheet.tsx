import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
  type Auth,
  type AuthError,
} from 'firebase/auth';
import type {ReactNode} from 'react';
import {currentPasswordSchema, newPasswordSchema} from '../../../domain/account/credentials';
import {AppError} from '../../../domain/core/errors';
import {createObjectSchema} from '../../../domain/core/schemas';
import {ActionBar} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {Sheet} from '../../components/overlays/Sheet';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {PasswordField} from '../account/PasswordField';
import {useAuthForm} from '../account/useAuthForm';

interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

const passwordChangeSchema = createObjectSchema<PasswordChange>({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

const WRONG_PASSWORD_CODES = ['auth/invalid-credential', 'auth/wrong-password'];

async function changePassword(
  {currentUser}: Auth,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  if (!currentUser?.email) {
    throw new AppError('core.signedOut');
  }
  const credential = EmailAuthProvider.credential(currentUser.email, currentPassword);
  await reauthenticateWithCredential(currentUser, credential).catch((error: AuthError) => {
    throw WRONG_PASSWORD_CODES.includes(error.code) ? new AppError('company.wrongPassword') : error;
  });
  await updatePassword(currentUser, newPassword);
}

export function ChangePasswordSheet({onClose}: {onClose: () => void}): ReactNode {
  const t = useTranslate();
  const {auth} = useServices().firebase;
  const {form, submit, isLoading, errorMessage} = useAuthForm(
    passwordChangeSchema,
    {currentPassword: '', newPassword: ''},
    async change => {
      await changePassword(auth, change);
      onClose();
      showToast(t('company.passwordChanged'));
    },
  );
  return (
    <Sheet
      title={t('company.changePassword')}
      onClose={onClose}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          actions={[{label: t('core.save'), isLoading, onPress: submit}]}
        />
      }>
      <FieldGroup>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('company.currentPassword')}
          autoFocus
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('company.newPassword')}
          isNew
          onSubmitEditing={submit}
        />
      </FieldGroup>
    </Sheet>
  );
}
