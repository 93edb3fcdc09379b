import {uniq} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {BatchDetail} from '../../../../domain/production/replies';
import {useOutboxEntries} from '../../../cache/useOutbox';
import {Paragraph} from '../../../components/blocks/containers';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {RecordPhotos} from '../../../components/photos/RecordPhotos';
import {useTranslate} from '../../../locales/i18n';

/** The batch's stored and queued photos, grouped by defect reason. */
export function BatchPhotos({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
  const t = useTranslate();
  const {id, photos} = batch;
  const queuedPhotos = useOutboxEntries()
    .filter(entry => entry.kind === 'photo')
    .filter(entry => entry.target.id === id);
  const tags = uniq([...photos, ...queuedPhotos].map(photo => photo.tag));
  if (tags.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="camera-outline"
        title={t('production.batch.photos')}
        count={photos.length + queuedPhotos.length}
      />
      {tags.map(tag => (
        <Fragment key={tag}>
          <Paragraph>{tag || t('production.batch.wholeBatch')}</Paragraph>
          <RecordPhotos
            collection="batches"
            id={id}
            photos={photos}
            tag={tag}
            isReadOnly={batch.status !== 'pending'}
          />
        </Fragment>
      ))}
    </>
  );
}
