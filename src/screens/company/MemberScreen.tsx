import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {MemberDetail} from '../../../domain/company/peopleOperations';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {HandOverSheet, type HandOverPurpose} from './HandOverSheet';
import {listRoleChoices} from './roleChoices';
import {RoleSummary} from './RoleSummary';
import {RoleAndTeamFields} from './RoleAndTeamFields';

function MemberForm({member}: {member: MemberDetail}): ReactNode {
  const t = useTranslate();
  const caller = useCaller();
  const {user, roles, recordCount, taskCount} = member;
  const [sheetPurpose, setSheetPurpose] = useState<HandOverPurpose>();
  const reactivate = useCommand('company.reactivateMember');
  const commandForm = useCommandForm(
    'company.saveMember',
    pick(user, ['id', 'version', 'name', 'roleId', 'teamId']),
    {
      onSaved: useGoBackAfterSave(),
    },
  );
  const {control} = commandForm;
  const roleId = useWatch({control, name: 'roleId'});
  const selectedRole = listRoleChoices(roles).find(role => role.id === roleId);
  const statusAction: ButtonProps = user.isActive
    ? {
        label: t('company.deactivate'),
        variant: 'danger',
        onPress: () => setSheetPurpose('deactivate'),
      }
    : {
        label: t('company.reactivate'),
        onPress: () => reactivate.run(pick(user, ['id', 'version'])),
        ...reactivate.buttonProps,
      };

  return (
    <FormScreen
      title={user.name}
      commandForm={commandForm}
      secondaryAction={user.id !== caller.user.id && statusAction}
      header={
        <Strip>
          <StripItem icon="email-outline" label={user.email} />
        </Strip>
      }>
      {!user.isActive && (
        <Notice
          icon="account-off-outline"
          title={t('company.deactivated')}
          detail={t('company.deactivatedHelp')}
        />
      )}
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label={t('company.fullName')}
          autoCapitalize="words"
        />
        <RoleAndTeamFields control={control} roles={roles} />
      </FieldGroup>
      <SectionHeading
        icon="briefcase-outline"
        title={t('company.workHeld')}
        action={
          recordCount + taskCount > 0 && {
            label: t('company.handOver'),
            onPress: () => setSheetPurpose('handOver'),
          }
        }
      />
      <Figures
        figures={[
          {label: t('company.records'), value: formatNumber(recordCount)},
          {label: t('company.openTasks'), value: formatNumber(taskCount)},
        ]}
      />
      {selectedRole && <RoleSummary role={selectedRole} />}
      {sheetPurpose && (
        <HandOverSheet
          member={member}
          purpose={sheetPurpose}
          onClose={() => setSheetPurpose(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function MemberScreen({route}: ScreenProps<'MemberForm'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('company.getMember', route.params);
  return (
    <QueryScreen title={t('company.member')} query={query}>
      {member => <MemberForm member={member} />}
    </QueryScreen>
  );
}
