import type {ReactNode} from 'react';
import type {FollowUpCollection} from '../../../domain/leads/followUps';
import type {QueuedInput} from '../../cache/useOutbox';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {QueuedSaveNotice} from '../../components/records/QueuedSaveNotice';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {FollowUpSheet} from './FollowUpSheet';
import {FollowUpTimeline} from './FollowUpTimeline';

interface QueuedRecordScreenProps {
  collection: FollowUpCollection;
  queuedSave: QueuedInput<`${FollowUpCollection}.save`>;
  onEdit: () => void;
  children: ReactNode;
}

/** The detail of a lead or opportunity that exists only in the offline queue. */
export function QueuedRecordScreen({
  collection,
  queuedSave,
  onEdit,
  children,
}: QueuedRecordScreenProps): ReactNode {
  const t = useTranslate();
  const followUpSheet = useDisclosure();
  const {label, input} = queuedSave;
  return (
    <Screen
      title={label}
      actions={[{icon: 'pencil-outline', label: t('core.edit'), onPress: onEdit}]}>
      <ScrollBody>
        <QueuedSaveNotice command={`${collection}.save`} id={input.id} onEdit={onEdit} />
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
