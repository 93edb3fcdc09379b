import type {mediaOperations} from '../../domain/media/operations';
import type {ServerModule} from '../core/serverModule';
import {attachPhoto, detachPhoto} from './attachments';
import {getMedia, putMedia, removeMedia} from './blobs';

export const mediaServer: ServerModule<typeof mediaOperations> = {
  handlers: {
    'media.put': putMedia,
    'media.get': getMedia,
    'media.remove': removeMedia,
    'media.attach': attachPhoto,
    'media.detach': detachPhoto,
  },
};
