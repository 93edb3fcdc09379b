import {AppError} from '../core/errors';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {RecordLink} from '../registry/records';

export const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;

export type ImageContentType = (typeof IMAGE_CONTENT_TYPES)[number];

/** Its base64 form stays below Firestore's 1 MiB document limit. */
const MAX_IMAGE_KILOBYTES = 700;

export const PHOTO_MAX_EDGE_PIXELS = 1280;
export const PHOTO_QUALITY = 0.7;

export interface ImageFile {
  contentType: ImageContentType;
  base64: string;
}

export function assertImageSize({base64}: ImageFile): void {
  if ((base64.length * 3) / 4 > MAX_IMAGE_KILOBYTES * 1000) {
    throw new AppError('media.tooLarge', {limit: MAX_IMAGE_KILOBYTES});
  }
}

export function toDataUri({contentType, base64}: ImageFile): string {
  return `data:${contentType};base64,${base64}`;
}

/** Who may use a media key. The id is the key. */
export interface MediaLink extends StoredRecord {
  uploaderId: string;
  attachedTo: RecordLink | null;
}

export interface MediaRecords {
  mediaLinks: MediaLink;
  mediaBlobs: StoredRecord & ImageFile;
}

export const mediaRecords: RecordDefinitions<MediaRecords> = {
  mediaLinks: {modules: [], isScoped: false},
  mediaBlobs: {modules: [], isScoped: false, unindexedFields: ['base64']},
};
