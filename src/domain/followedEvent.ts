import {object, type ObjectSchema} from 'yup';

import {booleanSchema, idSchema} from './schemaPrimitives';
import {type WorkspaceRecord, workspaceRecordShape} from './workspaceRecord';

/** An unfollow stores `followed: false`, so that the later change wins. */
export interface FollowedEvent extends WorkspaceRecord {
  eventKey: string;
  followed: boolean;
}

export const getFollowedEventId = (scoutTeamId: string, eventKey: string) =>
  `${scoutTeamId}_${eventKey}`;

export const followedEventSchema: ObjectSchema<FollowedEvent> = object({
  ...workspaceRecordShape,
  eventKey: idSchema,
  followed: booleanSchema,
});
