import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {hasAction} from '../../../domain/access/permissions';
import type {Photo} from '../../../domain/core/records';
import {getRecordDefinition, type RecordLink} from '../../../domain/registry/records';
import {useCommand} from '../../api/useCommand';
import type {PhotoEntry} from '../../cache/outboxEntries';
import {describeRefusal} from '../../locales/describe';
import {formatDateTime} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller, useLocalData} from '../../store/MemberContext';
import {PhotoGrid, type GridPhoto} from './PhotoGrid';
import {useAttachPhotos} from './useAttachPhotos';

interface RecordPhotosProps extends RecordLink {
  photos: readonly Photo[];
  /** Shows and adds only the photos with this tag. */
  tag?: string;
  isReadOnly?: boolean;
}

/** A record's photos, with those still queued on this phone. Roles that may add photos get the tile. */
export function RecordPhotos({
  collection,
  id,
  photos,
  tag = '',
  isReadOnly = false,
}: RecordPhotosProps): ReactNode {
  const t = useTranslate();
  const {role, user} = useCaller();
  const {outbox} = useLocalData();
  const {entries, sendingRequestId} = useStore(outbox.state);
  const attachPhotos = useAttachPhotos();
  const detach = useCommand('media.detach');
  const {photos: rule, isScoped} = getRecordDefinition(collection);
  const canEdit = !isReadOnly && rule !== undefined && hasAction(role, ...rule.actions);

  function describeUpload({refusal, requestId}: PhotoEntry): string {
    return refusal
      ? describeRefusal(refusal)
      : t(requestId === sendingRequestId ? 'media.uploading' : 'media.willUploadLater');
  }

  const storedPhotos = photos
    .filter(photo => photo.tag === tag)
    .map(({key, takenAt, byId}): GridPhoto => ({
      id: key,
      content: key,
      caption: formatDateTime(takenAt),
      onRemove:
        canEdit && (!isScoped || byId === user.id)
          ? () => detach.run({collection, id, key})
          : undefined,
    }));
  const queuedPhotos = entries
    .filter(entry => entry.kind === 'photo')
    .filter(
      entry =>
        entry.target.collection === collection && entry.target.id === id && entry.tag === tag,
    )
    .map((entry): GridPhoto => ({
      id: entry.requestId,
      content: entry.file,
      caption: describeUpload(entry),
      onRemove: () => outbox.discardEntry(entry.requestId),
    }));

  const canAdd = canEdit && photos.length + queuedPhotos.length < rule.maxCount;
  return (
    <PhotoGrid
      photos={[...storedPhotos, ...queuedPhotos]}
      onAdd={canAdd ? file => attachPhotos({collection, id}, [file], tag) : undefined}
    />
  );
}
