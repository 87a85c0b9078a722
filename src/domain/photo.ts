import {mixed, object, type ObjectSchema} from 'yup';

import {seasonSchema, teamNumberSchema} from './directory';
import {
  booleanSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './schemaPrimitives';
import {type WorkspaceRecord, workspaceRecordShape} from './workspaceRecord';

export const PHOTO_TAGS = ['robot', 'team'] as const;
export type PhotoTag = (typeof PHOTO_TAGS)[number];

/**
 * A photo's metadata. Its local file is named after `id`, so no record holds an
 * absolute path: iOS changes the container path on update.
 */
export interface Photo extends WorkspaceRecord {
  teamNumber: number;
  season: number;
  eventKey: string;
  tag: PhotoTag;
  /** Empty when the author gave none. */
  caption: string;
  /** The key in the `PhotoStore`; null until the file has been uploaded. */
  remoteKey: string | null;
  width: number;
  height: number;
  takenAt: number;
  authorId: string;
  deleted: boolean;
}

/** Per team, season and workspace. */
export const PHOTO_LIMIT = 30;
export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;
export const CAPTION_MAX_LENGTH = 140;
const REMOTE_KEY_MAX_LENGTH = 400;

const edgeLengthSchema = createIntegerSchema(1, PHOTO_LONG_EDGE_PIXELS);

export const photoSchema: ObjectSchema<Photo> = object({
  ...workspaceRecordShape,
  teamNumber: teamNumberSchema,
  season: seasonSchema,
  eventKey: idSchema,
  tag: mixed<PhotoTag>().oneOf(PHOTO_TAGS).required(),
  caption: createTextSchema(CAPTION_MAX_LENGTH).defined(),
  remoteKey: createTextSchema(REMOTE_KEY_MAX_LENGTH).nullable().defined(),
  width: edgeLengthSchema,
  height: edgeLengthSchema,
  takenAt: timestampSchema,
  authorId: idSchema,
  deleted: booleanSchema,
});
