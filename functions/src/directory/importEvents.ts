import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type {DirectoryEvent} from '../../../src/domain/directory';
import type {DirectoryStore} from './directoryStore';
import {fetchRecords} from './fetchRecords';
import type {TbaConfig} from './tbaClient';
import {parseEvent, parseTeamKey} from './tbaRecords';

// Each event costs a request; an interrupted run loses at most one batch.
const EVENT_BATCH_SIZE = 50;

const fetchTeamNumbers = async (
  config: TbaConfig,
  eventKey: string,
  storedTeamNumbers: number[] = [],
) => {
  const {items, isComplete} = await fetchRecords(
    config,
    `/event/${eventKey}/teams/keys`,
    parseTeamKey,
  );
  // Only a complete, non-empty list shows that a stored team has withdrawn.
  const isAuthoritative = isComplete && items.length > 0;
  return sortBy(union(items, isAuthoritative ? [] : storedTeamNumbers));
};

export const importEvents = async (
  config: TbaConfig,
  store: DirectoryStore,
  season: number,
) => {
  const {items} = await fetchRecords(config, `/events/${season}`, parseEvent);

  for (const batch of chunk(items, EVENT_BATCH_SIZE)) {
    const storedEvents = await store.readEvents(batch);
    const changedEvents: DirectoryEvent[] = [];
    for (const [index, details] of batch.entries()) {
      const storedEvent = storedEvents[index];
      const teamNumbers = await fetchTeamNumbers(
        config,
        details.key,
        storedEvent?.teamNumbers,
      );
      const event = {...details, teamNumbers};
      if (!isEqual(event, omit(storedEvent, 'updatedAt'))) {
        changedEvents.push({...event, updatedAt: Date.now()});
      }
    }
    await store.writeEvents(changedEvents);
  }
};
