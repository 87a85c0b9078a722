import {randomUUID} from 'node:crypto';

import type {FieldDef} from '../../../src/domain/fieldTemplate';
import {getFollowedEventId} from '../../../src/domain/followedEvent';
import type {Photo} from '../../../src/domain/photo';
import {getPhotoKey, type PhotoReference} from '../../../src/domain/photoChunk';
import {getRobotProfileId} from '../../../src/domain/robotProfile';
import {
  DEFAULT_TEAM_COLORS,
  getMembershipId,
  type MemberRole,
} from '../../../src/domain/scoutTeam';

/** The default `updatedAt` of every record. */
export const UPDATED_AT = Date.UTC(2026, 3, 8);

export const buildTeamInput = (overrides = {}) => ({
  scoutTeamId: randomUUID(),
  displayName: 'Ada',
  name: 'Gear Grinders',
  teamNumber: 1234,
  ...DEFAULT_TEAM_COLORS,
  ...overrides,
});

export const buildMembership = (
  scoutTeamId: string,
  userId: string,
  role: MemberRole,
) => ({
  id: getMembershipId(scoutTeamId, userId),
  scoutTeamId,
  userId,
  displayName: 'Grace',
  role,
  joinedAt: UPDATED_AT,
});

export const buildColorsChange = (scoutTeamId: string, overrides = {}) => ({
  id: scoutTeamId,
  scoutTeamId,
  primaryColor: '#000000',
  accentColor: '#FFFFFF',
  updatedAt: UPDATED_AT,
  ...overrides,
});

export const buildFollowedEvent = (scoutTeamId: string, overrides = {}) => ({
  id: getFollowedEventId(scoutTeamId, '2026casj'),
  scoutTeamId,
  eventKey: '2026casj',
  followed: true,
  updatedAt: UPDATED_AT,
  ...overrides,
});

export const buildField = (label: string, overrides = {}): FieldDef => ({
  id: randomUUID(),
  label,
  type: 'counter',
  options: [],
  optionIds: [],
  required: false,
  min: null,
  max: null,
  order: 0,
  archived: false,
  ...overrides,
});

export const buildSubmission = (
  scoutTeamId: string,
  fields = [buildField('Auto points')],
) => ({
  id: randomUUID(),
  scoutTeamId,
  fields,
  updatedAt: UPDATED_AT,
});

export const buildCard = (
  scoutTeamId: string,
  authorId: string,
  overrides = {},
) => ({
  id: randomUUID(),
  scoutTeamId,
  eventKey: '2026casj',
  teamNumber: 254,
  templateId: randomUUID(),
  templateVersion: 1,
  values: {autoPoints: 10},
  authorId,
  createdAt: UPDATED_AT,
  updatedAt: UPDATED_AT,
  deleted: false,
  ...overrides,
});

export const buildRobotEdit = (scoutTeamId: string, overrides = {}) => ({
  id: getRobotProfileId(scoutTeamId, 2026, 254),
  scoutTeamId,
  season: 2026,
  teamNumber: 254,
  drivetrain: 'Swerve',
  notes: 'Fast intake',
  baseUpdatedAt: null,
  resolvedNotes: [],
  updatedAt: UPDATED_AT,
  ...overrides,
});

export const buildPhoto = (
  scoutTeamId: string,
  authorId: string,
  {id = randomUUID(), ...overrides}: Partial<Photo> = {},
): Photo => ({
  id,
  scoutTeamId,
  authorId,
  remoteKey: getPhotoKey({id, scoutTeamId, authorId}),
  season: 2026,
  teamNumber: 254,
  eventKey: '2026casj',
  tag: 'robot',
  caption: 'swerve',
  width: 1600,
  height: 1200,
  takenAt: UPDATED_AT,
  updatedAt: UPDATED_AT,
  deleted: false,
  ...overrides,
});

export const buildChunk = (photo: PhotoReference, overrides = {}) => ({
  scoutTeamId: photo.scoutTeamId,
  authorId: photo.authorId,
  photoId: photo.id,
  index: 0,
  chunkCount: 1,
  data: 'anBlZw==',
  ...overrides,
});

export const buildTombstone = record => ({
  ...record,
  deleted: true,
  updatedAt: record.updatedAt + 1,
});
