import {useState, type ReactNode} from 'react';
import {accountOperations} from '../../../domain/account/operations';
import {useApi} from '../../api/ApiClient';
import {SelectField, TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCurrencyOptions} from '../../components/inputs/SelectInput';
import {getLanguage, useTranslate} from '../../locales/i18n';
import {AccountPage} from './AccountPage';
import {useAuthForm} from './useAuthForm';
import {useLanguageOptions, useTimeZoneOptions} from './useSettingOptions';

export function CompanySetupPage({onCreated}: {onCreated: () => Promise<void>}): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const [timeZone] = useState(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  const {form, submit, isLoading, errorMessage} = useAuthForm(
    accountOperations['account.createCompany'].input,
    {founderName: '', name: '', baseCurrency: 'CNY', language: getLanguage(), timeZone},
    input => api.call('account.createCompany', input).then(onCreated),
  );
  const {control} = form;
  return (
    <AccountPage title={t('account.setupTitle')} canSignOut>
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
      </FieldGroup>
    </AccountPage>
  );
}
