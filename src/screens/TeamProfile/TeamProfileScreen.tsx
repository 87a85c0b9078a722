import {useMemo} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {ScreenList} from '../../components/ScreenList';
import type {CardDraft, ScoutCard} from '../../domain/scoutCard';
import {useAppSelector} from '../../hooks/storeHooks';
import {useDirectoryDownload} from '../../hooks/useDirectoryDownload';
import {
  selectEvent,
  selectTeam,
} from '../../store/directory/directory.selectors';
import {cacheTeam} from '../../store/directory/directory.thunks';
import {
  selectDrafts,
  selectTeamCards,
} from '../../store/scoutCards/scoutCards.selectors';
import type {ScreenProps} from '../../types/navigation';
import {formatTimestamp} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {DraftRow} from '../shared/DraftRow';
import {SignedInLayout} from '../shared/SignedInLayout';
import {CardRow} from './CardRow';
import {RobotPanel} from './robot/RobotPanel';
import {TeamActions} from './TeamActions';
import {TeamBand} from './TeamBand';

const isSavedCard = (item: CardDraft | ScoutCard) => 'deleted' in item;

export const TeamProfileScreen = ({
  navigation,
  route,
}: ScreenProps<'TeamProfile'>) => {
  const {eventKey, teamNumber} = route.params;
  const event = useAppSelector(state => selectEvent(state, eventKey));
  const team = useAppSelector(state => selectTeam(state, teamNumber));
  const cards = useAppSelector(state =>
    selectTeamCards(state, eventKey, teamNumber),
  );
  const drafts = useAppSelector(selectDrafts);
  // The event's own teams download with the event.
  useDirectoryDownload(
    cacheTeam,
    event?.teamNumbers.includes(teamNumber) ? null : teamNumber,
  );

  const sections = useMemo(() => {
    const teamDrafts = drafts.filter(
      draft => draft.eventKey === eventKey && draft.teamNumber === teamNumber,
    );
    return [{title: 'Scout cards', items: [...teamDrafts, ...cards]}];
  }, [drafts, cards, eventKey, teamNumber]);

  const renderRow = (item: CardDraft | ScoutCard) =>
    isSavedCard(item) ? (
      <CardRow card={item} />
    ) : (
      <DraftRow
        draft={item}
        title={joinDetails('You', formatTimestamp(item.updatedAt))}
        onPress={() =>
          navigation.navigate('CardEditor', {
            eventKey,
            teamNumber,
            cardId: item.id,
          })
        }
      />
    );

  return (
    <SignedInLayout title={`Team ${teamNumber}`} subtitle={event?.name}>
      <ScreenList
        sections={sections}
        // A draft of an edit has the id of its card.
        getKey={item => (isSavedCard(item) ? item.id : `draft:${item.id}`)}
        renderRow={renderRow}
        band={<TeamBand team={team} />}
        header={
          event && <RobotPanel season={event.season} teamNumber={teamNumber} />
        }
        emptyState={
          <EmptyState
            icon="clipboard-text-outline"
            title="No scout cards yet"
            message="Tap New scout card to record the first one at this event."
          />
        }
      />
      <TeamActions
        eventKey={eventKey}
        teamNumber={teamNumber}
        season={event?.season}
      />
    </SignedInLayout>
  );
};
