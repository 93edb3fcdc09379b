import Joi from 'joi';
import {recordLinkKeys} from '../activity/operations';
import {defineCommand, defineQuery} from '../core/operation';
import {createEnumSchema, createObjectSchema, idSchema, shortTextSchema} from '../core/schemas';
import type {RecordLink} from '../registry/records';
import {IMAGE_CONTENT_TYPES, type ImageFile} from './records';

export interface MediaKey {
  key: string;
}

export interface AttachPhotoInput extends RecordLink, MediaKey {
  tag: string;
}

const mediaKeySchema = createObjectSchema<MediaKey>({key: idSchema});

export const mediaOperations = {
  'media.put': defineCommand<ImageFile, MediaKey>({
    input: createObjectSchema({
      contentType: createEnumSchema(IMAGE_CONTENT_TYPES),
      base64: Joi.string(),
    }),
    access: {},
  }),
  'media.get': defineQuery<MediaKey, ImageFile>({input: mediaKeySchema, access: {}}),
  'media.remove': defineCommand<MediaKey, null>({input: mediaKeySchema, access: {}}),
  'media.attach': defineCommand<AttachPhotoInput, null>({
    input: createObjectSchema({...recordLinkKeys, key: idSchema, tag: shortTextSchema}),
    access: {target: {collection: 'fromInput', relation: 'viewer'}},
  }),
  'media.detach': defineCommand<RecordLink & MediaKey, null>({
    input: createObjectSchema({...recordLinkKeys, key: idSchema}),
    access: {target: {collection: 'fromInput', relation: 'viewer'}},
  }),
};
