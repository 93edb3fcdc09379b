import type {ReactNode} from 'react';
import {useCommand} from '../../api/useCommand';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeRole} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {useLanguageOptions, useTimeZoneOptions} from '../account/useSettingOptions';
import {Avatar} from './Avatar';
import {ChangePasswordSheet} from './ChangePasswordSheet';
import {ExchangeRates} from './ExchangeRates';
import {SettingRow} from './SettingRow';

function CompanySettings(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const setLanguage = useCommand('company.setDefaultLanguage');
  const setTimeZone = useCommand('company.setTimeZone');
  return (
    <>
      <SectionHeading icon="domain" title={company.name} />
      <MenuRow
        icon="card-text-outline"
        label={t('company.profile')}
        detail={t('company.profileSummary')}
        isLink
        onPress={() => navigation.push('CompanyProfileForm')}
      />
      <SettingRow
        icon="web"
        title={t('account.language')}
        options={useLanguageOptions()}
        value={company.language}
        onChange={language => void setLanguage.run({language})}
      />
      <SettingRow
        icon="clock-outline"
        title={t('account.timeZone')}
        options={useTimeZoneOptions(company.timeZone)}
        value={company.timeZone}
        onChange={timeZone => void setTimeZone.run({timeZone})}
      />
      <MenuRow
        icon="database-check-outline"
        label={t('company.dataCheck')}
        detail={t('company.dataCheckSummary')}
        isLink
        onPress={() => navigation.push('DataCheck')}
      />
      <ExchangeRates />
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  const {user, role} = useCaller();
  const {hasAction} = useAccess();
  const passwordSheet = useDisclosure();
  const setLanguage = useCommand('company.setOwnLanguage');
  return (
    <Screen title={t('account.settings')}>
      <ScrollBody>
        <ListRow
          leading={<Avatar name={user.name} isMuted={false} />}
          title={user.name}
          facts={[describeRole(role), user.email]}
        />
        <SettingRow
          icon="translate"
          title={t('company.ownLanguage')}
          options={[{value: null, label: t('company.followCompany')}, ...useLanguageOptions()]}
          value={user.language}
          onChange={language => void setLanguage.run({language})}
        />
        <MenuRow
          icon="lock-outline"
          label={t('company.changePassword')}
          isLink
          onPress={passwordSheet.open}
        />
        {hasAction('administer') && <CompanySettings />}
      </ScrollBody>
      {passwordSheet.isOpen && <ChangePasswordSheet onClose={passwordSheet.close} />}
    </Screen>
  );
}
