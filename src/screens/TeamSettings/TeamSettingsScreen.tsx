import {LoadingState} from '../../components/LoadingState';
import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector} from '../../hooks/storeHooks';
import {selectScoutTeam} from '../../store/workspace/workspace.selectors';
import {joinDetails} from '../../utils/text';
import {OfflineBanner} from '../shared/account/OfflineBanner';
import {SignedInLayout} from '../shared/SignedInLayout';
import {TeamSettings} from './TeamSettings';

export const TeamSettingsScreen = () => {
  const scoutTeam = useAppSelector(selectScoutTeam);
  return (
    <SignedInLayout
      title="Team settings"
      subtitle={joinDetails(scoutTeam?.name, scoutTeam?.teamNumber)}>
      {scoutTeam ? (
        <TeamSettings scoutTeam={scoutTeam} />
      ) : (
        <ScreenScroll>
          <OfflineBanner />
          <LoadingState message="Loading your team…" />
        </ScreenScroll>
      )}
    </SignedInLayout>
  );
};
