import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import kebabCase from 'lodash/kebabCase';

import type {DirectoryResponses} from '../servers/directoryServer';
import {EVENTS, type FictionalEvent, SEASON} from './events';
import {type FictionalTeam, TEAMS} from './teams';

const TEAM_NUMBERS_PER_PAGE = 500;
const EVENT_DAY_COUNT = 3;

const SOCIAL_MEDIA_TYPE_SETS = [
  ['youtube-channel', 'instagram-profile', 'github-profile'],
  ['instagram-profile', 'twitter-profile'],
  ['facebook-profile', 'github-profile', 'gitlab-profile'],
  [],
];

const formatDayOffset = (dayOffset: number) =>
  lightFormat(addDays(new Date(), dayOffset), 'yyyy-MM-dd');

const getTeamKey = (team: FictionalTeam) => `frc${team.number}`;

const getTeamPage = (team: FictionalTeam) =>
  Math.floor(team.number / TEAM_NUMBERS_PER_PAGE);

const serializeEvent = (event: FictionalEvent) => ({
  key: event.key,
  name: event.name,
  city: event.city,
  state_prov: event.region,
  country: event.country,
  start_date: formatDayOffset(event.startOffset),
  end_date: formatDayOffset(event.startOffset + EVENT_DAY_COUNT - 1),
  year: SEASON,
});

const serializeTeam = (team: FictionalTeam) => ({
  key: getTeamKey(team),
  team_number: team.number,
  nickname: team.name,
  city: team.city,
  state_prov: team.region,
  country: 'USA',
  website: `https://${kebabCase(team.name)}.example`,
});

const serializeSocialMedia = (team: FictionalTeam, teamIndex: number) =>
  SOCIAL_MEDIA_TYPE_SETS[teamIndex % SOCIAL_MEDIA_TYPE_SETS.length]?.map(
    type => ({
      type,
      foreign_key: `pitcard-example-${team.number}`,
    }),
  );

/** Returns the fictional season, with its events placed around today's date. */
export const createSeasonResponses = () => {
  const maxTeamPage = Math.max(...TEAMS.map(getTeamPage));
  const responses: DirectoryResponses = {
    '/status': {current_season: SEASON, max_team_page: maxTeamPage},
    [`/events/${SEASON}`]: EVENTS.map(serializeEvent),
  };
  for (const {key, teamCount} of EVENTS) {
    const attendingTeams = TEAMS.slice(0, teamCount);
    responses[`/event/${key}/teams/keys`] = attendingTeams.map(getTeamKey);
  }
  for (let page = 0; page <= maxTeamPage; page++) {
    const pageTeams = TEAMS.filter(team => getTeamPage(team) === page);
    responses[`/teams/${SEASON}/${page}`] = pageTeams.map(serializeTeam);
  }
  for (const [index, team] of TEAMS.entries()) {
    responses[`/team/${getTeamKey(team)}/social_media`] = serializeSocialMedia(
      team,
      index,
    );
  }
  return responses;
};
