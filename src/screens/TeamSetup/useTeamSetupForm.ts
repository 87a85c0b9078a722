import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

import {teamNumberSchema} from '../../domain/directory';
import {
  createScoutTeamSchema,
  DEFAULT_TEAM_COLORS,
  joinScoutTeamSchema,
} from '../../domain/scoutTeam';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import type {RootState} from '../../store/rootReducer';
import {
  selectAuthUser,
  selectProfile,
} from '../../store/session/session.selectors';
import {
  createScoutTeam,
  joinScoutTeam,
} from '../../store/workspace/workspace.thunks';
import {useSchemaForm} from '../shared/account/useSchemaForm';

export type SetupMode = 'join' | 'create';

// The form holds `teamNumber` as text, which the strict schema would reject.
const createFormSchema = createScoutTeamSchema.shape({
  teamNumber: teamNumberSchema.strict(false),
});

const CAST_OPTIONS = {stripUnknown: true};

const selectKnownDisplayName = (state: RootState) =>
  selectProfile(state)?.displayName ||
  selectAuthUser(state)?.providerDisplayName ||
  '';

/** One form serves both modes, so that switching between them loses no input. */
export const useTeamSetupForm = (mode: SetupMode) => {
  const dispatch = useAppDispatch();
  const displayName = useAppSelector(selectKnownDisplayName);
  // Generated once, so that a retry after a lost response is a replay.
  const [scoutTeamId] = useState(() => generateUuid());

  return useSchemaForm({
    initialValues: {
      scoutTeamId,
      displayName,
      inviteCode: '',
      name: '',
      teamNumber: '',
      ...DEFAULT_TEAM_COLORS,
    },
    schema: mode === 'create' ? createFormSchema : joinScoutTeamSchema,
    onSubmit: values =>
      dispatch(
        mode === 'create'
          ? createScoutTeam(createFormSchema.cast(values, CAST_OPTIONS))
          : joinScoutTeam(joinScoutTeamSchema.cast(values, CAST_OPTIONS)),
      ),
  });
};

export type TeamSetupForm = ReturnType<typeof useTeamSetupForm>;
