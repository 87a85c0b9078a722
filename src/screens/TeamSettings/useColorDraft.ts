import {useState} from 'react';

import type {TeamColors} from '../../domain/scoutTeam';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {selectQueueEntry} from '../../store/syncQueue/syncQueue.selectors';
import {selectTeamColors} from '../../store/workspace/workspace.selectors';
import {saveTeamColors} from '../../store/workspace/workspace.thunks';
import {COLOR_KEYS, type ColorKey} from '../shared/account/teamColors';

/** Overlays unsaved edits on the queued colours, and those on the confirmed ones. */
export const useColorDraft = (scoutTeamId: string) => {
  const dispatch = useAppDispatch();
  const confirmedColors = useAppSelector(selectTeamColors);
  const queueEntry = useAppSelector(state =>
    selectQueueEntry(state, 'teamColors', scoutTeamId),
  );
  const [edits, setEdits] = useState<Partial<TeamColors>>({});

  const savedColors: TeamColors = queueEntry?.record ?? confirmedColors;
  const teamColors = {...savedColors, ...edits};
  const discardEdits = () => setEdits({});

  const save = useAsyncAction(async () => {
    await dispatch(saveTeamColors(teamColors));
    discardEdits();
  });

  return {
    teamColors,
    queueEntry,
    hasChanges: COLOR_KEYS.some(key => teamColors[key] !== savedColors[key]),
    changeColor: (colorKey: ColorKey, color: string) => {
      save.clearError();
      setEdits({...edits, [colorKey]: color});
    },
    discardEdits,
    save,
  };
};

export type ColorDraft = ReturnType<typeof useColorDraft>;
