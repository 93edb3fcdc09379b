import type {ReactNode} from 'react';
import {useCommand} from '../../api/useCommand';
import {MemberPicker} from '../../components/records/MemberPicker';
import {useTranslate} from '../../locales/i18n';

interface AssigneePickerProps {
  planId: string;
  /** Null assigns every step that has work left. */
  stepIndex: number | null;
  assigneeId?: string;
  onClose: () => void;
}

export function AssigneePicker({
  planId,
  stepIndex,
  assigneeId,
  onClose,
}: AssigneePickerProps): ReactNode {
  const t = useTranslate();
  const assign = useCommand('production.assign');
  return (
    <MemberPicker
      title={t('production.workOrder.assignTo')}
      action="produce"
      value={assigneeId}
      onChange={userId => void assign.run({id: planId, stepIndex, assigneeId: userId})}
      onClose={onClose}
    />
  );
}
