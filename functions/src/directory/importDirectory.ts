import {openDirectoryStore} from './directoryStore';
import {importEvents} from './importEvents';
import {importSocialLinks} from './importSocialLinks';
import {importTeams} from './importTeams';
import {fetchJson, type TbaConfig} from './tbaClient';
import {parseStatus} from './tbaRecords';

interface ImportOptions extends TbaConfig {
  /**
   * Epoch milliseconds after which no team's social links are requested. Events
   * and teams are imported regardless.
   */
  deadline: number;
}

/**
 * Copies the current season from The Blue Alliance (TBA) to Firestore, and
 * deletes no document. Rejects on HTTP 401, and when `/status` is unavailable,
 * because the other request paths depend on its season.
 */
export const importDirectory = async ({deadline, ...config}: ImportOptions) => {
  const {season, maxTeamPage} = parseStatus(await fetchJson(config, '/status'));
  const store = await openDirectoryStore(season);

  // Teams precede events, so a client that reads an event can read its teams.
  const teams = await importTeams(config, store, season, maxTeamPage);
  await importEvents(config, store, season);
  // The season can change while no event or team does.
  await store.writeStatus();
  await importSocialLinks(config, store, teams, deadline);
};
