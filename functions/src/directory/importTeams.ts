import isEqual from 'lodash/isEqual';
import reject from 'lodash/reject';

import type {DirectoryTeam} from '../../../src/domain/directory';
import type {DirectoryStore} from './directoryStore';
import {fetchRecords} from './fetchRecords';
import {isWebsiteLink} from './socialLinks';
import type {TbaConfig} from './tbaClient';
import {parseTeam} from './tbaRecords';

const importTeamPage = async (
  config: TbaConfig,
  store: DirectoryStore,
  path: string,
) => {
  const {items} = await fetchRecords(config, path, parseTeam);
  const storedTeams = await store.readTeams(items);
  const teams = items.map((team, index) => ({
    ...team,
    // A page has only the website; `importSocialLinks` updates the other links.
    socialLinks: [
      ...team.socialLinks,
      ...reject(storedTeams[index]?.socialLinks, isWebsiteLink),
    ],
  }));
  await store.writeTeams(
    teams.filter((team, index) => !isEqual(team, storedTeams[index])),
  );
  return teams;
};

/** Resolves to the teams of `season`, as stored. */
export const importTeams = async (
  config: TbaConfig,
  store: DirectoryStore,
  season: number,
  maxTeamPage: number,
) => {
  const teams: DirectoryTeam[] = [];
  // A page is a range of team numbers, so an empty page does not end the list.
  for (let page = 0; page <= maxTeamPage; page++) {
    const path = `/teams/${season}/${page}`;
    teams.push(...(await importTeamPage(config, store, path)));
  }
  return teams;
};
