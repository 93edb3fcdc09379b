import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {VersionedInput} from '../../../domain/core/inputs';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import {showToast} from '../../components/overlays/dialogs';
import {MemberPicker} from '../../components/records/MemberPicker';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

/** Returns the button that assigns `leads`, and the picker that its screen must render. */
export function useLeadAssignment(
  leads: readonly VersionedInput[],
  onAssigned: (ownerId: string) => void,
): {button: ButtonProps; picker: ReactNode} {
  const t = useTranslate();
  const {company} = useCaller();
  const picker = useDisclosure();
  const assign = useCommand('leads.assign');

  async function assignTo(ownerId: string): Promise<void> {
    const outcome = await assign.run({
      ownerId,
      leads: leads.map(({id, version}) => ({id, version})),
    });
    if (outcome.status === 'done') {
      showToast(
        t('leads.assignedTo', {
          count: outcome.result.assignedCount,
          name: getEntryName(company.members, ownerId),
        }),
      );
      onAssigned(ownerId);
    }
  }

  return {
    button: {label: t('leads.assign'), onPress: picker.open, ...assign.buttonProps},
    picker: picker.isOpen && (
      <MemberPicker
        action="sell"
        title={t('leads.assignTo')}
        onChange={ownerId => void assignTo(ownerId)}
        onClose={picker.close}
      />
    ),
  };
}
