import {useState, type ReactNode} from 'react';
import {accountOperations} from '../../../domain/account/operations';
import {useApi} from '../../api/ApiClient';
import {Button} from '../../components/base/Button';
import {SelectField, TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import {getLanguage, useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {AccountPage} from './AccountPage';
import {useAuthForm} from './useAuthForm';
import {useLanguageOptions, useTimeZoneOptions} from './useSettingOptions';

interface CompanySetupPageProps {
  onCreated: () => Promise<void>;
  /** Returns to the invitations, when there are any. */
  onBack?: () => void;
}

export function CompanySetupPage({onCreated, onBack}: CompanySetupPageProps): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const email = useServices().firebase.auth.currentUser?.email;
  const [timeZone] = useState(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  const {form, submit, isLoading, errorMessage} = useAuthForm(
    accountOperations['account.createCompany'].input,
    {founderName: '', name: '', baseCurrency: 'CNY', language: getLanguage(), timeZone},
    input => api.call('account.createCompany', input).then(onCreated),
  );
  const {control} = form;
  return (
    <AccountPage
      title={t('account.setupTitle')}
      subtitle={onBack ? t('account.oneCompanyHelp') : t('account.setupHelp', {email})}
      canSignOut>
      <FieldGroup>
        <TextField
          control={control}
          name="founderName"
          label={t('account.founderName')}
          autoComplete="name"
        />
        <TextField control={control} name="name" label={t('account.companyName')} />
        <SelectField
          control={control}
          name="baseCurrency"
          label={t('account.baseCurrency')}
          hint={t('account.baseCurrencyHint')}
          options={useCurrencyOptions()}
        />
        <SelectField
          control={control}
          name="language"
          label={t('account.language')}
          options={useLanguageOptions()}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t('account.timeZone')}
          options={useTimeZoneOptions(timeZone)}
        />
        <ButtonRow
          errorMessage={errorMessage}
          actions={[{label: t('account.createCompany'), isLoading, onPress: submit}]}
        />
        {onBack && <Button variant="link" label={t('account.backToInvitation')} onPress={onBack} />}
      </FieldGroup>
    </AccountPage>
  );
}
