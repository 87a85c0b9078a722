import {useMemo, useState} from 'react';

import {Band} from '../../components/Band';
import {EmptyState} from '../../components/EmptyState';
import {ListPanel} from '../../components/ListPanel';
import {MenuRow} from '../../components/MenuRow';
import {ScreenList} from '../../components/ScreenList';
import {SearchField} from '../../components/SearchField';
import {showErrorToast} from '../../components/ToastHost';
import {useAppDispatch, useAppSelector} from '../../hooks/storeHooks';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDirectoryDownload} from '../../hooks/useDirectoryDownload';
import {
  selectDirectoryStatus,
  selectSeasonEvents,
} from '../../store/directory/directory.selectors';
import {
  cacheSeason,
  reloadDirectory,
} from '../../store/directory/directory.thunks';
import {selectFollowedEventKeys} from '../../store/followedEvents/followedEvents.selectors';
import {selectDrafts} from '../../store/scoutCards/scoutCards.selectors';
import {selectIsDownloadingDirectory} from '../../store/syncStatus/syncStatus.selectors';
import {selectScoutTeam} from '../../store/workspace/workspace.selectors';
import type {ScreenProps} from '../../types/navigation';
import {getTodayDate} from '../../utils/dates';
import {filterByQuery} from '../../utils/search';
import {joinDetails} from '../../utils/text';
import {DirectoryCredit} from '../shared/DirectoryCredit';
import {ProfileButton} from '../shared/ProfileButton';
import {SignedInLayout} from '../shared/SignedInLayout';
import {EventRow} from './EventRow';
import {groupEvents} from './eventSections';
import {NoEventsState} from './NoEventsState';
import {ResumeDraftRow} from './ResumeDraftRow';
import {SeasonSelector} from './SeasonSelector';
import {useSetupSteps} from './useSetupSteps';

export const EventsScreen = ({navigation}: ScreenProps<'Events'>) => {
  const dispatch = useAppDispatch();
  const scoutTeam = useAppSelector(selectScoutTeam);
  const status = useAppSelector(selectDirectoryStatus);
  const followedEventKeys = useAppSelector(selectFollowedEventKeys);
  const drafts = useAppSelector(selectDrafts);
  const setupSteps = useSetupSteps();
  const isSyncDownloading = useAppSelector(selectIsDownloadingDirectory);
  const [query, setQuery] = useState('');
  const [selectedSeason, setSelectedSeason] = useState<number | null>(null);

  const season = selectedSeason ?? status?.currentSeason;
  const events = useAppSelector(state => selectSeasonEvents(state, season));
  // Sync downloads the current season by itself.
  const seasonDownload = useDirectoryDownload(cacheSeason, selectedSeason);
  const reload = useAsyncAction(() =>
    dispatch(reloadDirectory(season)).catch(showErrorToast),
  );

  const today = getTodayDate();
  const sections = useMemo(() => {
    const matchingEvents = filterByQuery(
      events,
      query,
      event => `${event.name} ${event.city ?? ''}`,
    );
    return groupEvents(matchingEvents, followedEventKeys, today);
  }, [events, query, followedEventKeys, today]);

  const setupPanel = setupSteps.length > 0 && (
    <ListPanel title="Set up your team">
      {setupSteps.map(({screenName, ...rowProps}) => (
        <MenuRow
          key={screenName}
          {...rowProps}
          onPress={() => navigation.navigate(screenName)}
        />
      ))}
    </ListPanel>
  );
  const draftsPanel = drafts.length > 0 && (
    <ListPanel title="Unfinished cards">
      {drafts.map(draft => (
        <ResumeDraftRow key={draft.id} draft={draft} />
      ))}
    </ListPanel>
  );

  return (
    <SignedInLayout
      title="Events"
      subtitle={joinDetails(scoutTeam?.name, scoutTeam?.teamNumber)}
      headerAction={<ProfileButton />}>
      <ScreenList
        sections={sections}
        getKey={event => event.key}
        renderRow={event => <EventRow event={event} />}
        isRefreshing={reload.isRunning}
        onRefresh={reload.run}
        band={
          <Band>
            <SearchField
              placeholder="Search name or city"
              value={query}
              onChangeText={setQuery}
              filter={
                status && (
                  <SeasonSelector
                    season={selectedSeason ?? status.currentSeason}
                    seasons={status.seasons}
                    onChange={setSelectedSeason}
                  />
                )
              }
            />
          </Band>
        }
        header={
          query === '' &&
          (setupPanel || draftsPanel) && (
            <>
              {setupPanel}
              {draftsPanel}
            </>
          )
        }
        emptyState={
          events.length > 0 ? (
            <EmptyState
              icon="magnify"
              title="No event matches"
              message="Check the spelling, or try another season."
            />
          ) : (
            <NoEventsState
              isDownloading={
                isSyncDownloading ||
                seasonDownload.isDownloading ||
                reload.isRunning
              }
              onDownload={reload.run}
            />
          )
        }
        footer={<DirectoryCredit />}
      />
    </SignedInLayout>
  );
};
