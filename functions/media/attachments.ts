import {hasAction} from '../../domain/access/permissions';
import {AppError} from '../../domain/core/errors';
import type {Photo} from '../../domain/core/records';
import {getRecordDefinition, type RecordLink} from '../../domain/registry/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {deleteMedia} from './blobs';

async function loadEditablePhotos(
  context: Context,
  {collection, id}: RecordLink,
): Promise<{photos: Photo[]; maxCount: number}> {
  const rule = getRecordDefinition(collection).photos;
  if (!rule || !hasAction(context.role, ...rule.actions)) {
    throw new AppError('core.forbidden');
  }
  const record: {id: string; photos?: Photo[]} = await context.store.get(collection, id);
  return {photos: record.photos ?? [], maxCount: rule.maxCount};
}

export const attachPhoto: Handler<'media.attach'> = async (context, {key, tag, ...target}) => {
  const {store, user, now} = context;
  const [{photos, maxCount}, link] = await Promise.all([
    loadEditablePhotos(context, target),
    store.find('mediaLinks', key),
  ]);
  // A MediaStore that keeps files elsewhere has no link yet; its key belongs to whoever attaches it first.
  if (link && link.uploaderId !== user.id) {
    throw new AppError('core.notFound');
  }
  if (link?.attachedTo) {
    throw new AppError('media.alreadyAttached');
  }
  if (photos.length >= maxCount) {
    throw new AppError('media.tooMany', {limit: maxCount});
  }
  store.create('mediaLinks', {id: key, uploaderId: user.id, attachedTo: target});
  store.updateKeepingVersion(target.collection, target.id, {
    photos: [...photos, {key, tag, takenAt: now, byId: user.id}],
  });
  addHistory(context, target.collection, target.id, 'media.attached');
  return null;
};

export const detachPhoto: Handler<'media.detach'> = async (context, {key, ...target}) => {
  const {collection, id} = target;
  const {photos} = await loadEditablePhotos(context, target);
  const photo = photos.find(candidate => candidate.key === key);
  if (!photo) {
    throw new AppError('core.notFound');
  }
  const definition = getRecordDefinition(collection);
  if (definition.isScoped && photo.byId !== context.user.id) {
    throw new AppError('core.ownerOnly');
  }
  if (definition.canRemovePhotos?.(await context.store.get(collection, id)) === false) {
    throw new AppError('media.locked');
  }
  context.store.updateKeepingVersion(collection, id, {
    photos: photos.filter(other => other !== photo),
  });
  deleteMedia(context, key);
  addHistory(context, collection, id, 'media.detached');
  return null;
};
