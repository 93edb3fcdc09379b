import type {ReactNode} from 'react';
import {LANGUAGES} from '../../../domain/core/languages';
import type {VersionedSettings} from '../../../domain/storefront/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SwitchField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';

function SiteSettingsForm({settings}: {settings: VersionedSettings}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm('storefront.saveSettings', settings, {
    onSaved: useGoBackAfterSave(),
  });
  const {control} = commandForm;
  return (
    <FormScreen title={t('storefront.siteSettings')} commandForm={commandForm}>
      <FieldGroup>
        <SwitchField
          control={control}
          name="isEnabled"
          label={t('storefront.isEnabled')}
          hint={t('storefront.isEnabledHint')}
        />
        <TextField
          control={control}
          name="slug"
          label={t('storefront.slug')}
          hint={t('storefront.slugHint')}
          inputMode="url"
          normalizeText={text => text.toLowerCase().replace(/\s/g, '-')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FieldGroup>
      <SectionHeading icon="text-box-outline" title={t('storefront.aboutCompany')} />
      <FieldGroup>
        {LANGUAGES.map(language => (
          <TextField
            key={language}
            control={control}
            name={`introduction.${language}`}
            label={t(`storefront.introduction.${language}`)}
            hint={t(`storefront.introductionHint.${language}`)}
            multiline
          />
        ))}
      </FieldGroup>
      <SectionHeading icon="card-account-phone-outline" title={t('storefront.contactDetails')} />
      <FieldGroup>
        <TextField
          control={control}
          name="email"
          label={t('storefront.email')}
          {...EMAIL_INPUT_PROPS}
        />
        <TextField control={control} name="phone" label={t('storefront.phone')} inputMode="tel" />
        <TextField
          control={control}
          name="whatsApp"
          label={t('storefront.whatsApp')}
          inputMode="tel"
        />
        <TextField control={control} name="address" label={t('storefront.address')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function SiteSettingsScreen(): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('storefront.getSettings', {});
  return (
    <QueryScreen title={t('storefront.siteSettings')} query={query}>
      {settings => <SiteSettingsForm settings={settings} />}
    </QueryScreen>
  );
}
