import union from 'lodash/union';

import type {RobotProfile, RobotProfileEdit} from '../../domain/robotProfile';
import {applyTimeout} from '../../services/requestTimeout';
import {robotProfileCache} from '../../store/robotProfiles/robotProfiles.slice';
import type {SyncContext} from '../syncContext';
import type {Acknowledgement} from './acknowledgement';

/**
 * A losing edit adds its notes and drivetrain without changing `updatedAt`, so on
 * a tie either the response or the subscription's copy can be the newer one.
 */
const mergeLosingEdits = (
  profile: RobotProfile,
  cachedProfile: RobotProfile | undefined,
): RobotProfile =>
  cachedProfile?.updatedAt === profile.updatedAt
    ? {
        ...profile,
        drivetrain: profile.drivetrain || cachedProfile.drivetrain,
        conflictingNotes: union(
          cachedProfile.conflictingNotes,
          profile.conflictingNotes,
        ),
      }
    : profile;

export const sendRobotProfile = async (
  {services, getState}: SyncContext,
  edit: RobotProfileEdit,
): Promise<Acknowledgement> => {
  const profile = await applyTimeout(
    services.robotProfiles.saveRobotProfile(edit),
  );
  const cachedProfile = robotProfileCache.findRecord(
    getState().robotProfiles,
    edit.id,
  );
  const isFullyMerged =
    edit.notes === '' && edit.drivetrain === profile.drivetrain;
  return {
    cache: robotProfileCache,
    cacheUpdate: robotProfileCache.putRecords([
      mergeLosingEdits(profile, cachedProfile),
    ]),
    conflictNotice:
      profile.updatedAt > edit.updatedAt && !isFullyMerged
        ? `A newer edit replaced yours on team ${edit.teamNumber}'s robot. Your notes are kept beside it.`
        : undefined,
  };
};
