import type {TeamColorsChange} from '../../domain/scoutTeam';
import {applyTimeout} from '../../services/requestTimeout';
import {
  putScoutTeam,
  workspaceSlice,
} from '../../store/workspace/workspace.slice';
import type {SyncContext} from '../syncContext';
import type {Acknowledgement} from './acknowledgement';

export const sendTeamColors = async (
  {services}: SyncContext,
  change: TeamColorsChange,
): Promise<Acknowledgement> => {
  const scoutTeam = await applyTimeout(
    services.scoutTeams.updateTeamColors(change),
  );
  return {
    cache: workspaceSlice,
    cacheUpdate: putScoutTeam(scoutTeam),
    conflictNotice:
      scoutTeam.updatedAt > change.updatedAt
        ? 'A newer change replaced the team colours that you chose.'
        : undefined,
  };
};
