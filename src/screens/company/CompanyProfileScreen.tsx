import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {EMAIL_INPUT_PROPS} from '../../components/inputs/TextInput';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

const CODE_INPUT_PROPS = {autoCapitalize: 'characters', autoCorrect: false} as const;

function CompanyProfileForm({profile}: {profile: Reply<'company.getProfile'>}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const commandForm = useCommandForm(
    'company.saveProfile',
    {
      ...pick(profile, ['id', 'version', 'address', 'phone', 'email', 'taxNumber', 'bank']),
      name: company.name,
    },
    {
      onSaved: useGoBackAfterSave(),
    },
  );
  const {control} = commandForm;
  return (
    <FormScreen title={t('company.profile')} commandForm={commandForm}>
      <Paragraph>{t('company.profileHelp')}</Paragraph>
      <FieldGroup>
        <TextField control={control} name="name" label={t('account.companyName')} />
        <TextField control={control} name="address" label={t('company.address')} multiline />
        <TextField
          control={control}
          name="email"
          label={t('account.email')}
          {...EMAIL_INPUT_PROPS}
        />
        <TextField control={control} name="phone" label={t('company.phone')} inputMode="tel" />
        <TextField
          control={control}
          name="taxNumber"
          label={t('company.taxNumber')}
          {...CODE_INPUT_PROPS}
        />
      </FieldGroup>
      <SectionHeading icon="image-outline" title={t('company.logo')} />
      <RecordPhotos collection="companyProfiles" id={profile.id} photos={profile.photos} />
      <SectionHeading icon="bank-outline" title={t('company.bankDetails')} />
      <FieldGroup>
        <TextField control={control} name="bank.accountName" label={t('company.accountName')} />
        <TextField
          control={control}
          name="bank.accountNumber"
          label={t('company.accountNumber')}
          {...CODE_INPUT_PROPS}
        />
        <TextField control={control} name="bank.bankName" label={t('company.bankName')} />
        <TextField
          control={control}
          name="bank.swiftCode"
          label={t('company.swiftCode')}
          {...CODE_INPUT_PROPS}
        />
        <TextField
          control={control}
          name="bank.bankAddress"
          label={t('company.bankAddress')}
          multiline
        />
      </FieldGroup>
    </FormScreen>
  );
}

export function CompanyProfileScreen(): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('company.getProfile', {});
  return (
    <QueryScreen title={t('company.profile')} query={query}>
      {profile => <CompanyProfileForm profile={profile} />}
    </QueryScreen>
  );
}
