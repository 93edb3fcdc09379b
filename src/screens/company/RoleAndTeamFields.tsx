import type {ReactNode} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import type {MemberFields} from '../../../domain/company/peopleOperations';
import type {Role} from '../../../domain/company/records';
import {DropdownField, SelectField} from '../../components/forms/fields';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {describeRole} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {listRoleChoices} from './roleChoices';

export function RoleAndTeamFields<Values extends MemberFields>({
  control,
  roles,
}: {
  control: Control<Values>;
  roles: readonly Role[];
}): ReactNode {
  const t = useTranslate();
  const {teams} = useCaller().company;
  // FieldPath does not resolve for a type parameter, so the names are cast.
  return (
    <FieldRow>
      <DropdownField
        control={control}
        name={'roleId' as FieldPath<Values>}
        label={t('company.role')}
        options={listRoleChoices(roles).map(role => ({value: role.id, label: describeRole(role)}))}
      />
      <SelectField
        control={control}
        name={'teamId' as FieldPath<Values>}
        label={t('company.team')}
        options={[
          {value: null, label: t('company.noTeam')},
          ...teams.map(({id, name}) => ({value: id, label: name})),
        ]}
      />
    </FieldRow>
  );
}
