import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import type {DirectoryTeam} from '../../../src/domain/directory';
import type {DirectoryStore} from './directoryStore';
import {fetchRecords} from './fetchRecords';
import {isWebsiteLink} from './socialLinks';
import type {TbaConfig} from './tbaClient';
import {parseProfile} from './tbaRecords';

// A batch with a change makes clients download again, so batches are large.
const TEAM_BATCH_SIZE = 400;

const fetchSocialLinks = async (config: TbaConfig, team: DirectoryTeam) => {
  const {items, isComplete} = await fetchRecords(
    config,
    `/team/frc${team.number}/social_media`,
    parseProfile,
  );
  const [websiteLinks, storedProfileLinks] = partition(
    team.socialLinks,
    isWebsiteLink,
  );
  // Only a complete list shows that a stored profile was removed.
  const profileLinks = unionBy(
    compact(items),
    isComplete ? [] : storedProfileLinks,
    'url',
  );
  // Sorted, so that a reordered response is not a change.
  return [...websiteLinks, ...sortBy(profileLinks, 'kind', 'url')];
};

/**
 * The API has no bulk request, so one run may not reach every team before
 * `deadline`. Each run starts where the previous one stopped, and wraps around.
 */
export const importSocialLinks = async (
  config: TbaConfig,
  store: DirectoryStore,
  teams: DirectoryTeam[],
  deadline: number,
) => {
  const {resumeTeamNumber} = store.getStatus();
  const orderedTeams = partition(
    sortBy(teams, 'number'),
    team => team.number >= resumeTeamNumber,
  ).flat();

  for (const batch of chunk(orderedTeams, TEAM_BATCH_SIZE)) {
    const changedTeams: DirectoryTeam[] = [];
    for (const team of batch) {
      if (Date.now() >= deadline) {
        await store.writeTeams(changedTeams);
        await store.writeStatus({resumeTeamNumber: team.number});
        return;
      }
      const socialLinks = await fetchSocialLinks(config, team);
      if (!isEqual(socialLinks, team.socialLinks)) {
        changedTeams.push({...team, socialLinks});
      }
    }
    await store.writeTeams(changedTeams);
  }
};
