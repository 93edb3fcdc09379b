import {useState, type ReactNode} from 'react';
import type {MemberDetail} from '../../../domain/company/peopleOperations';
import {canTakeOver} from '../../../domain/company/roleRules';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {ActionBar} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {SelectInput} from '../../components/inputs/SelectInput';
import {showToast} from '../../components/overlays/dialogs';
import type {Option} from '../../components/overlays/OptionPicker';
import {Sheet} from '../../components/overlays/Sheet';
import {describeRole} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

export type HandOverPurpose = 'deactivate' | 'handOver';

interface HandOverSheetProps {
  member: MemberDetail;
  purpose: HandOverPurpose;
  onClose: () => void;
}

/** Lists the colleagues who can take over, starting with those who have the same role. */
function useSuccessorOptions({user, roles}: MemberDetail): Option<string>[] {
  const {company} = useCaller();
  const userRole = roles.find(role => role.id === user.roleId);
  return roles
    .filter(role => userRole && canTakeOver(role, userRole))
    .sort((a, b) => Number(b === userRole) - Number(a === userRole))
    .flatMap(role =>
      company.members
        .filter(({id, roleId, isActive}) => isActive && roleId === role.id && id !== user.id)
        .map(({id, name}) => ({value: id, label: name, detail: describeRole(role)})),
    );
}

export function HandOverSheet({member, purpose, onClose}: HandOverSheetProps): ReactNode {
  const t = useTranslate();
  const {user, recordCount, taskCount} = member;
  const options = useSuccessorOptions(member);
  const [successorId, setSuccessorId] = useState(options[0]?.value ?? null);
  const deactivate = useCommand('company.deactivateMember');
  const handOver = useCommand('company.handOver');
  const isDeactivating = purpose === 'deactivate';
  const hasWork = recordCount + taskCount > 0;

  /** Resolves to false when a batch fails. */
  async function moveAllBatches(toUserId: string): Promise<boolean> {
    const outcome = await handOver.run({id: user.id, successorId: toUserId});
    return outcome.status === 'done' && (outcome.result.isComplete || moveAllBatches(toUserId));
  }

  async function submit(): Promise<void> {
    if (isDeactivating && user.isActive) {
      const outcome = await deactivate.run({id: user.id, version: user.version});
      if (outcome.status !== 'done') {
        return;
      }
    }
    if (!hasWork || successorId === null || (await moveAllBatches(successorId))) {
      onClose();
      showToast(t(`company.${purpose}Done`, {name: user.name}));
    }
  }

  const missingSuccessorReason =
    isDeactivating || successorId ? undefined : t('company.noSuccessor');
  return (
    <Sheet
      title={t(`company.${purpose}Title`, {name: user.name})}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            {
              label: t(`company.${purpose}`),
              variant: isDeactivating ? 'danger' : 'commit',
              isLoading: deactivate.buttonProps.isLoading || handOver.buttonProps.isLoading,
              disabledReason: handOver.buttonProps.disabledReason ?? missingSuccessorReason,
              onPress: submit,
            },
          ]}
        />
      }>
      {isDeactivating && <Paragraph variant="body">{t('company.deactivateHelp')}</Paragraph>}
      {hasWork && (
        <FieldGroup>
          <SelectInput
            label={t('company.successor')}
            hint={t('company.workToMove', {recordCount, taskCount})}
            options={
              isDeactivating
                ? [...options, {value: null, label: t('company.decideLater')}]
                : options
            }
            value={successorId}
            onChange={setSuccessorId}
          />
        </FieldGroup>
      )}
    </Sheet>
  );
}
