import {NavigationContainer} from '@react-navigation/native';
import type {ComponentType} from 'react';
import useAppState from 'react-native-appstate-hook';

import {BrandLayout} from '../components/BrandLayout';
import {DialogHost} from '../components/DialogHost';
import {useAppDispatch, useAppSelector} from '../hooks/storeHooks';
import {OwnerConflictScreen} from '../screens/OwnerConflict/OwnerConflictScreen';
import {ProfileLoadingScreen} from '../screens/ProfileLoading/ProfileLoadingScreen';
import {
  selectScoutTeamId,
  selectSessionStage,
  type SessionStage,
} from '../store/session/session.selectors';
import {resumeSync} from '../store/syncQueue/syncQueue.slice';
import {selectTeamColors} from '../store/workspace/workspace.selectors';
import {PaletteProvider} from '../theme/PaletteProvider';
import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

const STAGE_COMPONENTS: Record<SessionStage, ComponentType> = {
  restoring: BrandLayout,
  signedOut: SignedOutNavigator,
  ownerConflict: OwnerConflictScreen,
  loadingProfile: ProfileLoadingScreen,
  noTeam: SignedInNavigator,
  member: SignedInNavigator,
};

/** Chooses the navigator from the stored session, and applies the team's colours. */
export const Navigation = () => {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectSessionStage);
  const scoutTeamId = useAppSelector(selectScoutTeamId);
  const teamColors = useAppSelector(selectTeamColors);
  useAppState({onForeground: () => dispatch(resumeSync())});

  const StageComponent = STAGE_COMPONENTS[stage];
  return (
    <PaletteProvider {...teamColors}>
      {/* Dialogs render here, inside the store and the palette. */}
      <DialogHost>
        {/* The key discards the screens of the previous user or workspace. */}
        <NavigationContainer key={`${stage}/${scoutTeamId}`}>
          <StageComponent />
        </NavigationContainer>
      </DialogHost>
    </PaletteProvider>
  );
};
