import {ListPanel} from '../../components/ListPanel';
import {ListRow} from '../../components/ListRow';
import {ScreenScroll} from '../../components/ScreenScroll';
import {useAppSelector} from '../../hooks/storeHooks';
import {
  selectDirectoryStatus,
  selectSeasonEvents,
} from '../../store/directory/directory.selectors';
import {selectScoutTeam} from '../../store/workspace/workspace.selectors';
import type {ScreenProps} from '../../types/navigation';
import {joinDetails} from '../../utils/text';
import {ProfileButton} from '../shared/ProfileButton';
import {SignedInLayout} from '../shared/SignedInLayout';

export const EventsScreen = ({navigation}: ScreenProps<'Events'>) => {
  const scoutTeam = useAppSelector(selectScoutTeam);
  const events = useAppSelector(state =>
    selectSeasonEvents(state, selectDirectoryStatus(state)?.currentSeason),
  );
  return (
    <SignedInLayout
      title="Events"
      subtitle={joinDetails(scoutTeam?.name, scoutTeam?.teamNumber)}
      headerAction={<ProfileButton />}>
      <ScreenScroll>
        <ListPanel>
          {events.map(event => (
            <ListRow
              key={event.key}
              title={event.name}
              onPress={() =>
                navigation.navigate('EventDetail', {eventKey: event.key})
              }
            />
          ))}
        </ListPanel>
      </ScreenScroll>
    </SignedInLayout>
  );
};
