import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {Permissions} from '../../../domain/access/permissions';
import {ROLE_PRESETS} from '../../../domain/access/presets';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {Segments} from '../../components/blocks/Segments';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDeleteMenuItem} from '../../hooks/useDeleteMenuItem';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {describeRole} from '../../locales/describe';
import {formatList} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {ActionFields, ModuleFields, VisibilityFields} from './PermissionFields';
import {listRoleChoices, type RoleChoice} from './roleChoices';

const PERMISSION_KEYS = ['modules', 'actions', 'hiddenFields'] as const;
const SEGMENT_FIELDS = {
  modules: ModuleFields,
  actions: ActionFields,
  hiddenFields: VisibilityFields,
};

function RoleEditor({role}: {role: RoleChoice}): ReactNode {
  const t = useTranslate();
  const {members} = useCaller().company;
  const [segment, setSegment] = useState<keyof Permissions>('modules');
  const commandForm = useCommandForm(
    'company.saveRole',
    pick(role, ['id', 'version', 'name', ...PERMISSION_KEYS]),
    {onSaved: useGoBackAfterSave('company.roleSaved')},
  );
  const holders = members.filter(member => member.roleId === role.id);
  const activeNames = holders.filter(holder => holder.isActive).map(holder => holder.name);
  const deleteItem = useDeleteMenuItem('company.deleteRole', {
    record: {...role, name: describeRole(role)},
    label: t('company.deleteRole'),
    message: t('company.deleteRoleMessage'),
    disabledReason: holders[0] && t('company.errors.roleInUse', {name: holders[0].name}),
    commandForm,
  });
  const {control, form} = commandForm;
  const [modules, actions, hiddenFields] = useWatch({control, name: PERMISSION_KEYS});
  const {preset} = role;
  const SegmentFields = SEGMENT_FIELDS[segment];

  function setPermissions(permissions: Permissions): void {
    PERMISSION_KEYS.forEach(key => form.setValue(key, permissions[key], {shouldDirty: true}));
  }

  return (
    <FormScreen
      title={describeRole(role) || t('company.create.roles')}
      commandForm={commandForm}
      menu={[
        preset && {
          icon: 'restore',
          label: t('company.resetToPreset'),
          onPress: () => setPermissions(ROLE_PRESETS[preset]),
        },
        deleteItem,
      ]}>
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label={t('company.roleName')}
          hint={
            activeNames.length > 0
              ? t('company.roleHolders', {names: formatList(activeNames)})
              : undefined
          }
          placeholder={describeRole({name: '', preset})}
        />
      </FieldGroup>
      <Segments
        options={PERMISSION_KEYS.map(value => ({value, label: t(`company.roleSegments.${value}`)}))}
        value={segment}
        onChange={setSegment}
      />
      <Paragraph>{t(`company.roleSegmentHelp.${segment}`)}</Paragraph>
      <SegmentFields permissions={{modules, actions, hiddenFields}} onChange={setPermissions} />
    </FormScreen>
  );
}

export function RoleEditorScreen({route}: ScreenProps<'RoleEditor'>): ReactNode {
  const t = useTranslate();
  const {id, preset = 'salesperson'} = route.params;
  const newRole: RoleChoice = {id, version: 0, name: '', preset: null, ...ROLE_PRESETS[preset]};
  const query = useApiQuery('company.getPeople', {});
  return (
    <QueryScreen title={t('company.role')} query={query}>
      {({roles}) => (
        <RoleEditor role={listRoleChoices(roles).find(role => role.id === id) ?? newRole} />
      )}
    </QueryScreen>
  );
}
