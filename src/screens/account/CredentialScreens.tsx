import {createUserWithEmailAndPassword, signInWithEmailAndPassword} from 'firebase/auth';
import type {ReactNode} from 'react';
import {signInSchema, signUpSchema, type Credentials} from '../../../domain/account/credentials';
import {Button} from '../../components/base/Button';
import {TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {AccountPage} from './AccountPage';
import type {AccountScreenProps} from './params';
import {PasswordField} from './PasswordField';
import {useAuthForm, type AuthForm} from './useAuthForm';

const EMPTY_CREDENTIALS: Credentials = {email: '', password: ''};

function CredentialsForm({
  authForm,
  isNewAccount,
}: {
  authForm: AuthForm<Credentials>;
  isNewAccount?: boolean;
}): ReactNode {
  const t = useTranslate();
  const {form, submit, isLoading, errorMessage} = authForm;
  return (
    <FieldGroup>
      <TextField
        control={form.control}
        name="email"
        label={t('account.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.password')}
        isNew={isNewAccount}
        onSubmitEditing={submit}
      />
      <ButtonRow
        errorMessage={errorMessage}
        actions={[
          {
            label: t(isNewAccount ? 'account.signUp' : 'account.signIn'),
            variant: 'primary',
            isLoading,
            onPress: submit,
          },
        ]}
      />
    </FieldGroup>
  );
}

export function SignInScreen({navigation}: AccountScreenProps<'SignIn'>): ReactNode {
  const t = useTranslate();
  const {auth} = useServices().firebase;
  const authForm = useAuthForm(signInSchema, EMPTY_CREDENTIALS, ({email, password}) =>
    signInWithEmailAndPassword(auth, email, password),
  );
  return (
    <AccountPage title={t('core.appName')} subtitle={t('account.tagline')}>
      <CredentialsForm authForm={authForm} />
      <Button
        variant="link"
        label={t('account.forgotPassword')}
        onPress={() =>
          navigation.navigate('ResetPassword', {email: authForm.form.getValues('email')})
        }
      />
      <Button
        variant="link"
        label={t('account.signUpPrompt')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AccountPage>
  );
}

export function SignUpScreen({navigation}: AccountScreenProps<'SignUp'>): ReactNode {
  const t = useTranslate();
  const {auth} = useServices().firebase;
  const authForm = useAuthForm(signUpSchema, EMPTY_CREDENTIALS, ({email, password}) =>
    createUserWithEmailAndPassword(auth, email, password),
  );
  return (
    <AccountPage title={t('account.signUp')} subtitle={t('account.tagline')}>
      <CredentialsForm authForm={authForm} isNewAccount />
      <Button
        variant="link"
        label={t('account.signInPrompt')}
        onPress={() => navigation.goBack()}
      />
    </AccountPage>
  );
}
