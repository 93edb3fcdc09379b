import type {Role} from '../../../domain/company/records';
import type {Option} from '../../components/overlays/OptionPicker';
import {describeRole} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {listRoleChoices} from './roleChoices';

interface MemberOptions {
  roleOptions: Option<string>[];
  teamOptions: Option<string | null>[];
}

export function useMemberOptions(roles: readonly Role[]): MemberOptions {
  const t = useTranslate();
  const {company} = useCaller();
  return {
    roleOptions: listRoleChoices(roles).map(role => ({value: role.id, label: describeRole(role)})),
    teamOptions: [
      {value: null, label: t('company.noTeam')},
      ...company.teams.map(({id, name}) => ({value: id, label: name})),
    ],
  };
}
