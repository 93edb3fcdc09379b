import type {ReactNode} from 'react';
import type {VersionedInput} from '../../../domain/core/inputs';
import {MAX_ASSIGNED_LEADS} from '../../../domain/leads/operations';
import {ActionBar} from '../../components/frame/ActionBar';
import {useTranslate} from '../../locales/i18n';
import {useLeadAssignment} from './useLeadAssignment';

interface BulkAssignBarProps {
  /** The selected leads. */
  leads: readonly VersionedInput[];
  onSelectAll: () => void;
  onClose: () => void;
}

export function BulkAssignBar({leads, onSelectAll, onClose}: BulkAssignBarProps): ReactNode {
  const t = useTranslate();
  const {button, picker} = useLeadAssignment(leads, onClose);

  function getDisabledReason(): string | undefined {
    if (leads.length > MAX_ASSIGNED_LEADS) {
      return t('leads.selectAtMost', {limit: MAX_ASSIGNED_LEADS});
    }
    return leads.length === 0 ? t('leads.selectFirst') : button.disabledReason;
  }

  return (
    <>
      <ActionBar
        disc={{
          icon: 'checkbox-multiple-marked-outline',
          label: t('leads.selectAll'),
          onPress: onSelectAll,
        }}
        actions={[
          {variant: 'secondary', label: t('core.cancel'), onPress: onClose},
          {
            ...button,
            label: t('leads.assignSelected', {count: leads.length}),
            disabledReason: getDisabledReason(),
          },
        ]}
      />
      {picker}
    </>
  );
}
