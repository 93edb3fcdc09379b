import type {ReactNode} from 'react';
import type {FollowUpCollection} from '../../../domain/leads/followUps';
import type {QueuedInput} from '../../cache/useOutbox';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeRefusal} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {FollowUpSheet} from './FollowUpSheet';
import {FollowUpTimeline} from './FollowUpTimeline';

interface QueuedSaveProps {
  queuedSave: QueuedInput<`${FollowUpCollection}.save`>;
  onEdit: () => void;
}

export function QueuedSaveNotice({queuedSave: {refusal}, onEdit}: QueuedSaveProps): ReactNode {
  const t = useTranslate();
  return refusal ? (
    <Notice
      tone="danger"
      title={t('core.refused')}
      detail={describeRefusal(refusal)}
      onPress={onEdit}
    />
  ) : (
    <Notice
      icon="cloud-upload-outline"
      title={t('leads.notSentYet')}
      detail={t('leads.notSentYetHint')}
      onPress={onEdit}
    />
  );
}

/** The detail of a lead or opportunity that exists only in the offline queue. */
export function QueuedRecordScreen({
  collection,
  queuedSave,
  onEdit,
  children,
}: QueuedSaveProps & {collection: FollowUpCollection; children: ReactNode}): ReactNode {
  const t = useTranslate();
  const followUpSheet = useDisclosure();
  const {label, input} = queuedSave;
  return (
    <Screen
      title={label}
      actions={[{icon: 'pencil-outline', label: t('core.edit'), onPress: onEdit}]}>
      <ScrollBody>
        <QueuedSaveNotice queuedSave={queuedSave} onEdit={onEdit} />
        {children}
        <SectionHeading icon="timeline-text-outline" title={t('leads.followUps')} />
        <FollowUpTimeline collection={collection} id={input.id} />
      </ScrollBody>
      <ActionBar actions={[{label: t('leads.addFollowUp'), onPress: followUpSheet.open}]} />
      {followUpSheet.isOpen && (
        <FollowUpSheet
          collection={collection}
          id={input.id}
          name={label}
          onClose={followUpSheet.close}
        />
      )}
    </Screen>
  );
}
