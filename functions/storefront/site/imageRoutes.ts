import {AppError} from '../../../domain/core/errors';
import {SHARED_CACHE_CONTROL} from './responses';
import type {RouteContext, RouteHandler, SiteResponse} from './types';

async function sendImage(
  {store, request}: RouteContext,
  key: string | undefined,
): Promise<SiteResponse> {
  if (!key) {
    throw new AppError('core.notFound');
  }
  // The content of a media key never changes.
  const headers = {'Cache-Control': SHARED_CACHE_CONTROL, ETag: `"${key}"`};
  if (request.ifNoneMatch === headers.ETag) {
    return {status: 304, headers, body: ''};
  }
  const {contentType, base64} = await store.get('mediaBlobs', key);
  return {
    status: 200,
    headers: {...headers, 'Content-Type': contentType},
    body: Buffer.from(base64, 'base64'),
  };
}

/** Serves only the keys that a listing names, because the same collection holds payment proofs. */
export const sendPhoto: RouteHandler = async (context, productId, requestedKey) => {
  const {photoKeys} = await context.store.get('listings', productId);
  return sendImage(
    context,
    photoKeys.find(key => key === requestedKey),
  );
};

export const sendLogo: RouteHandler = context => sendImage(context, context.site.logoKey);
