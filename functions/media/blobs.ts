import {canViewRecord} from '../../domain/access/scope';
import {AppError} from '../../domain/core/errors';
import {assertImageSize, type ImageContentType, type MediaLink} from '../../domain/media/records';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';

const HEX_SIGNATURES: Record<ImageContentType, RegExp> = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};

export const putMedia: Handler<'media.put'> = ({store, user}, {contentType, base64}) => {
  assertImageSize({contentType, base64});
  const bytes = Buffer.from(base64, 'base64');
  if (!HEX_SIGNATURES[contentType].test(bytes.toString('hex', 0, 12))) {
    throw new AppError('media.notAnImage');
  }
  const {id} = store.create('mediaLinks', {uploaderId: user.id, attachedTo: null});
  store.create('mediaBlobs', {id, contentType, base64: bytes.toString('base64')});
  return {key: id};
};

async function canReadMedia(
  context: Context,
  {uploaderId, attachedTo}: MediaLink,
): Promise<boolean> {
  if (!attachedTo) {
    return uploaderId === context.user.id;
  }
  return canViewRecord(
    context,
    attachedTo.collection,
    await context.store.get(attachedTo.collection, attachedTo.id),
  );
}

export const getMedia: Handler<'media.get'> = async (context, {key}) => {
  const [link, blob] = await Promise.all([
    context.store.get('mediaLinks', key),
    context.store.get('mediaBlobs', key),
  ]);
  if (!(await canReadMedia(context, link))) {
    throw new AppError('core.notFound');
  }
  return {contentType: blob.contentType, base64: blob.base64};
};

export function deleteMedia({store}: Context, key: string): void {
  store.delete('mediaLinks', key);
  store.delete('mediaBlobs', key);
}

export const removeMedia: Handler<'media.remove'> = async (context, {key}) => {
  const link = await context.store.find('mediaLinks', key);
  if (link && link.uploaderId !== context.user.id) {
    throw new AppError('core.notFound');
  }
  if (link?.attachedTo) {
    throw new AppError('media.alreadyAttached');
  }
  deleteMedia(context, key);
  return null;
};
