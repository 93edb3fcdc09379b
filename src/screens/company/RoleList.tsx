import {partition} from 'es-toolkit';
import type {ReactNode} from 'react';
import {canSeeField} from '../../../domain/access/hiddenFields';
import type {Role} from '../../../domain/company/records';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {describeRole} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {listRoleChoices, type RoleChoice} from './roleChoices';

function RoleRow({role}: {role: RoleChoice}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const memberCount = company.members.filter(
    member => member.isActive && member.roleId === role.id,
  ).length;
  return (
    <ListRow
      title={describeRole(role)}
      facts={[
        t('company.moduleCount', {count: Object.keys(role.modules).length}),
        t(canSeeField(role, 'unitCost') ? 'company.costShown' : 'company.costHidden'),
      ]}
      pill={
        memberCount > 0 && {label: t('company.memberCount', {count: memberCount}), tone: 'info'}
      }
      onPress={() => navigation.push('RoleEditor', {id: role.id})}
    />
  );
}

export function RoleList({roles}: {roles: readonly Role[]}): ReactNode {
  const t = useTranslate();
  const [storedRoles, presets] = partition(listRoleChoices(roles), role => role.version > 0);
  return (
    <ScrollBody>
      <SectionHeading
        icon="shield-account-outline"
        title={t('company.companyRoles')}
        count={storedRoles.length}
      />
      {storedRoles.map(role => (
        <RoleRow key={role.id} role={role} />
      ))}
      {presets.length > 0 && (
        <SectionHeading icon="shape-outline" title={t('company.presets')} count={presets.length} />
      )}
      {presets.map(role => (
        <RoleRow key={role.id} role={role} />
      ))}
    </ScrollBody>
  );
}
