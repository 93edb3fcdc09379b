import type {ReactNode} from 'react';
import type {ModuleName} from '../../../domain/access/permissions';
import {getOwnerIdsInScope} from '../../../domain/access/scope';
import type {Member} from '../../../domain/company/records';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {SelectFilter} from './SelectFilter';

interface OwnerFilterProps {
  module: ModuleName;
  /** Undefined selects every owner in scope. */
  value: string | undefined;
  onChange: (ownerId: string | undefined) => void;
}

export function useOwnersInScope(module: ModuleName): Member[] {
  const caller = useCaller();
  const ownerIds = getOwnerIdsInScope(caller, caller.role.modules[module] ?? 'own');
  return caller.company.members.filter(member => ownerIds?.includes(member.id) ?? true);
}

/** Renders nothing when the scope of `module` covers only the caller. */
export function OwnerFilter({module, value, onChange}: OwnerFilterProps): ReactNode {
  const t = useTranslate();
  const members = useOwnersInScope(module);
  if (members.length < 2) {
    return null;
  }
  return (
    <SelectFilter<string | undefined>
      icon="account-outline"
      title={t('core.owner')}
      options={[
        {value: undefined, label: t('core.allOwners')},
        ...members.map(({id, name}) => ({value: id, label: name})),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
