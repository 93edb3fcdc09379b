import {partition} from 'es-toolkit';
import type {ReactNode} from 'react';
import {canSeeField, HIDEABLE_FIELDS} from '../../../domain/access/hiddenFields';
import {hasModule, MODULES, SCOPES, type ModuleName} from '../../../domain/access/permissions';
import {isScopedModule} from '../../../domain/company/roleRules';
import {DetailList} from '../../components/blocks/DetailList';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatList} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {RoleChoice} from './roleChoices';

function describeModules(modules: readonly ModuleName[]): string {
  return formatList(modules.map(module => translate(`access.modules.${module}`)));
}

/** Shows what a role gives, while it is being chosen for a member. */
export function RoleSummary({role}: {role: RoleChoice}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [scopedModules, otherModules] = partition(
    MODULES.filter(module => hasModule(role, module)),
    isScopedModule,
  );
  const hiddenFields = HIDEABLE_FIELDS.filter(field => !canSeeField(role, field));
  return (
    <>
      <SectionHeading
        icon="shield-account-outline"
        title={t('company.access')}
        action={{
          label: t('company.editRole'),
          onPress: () => navigation.push('RoleEditor', {id: role.id}),
        }}
      />
      <DetailList
        details={[
          ...SCOPES.map(scope => ({
            label: t(`company.scopes.${scope}`),
            value: describeModules(scopedModules.filter(module => role.modules[module] === scope)),
          })),
          {label: t('company.alsoOpens'), value: describeModules(otherModules)},
          {
            label: t('company.hiddenFields'),
            value: formatList(hiddenFields.map(field => t(`company.fields.${field}`))),
          },
        ]}
      />
    </>
  );
}
