import {type ReactNode, useMemo, useState} from 'react';

import {Band} from '../../components/Band';
import {Button} from '../../components/Button';
import {ChoiceChip} from '../../components/ChoiceChip';
import {Panel} from '../../components/Panel';
import {ScreenList} from '../../components/ScreenList';
import {SearchField} from '../../components/SearchField';
import {type DirectoryTeam, teamNumberSchema} from '../../domain/directory';
import {useAppSelector} from '../../hooks/storeHooks';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {selectEventTeams} from '../../store/directory/eventTeams.selectors';
import {selectEventCardsByTeam} from '../../store/scoutCards/scoutCards.selectors';
import {filterByQuery} from '../../utils/search';
import {CoverageBand} from './CoverageBand';
import {NoTeamsState} from './NoTeamsState';
import {TeamDownloadBanner} from './TeamDownloadBanner';
import {TeamRow} from './TeamRow';

/** Returns `query` as a team number when no team in `teams` has it. */
const findUnlistedNumber = (query: string, teams: DirectoryTeam[]) => {
  const teamNumber = Number(query);
  const isTeamNumber =
    /^\s*\d+\s*$/.test(query) && teamNumberSchema.isValidSync(teamNumber);
  return isTeamNumber && !teams.some(team => team.number === teamNumber)
    ? teamNumber
    : null;
};

interface Props {
  eventKey: string;
  viewSwitch: ReactNode;
}

export const TeamsView = ({eventKey, viewSwitch}: Props) => {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [isHidingScouted, setHidingScouted] = useState(false);
  const teams = useAppSelector(state => selectEventTeams(state, eventKey));
  const hiddenTeams = useAppSelector(state =>
    isHidingScouted ? selectEventCardsByTeam(state, eventKey) : null,
  );

  const sections = useMemo(() => {
    const matchingTeams = filterByQuery(
      teams,
      query,
      team => `${team.number} ${team.name}`,
    );
    return [
      {items: matchingTeams.filter(team => !hiddenTeams?.has(team.number))},
    ];
  }, [teams, query, hiddenTeams]);
  const unlistedNumber = findUnlistedNumber(query, teams);

  return (
    <ScreenList
      sections={sections}
      getKey={team => String(team.number)}
      renderRow={team => <TeamRow eventKey={eventKey} team={team} />}
      // Without the figures, the results fit above the keyboard.
      band={query === '' ? <CoverageBand eventKey={eventKey} /> : <Band />}
      header={
        <>
          {viewSwitch}
          <SearchField
            placeholder="Number or name"
            value={query}
            onChangeText={setQuery}
            filter={
              <ChoiceChip
                role="checkbox"
                label="Not scouted"
                isSelected={isHidingScouted}
                onPress={() => setHidingScouted(!isHidingScouted)}
              />
            }
          />
          <TeamDownloadBanner eventKey={eventKey} />
        </>
      }
      emptyState={
        unlistedNumber === null && (
          <NoTeamsState
            hasTeams={teams.length > 0}
            isSearching={query.trim() !== ''}
          />
        )
      }
      footer={
        unlistedNumber !== null && (
          <Panel title={`Team ${unlistedNumber} isn't on the list`}>
            <Button
              label={`Scout team ${unlistedNumber}`}
              icon="plus"
              variant="tonal"
              onPress={() =>
                navigation.navigate('TeamProfile', {
                  eventKey,
                  teamNumber: unlistedNumber,
                })
              }
            />
          </Panel>
        )
      }
    />
  );
};
