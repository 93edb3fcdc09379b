import type {ReactNode} from 'react';
import type {ReassignInput} from '../../../domain/activity/operations';
import {getEntryName} from '../../../domain/company/directory';
import type {OwnedRecord} from '../../../domain/core/records';
import {useCommand} from '../../api/useCommand';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {useOwnersInScope} from '../frame/OwnerFilter';
import {showToast} from '../overlays/dialogs';
import type {MenuItem} from '../overlays/MenuSheet';
import {MemberPicker} from './MemberPicker';

/** Returns a record's Reassign menu item, and the picker that its screen must render. The screen closes when the new owner is outside the caller's scope. */
export function useReassignment(
  collection: ReassignInput['collection'],
  {id, version, ownerId: currentOwnerId}: Pick<OwnedRecord, 'id' | 'version' | 'ownerId'>,
): {menuItem: MenuItem | false; picker: ReactNode} {
  const t = useTranslate();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const navigation = useAppNavigation();
  const ownersInScope = useOwnersInScope(collection);
  const picker = useDisclosure();
  const reassign = useCommand('activity.reassign');

  async function reassignTo(ownerId: string): Promise<void> {
    if ((await reassign.run({collection, id, version, ownerId})).status === 'done') {
      showToast(t('core.history.reassigned', {name: getEntryName(company.members, ownerId)}));
      if (!ownersInScope.some(owner => owner.id === ownerId)) {
        navigation.goBack();
      }
    }
  }

  return {
    menuItem: canCall('activity.reassign') && {
      icon: 'account-switch-outline',
      label: t('core.reassign'),
      disabledReason: reassign.buttonProps.disabledReason,
      onPress: picker.open,
    },
    picker: picker.isOpen && (
      <MemberPicker
        action="sell"
        title={t('core.reassign')}
        value={currentOwnerId ?? undefined}
        onChange={ownerId => void reassignTo(ownerId)}
        onClose={picker.close}
      />
    ),
  };
}
