import {randomUUID} from 'node:crypto';

import {getFollowedEventId} from '../../src/domain/followedEvent';
import type {Photo} from '../../src/domain/photo';
import {getPhotoKey, type PhotoReference} from '../../src/domain/photoChunk';
import {getRobotProfileId} from '../../src/domain/robotProfile';
import {
  DEFAULT_TEAM_COLORS,
  getMembershipId,
  type MemberRole,
} from '../../src/domain/scoutTeam';
import {
  createCard,
  createField,
  createPhoto,
  EVENT_KEY,
  SEASON,
  TEAM_NUMBER,
} from '../fakes/records';

// Suites share the emulators, so these builders take a workspace id and generate UUIDs.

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

export const buildFollowedEvent = (scoutTeamId: string) => ({
  id: getFollowedEventId(scoutTeamId, EVENT_KEY),
  scoutTeamId,
  eventKey: EVENT_KEY,
  followed: true,
  updatedAt: UPDATED_AT,
});

export const buildSubmission = (
  scoutTeamId: string,
  fields = [createField({label: 'Auto points'})],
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
) =>
  createCard({
    id: randomUUID(),
    scoutTeamId,
    authorId,
    values: {autoPoints: 10},
    createdAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
    ...overrides,
  });

export const buildRobotEdit = (scoutTeamId: string, overrides = {}) => ({
  id: getRobotProfileId(scoutTeamId, SEASON, TEAM_NUMBER),
  scoutTeamId,
  season: SEASON,
  teamNumber: TEAM_NUMBER,
  drivetrain: 'Swerve',
  notes: 'Fast intake',
  baseUpdatedAt: null,
  resolvedNotes: [],
  wasDrivetrainDisplayed: false,
  updatedAt: UPDATED_AT,
  ...overrides,
});

export const buildPhoto = (
  scoutTeamId: string,
  authorId: string,
  {id = randomUUID(), ...overrides}: Partial<Photo> = {},
) =>
  createPhoto({
    id,
    scoutTeamId,
    authorId,
    remoteKey: getPhotoKey({id, scoutTeamId, authorId}),
    caption: 'swerve',
    takenAt: UPDATED_AT,
    updatedAt: UPDATED_AT,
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
