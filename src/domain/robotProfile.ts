import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import {array, object, type ObjectSchema} from 'yup';

import {seasonSchema, teamNumberSchema} from './directory';
import {
  booleanSchema,
  createTextSchema,
  timestampSchema,
} from './schemaPrimitives';
import {MEMBER_LIMIT} from './scoutTeam';
import {type WorkspaceRecord, workspaceRecordShape} from './workspaceRecord';

interface RobotDetails extends WorkspaceRecord {
  teamNumber: number;
  season: number;
  /** Empty when unknown. */
  drivetrain: string;
  notes: string;
}

export interface RobotProfile extends RobotDetails {
  /** Notes that lost to a concurrent edit, until a later edit resolves them. */
  conflictingNotes: string[];
}

export interface RobotProfileEdit extends RobotDetails {
  /** The `updatedAt` of the server copy that was edited; null without one. */
  baseUpdatedAt: number | null;
  /** The `conflictingNotes` that the editor displayed. */
  resolvedNotes: string[];
  /** True when the editor displayed a drivetrain, which an empty one then clears. */
  wasDrivetrainDisplayed?: boolean;
}

export const DRIVETRAIN_MAX_LENGTH = 120;
export const ROBOT_NOTES_MAX_LENGTH = 2000;

export const getRobotProfileId = (
  scoutTeamId: string,
  season: number,
  teamNumber: number,
) => `${scoutTeamId}_${season}_${teamNumber}`;

/**
 * Returns the profile after `edit`. The later `updatedAt` wins. When `edit` was
 * not based on `stored`, the losing notes are added to `conflictingNotes`. The
 * losing drivetrain replaces an empty one, unless `edit` cleared it from `stored`.
 */
export const applyRobotProfileEdit = (
  stored: RobotProfile | undefined,
  {
    baseUpdatedAt,
    resolvedNotes,
    wasDrivetrainDisplayed,
    ...edited
  }: RobotProfileEdit,
): RobotProfile => {
  if (!stored) {
    return {...edited, conflictingNotes: []};
  }
  const [winner, loser] =
    edited.updatedAt > stored.updatedAt ? [edited, stored] : [stored, edited];
  const isConcurrent = baseUpdatedAt !== stored.updatedAt;
  const conflictingNotes = uniq([
    ...difference(stored.conflictingNotes, resolvedNotes),
    ...(isConcurrent ? [loser.notes] : []),
  ]).filter(notes => notes !== '' && notes !== winner.notes);
  // `baseUpdatedAt` is not enough: a losing edit adds its drivetrain without changing `updatedAt`.
  const canClearDrivetrain = !isConcurrent && wasDrivetrainDisplayed;
  const drivetrain =
    winner.drivetrain === '' && !canClearDrivetrain
      ? loser.drivetrain
      : winner.drivetrain;
  return {...winner, drivetrain, conflictingNotes};
};

const notesSchema = createTextSchema(ROBOT_NOTES_MAX_LENGTH).defined();

export const robotProfileEditSchema: ObjectSchema<RobotProfileEdit> = object({
  ...workspaceRecordShape,
  teamNumber: teamNumberSchema,
  season: seasonSchema,
  drivetrain: createTextSchema(DRIVETRAIN_MAX_LENGTH).defined(),
  notes: notesSchema,
  baseUpdatedAt: timestampSchema.nullable(),
  resolvedNotes: array(notesSchema).max(MEMBER_LIMIT).required(),
  wasDrivetrainDisplayed: booleanSchema.optional(),
});
