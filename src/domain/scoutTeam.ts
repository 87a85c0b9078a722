import {mixed, object, type ObjectSchema} from 'yup';

import {displayNameSchema, type User} from './account';
import {teamNumberSchema} from './directory';
import {idSchema, trimmedStringSchema} from './schemaPrimitives';
import {type WorkspaceRecord, workspaceRecordShape} from './workspaceRecord';

export interface TeamColors {
  primaryColor: string;
  accentColor: string;
}

/** A workspace. */
export interface ScoutTeam extends TeamColors {
  id: string;
  name: string;
  teamNumber: number;
  createdAt: number;
  /** The `updatedAt` of the latest `TeamColorsChange`. */
  updatedAt: number;
}

/** `id` equals `scoutTeamId`. */
export interface TeamColorsChange extends WorkspaceRecord, TeamColors {}

export const MEMBER_ROLES = ['admin', 'scout'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export interface Membership {
  id: string;
  scoutTeamId: string;
  userId: string;
  displayName: string;
  role: MemberRole;
  joinedAt: number;
}

/** Its own document, because rules cannot hide one field from scouts. */
export interface InviteCode {
  code: string;
  scoutTeamId: string;
}

/** The documents that exist once a user has created or joined a workspace. */
export interface Enrollment {
  user: User;
  scoutTeam: ScoutTeam;
  membership: Membership;
}

export const FORMER_MEMBER_NAME = 'Former member';

export const MEMBER_LIMIT = 200;
const TEAM_NAME_MIN_LENGTH = 3;
export const TEAM_NAME_MAX_LENGTH = 40;
export const INVITE_CODE_LENGTH = 6;

export const DEFAULT_TEAM_COLORS: TeamColors = {
  primaryColor: '#1F5FD6',
  accentColor: '#FFC53D',
};

export const getMembershipId = (scoutTeamId: string, userId: string) =>
  `${scoutTeamId}_${userId}`;

const TEAM_NAME_MESSAGE = `Use ${TEAM_NAME_MIN_LENGTH} to ${TEAM_NAME_MAX_LENGTH} characters.`;
const COLOR_MESSAGE = 'Enter a colour like #1F5FD6.';
const INVITE_CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH} letters and digits of the invite code.`;

const upperCaseStringSchema = trimmedStringSchema.transform((value: unknown) =>
  typeof value === 'string' ? value.toUpperCase() : value,
);

export const hexColorSchema = upperCaseStringSchema
  .matches(/^#[0-9A-F]{6}$/, COLOR_MESSAGE)
  .required(COLOR_MESSAGE);

export const scoutTeamReferenceSchema = object({scoutTeamId: idSchema});

export const createScoutTeamSchema = object({
  // The client generates the id, so that a replay creates no second workspace.
  // A UUID has no underscore, which separates the parts of a composite id.
  scoutTeamId: idSchema.uuid(),
  displayName: displayNameSchema,
  name: trimmedStringSchema
    .min(TEAM_NAME_MIN_LENGTH, TEAM_NAME_MESSAGE)
    .max(TEAM_NAME_MAX_LENGTH, TEAM_NAME_MESSAGE)
    .required(TEAM_NAME_MESSAGE),
  teamNumber: teamNumberSchema,
  primaryColor: hexColorSchema,
  accentColor: hexColorSchema,
});

export const joinScoutTeamSchema = object({
  displayName: displayNameSchema,
  inviteCode: upperCaseStringSchema
    .matches(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      INVITE_CODE_MESSAGE,
    )
    .required(INVITE_CODE_MESSAGE),
});

export const removeMemberSchema = object({
  scoutTeamId: idSchema,
  userId: idSchema,
});

export const setMemberRoleSchema = removeMemberSchema.shape({
  role: mixed<MemberRole>().oneOf(MEMBER_ROLES).required(),
});

export const teamColorsChangeSchema: ObjectSchema<TeamColorsChange> = object({
  ...workspaceRecordShape,
  primaryColor: hexColorSchema,
  accentColor: hexColorSchema,
});
