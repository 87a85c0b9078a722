import union from 'lodash/union';

import {getRobotProfileId, type RobotProfile} from '../../domain/robotProfile';
import {getNextUpdatedAt} from '../../domain/workspaceRecord';
import type {AppThunk} from '../appThunk';
import {requireMemberIds} from '../session/session.selectors';
import {selectQueueEntry} from '../syncQueue/syncQueue.selectors';
import {enqueueRecord} from '../syncQueue/syncQueue.thunks';
import {robotProfileCache} from './robotProfiles.slice';

type RobotProfileInput = Pick<
  RobotProfile,
  'season' | 'teamNumber' | 'drivetrain' | 'notes'
>;

/** `displayedProfile` is the profile that the editor showed when it opened. */
export const saveRobotProfile =
  (
    input: RobotProfileInput,
    displayedProfile: RobotProfile | undefined,
  ): AppThunk =>
  async (dispatch, getState) => {
    const {scoutTeamId} = requireMemberIds(getState());
    const id = getRobotProfileId(scoutTeamId, input.season, input.teamNumber);
    const queuedEdit = selectQueueEntry(getState(), 'robotProfile', id)?.record;
    const cachedProfile = robotProfileCache.findRecord(
      getState().robotProfiles,
      id,
    );
    // This edit replaces the queued one, so it inherits that edit's base, unless
    // the editor showed a server copy, as it does after a lost response.
    const isServerCopyDisplayed =
      displayedProfile &&
      displayedProfile.updatedAt === cachedProfile?.updatedAt;
    await dispatch(
      enqueueRecord({
        kind: 'robotProfile',
        record: {
          ...input,
          id,
          scoutTeamId,
          updatedAt: getNextUpdatedAt(displayedProfile, queuedEdit),
          baseUpdatedAt:
            queuedEdit && !isServerCopyDisplayed
              ? queuedEdit.baseUpdatedAt
              : (displayedProfile?.updatedAt ?? null),
          resolvedNotes: union(
            queuedEdit?.resolvedNotes,
            displayedProfile?.conflictingNotes,
          ),
          wasDrivetrainDisplayed: Boolean(
            queuedEdit?.wasDrivetrainDisplayed || displayedProfile?.drivetrain,
          ),
        },
      }),
    );
  };
