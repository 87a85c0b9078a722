import type {InferType} from 'yup';

import {
  deleteAccountSchema,
  requestSignInCodeSchema,
  updateDisplayNameSchema,
  verifySignInCodeSchema,
} from './account';
import type {FieldTemplate} from './fieldTemplate';
import {templateSubmissionSchema} from './fieldTemplateSchema';
import {type FollowedEvent, followedEventSchema} from './followedEvent';
import {type Photo, photoSchema} from './photo';
import {type RobotProfile, robotProfileEditSchema} from './robotProfile';
import {type ScoutCard, scoutCardSchema} from './scoutCard';
import {
  createScoutTeamSchema,
  type Enrollment,
  type InviteCode,
  joinScoutTeamSchema,
  removeMemberSchema,
  type ScoutTeam,
  scoutTeamReferenceSchema,
  setMemberRoleSchema,
  teamColorsChangeSchema,
} from './scoutTeam';

// The contract between the app and the callable functions.

export const callableSchemas = {
  requestSignInCode: requestSignInCodeSchema,
  verifySignInCode: verifySignInCodeSchema,
  updateDisplayName: updateDisplayNameSchema,
  deleteAccount: deleteAccountSchema,
  createScoutTeam: createScoutTeamSchema,
  joinScoutTeam: joinScoutTeamSchema,
  leaveScoutTeam: scoutTeamReferenceSchema,
  removeMember: removeMemberSchema,
  setMemberRole: setMemberRoleSchema,
  regenerateInviteCode: scoutTeamReferenceSchema,
  updateTeamColors: teamColorsChangeSchema,
  setEventFollowed: followedEventSchema,
  publishTemplate: templateSubmissionSchema,
  updateScoutCardAsAdmin: scoutCardSchema,
  saveRobotProfile: robotProfileEditSchema,
  savePhoto: photoSchema,
  deletePhoto: photoSchema,
};

export type CallableName = keyof typeof callableSchemas;

export type CallableInput<Name extends CallableName> = InferType<
  (typeof callableSchemas)[Name]
>;

/**
 * A function that stores a queued record returns the server's copy afterwards,
 * without `serverUpdatedAt`. That copy is a newer one when the record lost.
 */
export interface CallableOutputs {
  requestSignInCode: null;
  verifySignInCode: {customToken: string};
  updateDisplayName: null;
  deleteAccount: null;
  createScoutTeam: Enrollment;
  joinScoutTeam: Enrollment;
  leaveScoutTeam: null;
  removeMember: null;
  setMemberRole: null;
  regenerateInviteCode: InviteCode;
  updateTeamColors: ScoutTeam;
  setEventFollowed: FollowedEvent;
  publishTemplate: FieldTemplate;
  updateScoutCardAsAdmin: ScoutCard;
  saveRobotProfile: RobotProfile;
  savePhoto: Photo;
  deletePhoto: Photo;
}

export type Callable<Name extends CallableName> = (
  input: CallableInput<Name>,
) => Promise<CallableOutputs[Name]>;
