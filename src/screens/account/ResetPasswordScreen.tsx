import {sendPasswordResetEmail, type Auth, type AuthError} from 'firebase/auth';
import type {ReactNode} from 'react';
import {resetPasswordSchema} from '../../../domain/account/credentials';
import {LOCALE_TAGS} from '../../../domain/core/languages';
import {Button} from '../../components/base/Button';
import {Notice} from '../../components/blocks/Notice';
import {TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {getLanguage, useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {AccountPage} from './AccountPage';
import type {AccountScreenProps} from './params';
import {useAuthForm} from './useAuthForm';

async function sendResetLink(auth: Auth, email: string): Promise<void> {
  auth.languageCode = LOCALE_TAGS[getLanguage()];
  await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
    // The reply must not reveal whether an address has an account.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
}

export function ResetPasswordScreen({
  navigation,
  route,
}: AccountScreenProps<'ResetPassword'>): ReactNode {
  const t = useTranslate();
  const {auth} = useServices().firebase;
  const {form, submit, isLoading, errorMessage, acceptedValues} = useAuthForm(
    resetPasswordSchema,
    route.params,
    ({email}) => sendResetLink(auth, email),
  );
  return (
    <AccountPage title={t('account.forgotPassword')} subtitle={t('account.resetHelp')}>
      <FieldGroup>
        <TextField
          control={form.control}
          name="email"
          label={t('account.email')}
          {...EMAIL_INPUT_PROPS}
          autoComplete="email"
          onSubmitEditing={submit}
        />
      </FieldGroup>
      {acceptedValues && <Notice tone="success" title={t('account.resetSent', acceptedValues)} />}
      <FieldGroup>
        <ButtonRow
          errorMessage={errorMessage}
          actions={[
            {label: t('account.sendResetLink'), variant: 'primary', isLoading, onPress: submit},
          ]}
        />
      </FieldGroup>
      <Button
        variant="link"
        label={t('account.signInPrompt')}
        onPress={() => navigation.goBack()}
      />
    </AccountPage>
  );
}
