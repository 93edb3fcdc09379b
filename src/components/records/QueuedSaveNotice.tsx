import type {ReactNode} from 'react';
import {useQueuedInputs} from '../../cache/useOutbox';
import {describeRefusal} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {Notice} from '../blocks/Notice';
import type {QueuedSaveName} from '../states/QueuedRowList';

interface QueuedSaveNoticeProps {
  command: QueuedSaveName;
  id: string;
  onEdit: () => void;
}

/** Shown while a save of the record `id` waits in the offline queue, or was refused. */
export function QueuedSaveNotice({command, id, onEdit}: QueuedSaveNoticeProps): ReactNode {
  const t = useTranslate();
  const save = useQueuedInputs(command).find(({input}) => input.id === id);
  if (!save) {
    return null;
  }
  return save.refusal ? (
    <Notice
      tone="danger"
      title={t('core.refused')}
      detail={describeRefusal(save.refusal)}
      onPress={onEdit}
    />
  ) : (
    <Notice
      icon="cloud-upload-outline"
      title={t('outbox.notSynced')}
      detail={t('outbox.notSyncedHint')}
      onPress={onEdit}
    />
  );
}
