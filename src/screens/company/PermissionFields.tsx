import {union, without} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  canSeeField,
  HIDEABLE_FIELDS,
  type HideableField,
} from '../../../domain/access/hiddenFields';
import {
  ACTIONS,
  hasAction,
  MODULES,
  SCOPES,
  type Action,
  type Permissions,
} from '../../../domain/access/permissions';
import {
  disableModule,
  enableModule,
  grantAction,
  isScopedModule,
  revokeAction,
} from '../../../domain/company/roleRules';
import {Icon, type IconName} from '../../components/base/Icon';
import {layout} from '../../components/base/layout';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {SwitchInput} from '../../components/inputs/toggles';
import {colors, radius, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {MODULE_DESTINATIONS} from '../../navigation/destinations';

interface PermissionFieldsProps {
  permissions: Permissions;
  onChange: (permissions: Permissions) => void;
}

const ACTION_GROUPS = [
  {name: 'sales', icon: 'cart-outline'},
  {name: 'finance', icon: 'cash-check'},
  {name: 'supply', icon: 'package-variant-closed'},
  {name: 'production', icon: 'factory'},
  {name: 'company', icon: 'domain'},
] as const satisfies {name: string; icon: IconName}[];

const GROUP_OF_ACTION: Record<Action, (typeof ACTION_GROUPS)[number]['name']> = {
  administer: 'company',
  editProducts: 'company',
  createTasks: 'company',
  sell: 'sales',
  submitPayments: 'sales',
  assignLeads: 'sales',
  reassignRecords: 'sales',
  setOrderTeams: 'sales',
  manageStorefront: 'sales',
  confirmPayments: 'finance',
  makePayments: 'finance',
  writeOffBalances: 'finance',
  revalueStock: 'finance',
  stockOrders: 'supply',
  receiveGoods: 'supply',
  countStock: 'supply',
  approveStock: 'supply',
  purchase: 'supply',
  editRoutes: 'production',
  planProduction: 'production',
  produce: 'production',
  inspect: 'production',
};

export function ModuleFields({permissions, onChange}: PermissionFieldsProps): ReactNode {
  const t = useTranslate();
  const scopeOptions = SCOPES.map(scope => ({
    value: scope,
    label: t(`company.scopes.${scope}`),
    detail: t(`company.scopeHints.${scope}`),
  }));
  return MODULES.map(module => {
    const scope = permissions.modules[module];
    const label = t(`access.modules.${module}`);
    return (
      <View key={module} role="group" aria-label={label} style={styles.row}>
        <View style={layout.row}>
          <Icon
            name={MODULE_DESTINATIONS[module].icon}
            size={20}
            color={scope ? 'navy' : 'muted'}
          />
          <View style={layout.fill}>
            <SwitchInput
              label={label}
              value={scope !== undefined}
              onChange={isOn =>
                onChange((isOn ? enableModule : disableModule)(permissions, module))
              }
            />
          </View>
        </View>
        {scope && isScopedModule(module) && (
          <View style={styles.scope}>
            <SelectFilter
              icon="eye-outline"
              title={t('company.scopeOf', {module: label})}
              options={scopeOptions}
              value={scope}
              onChange={newScope => onChange(enableModule(permissions, module, newScope))}
            />
          </View>
        )}
      </View>
    );
  });
}

export function ActionFields({permissions, onChange}: PermissionFieldsProps): ReactNode {
  const t = useTranslate();
  return ACTION_GROUPS.map(({name, icon}) => (
    <Fragment key={name}>
      <SectionHeading icon={icon} title={t(`company.actionGroups.${name}`)} />
      {ACTIONS.filter(action => GROUP_OF_ACTION[action] === name).map(action => (
        <View key={action} style={styles.row}>
          <SwitchInput
            label={t(`company.actions.${action}`)}
            value={hasAction(permissions, action)}
            onChange={isOn => onChange((isOn ? grantAction : revokeAction)(permissions, action))}
          />
        </View>
      ))}
    </Fragment>
  ));
}

export function VisibilityFields({permissions, onChange}: PermissionFieldsProps): ReactNode {
  const t = useTranslate();

  function setVisibility(field: HideableField, isVisible: boolean): void {
    // Costs reveal purchase prices and labor rates, so the three are shown together.
    const shownFields: HideableField[] =
      field === 'unitCost' ? [field, 'purchasePrice', 'laborRate'] : [field];
    const hiddenFields = HIDEABLE_FIELDS.filter(other => !canSeeField(permissions, other));
    onChange({
      ...permissions,
      hiddenFields: isVisible
        ? without(hiddenFields, ...shownFields)
        : union(hiddenFields, [field]),
    });
  }

  return HIDEABLE_FIELDS.map(field => (
    <View key={field} style={[styles.row, styles.tallRow]}>
      <SwitchInput
        label={t(`company.fields.${field}`)}
        hint={t(`company.fieldHints.${field}`)}
        value={canSeeField(permissions, field)}
        onChange={isVisible => setVisibility(field, isVisible)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: {marginHorizontal: spacing.gutter, borderBottomWidth: 1, borderBottomColor: colors.strip},
  tallRow: {paddingVertical: spacing.sm},
  scope: {
    flexDirection: 'row',
    marginLeft: 28,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.strip,
  },
});
