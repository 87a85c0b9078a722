import {object, ValidationError} from 'yup';

import {
  createUnlistedTeam,
  seasonSchema,
  TEAM_NUMBER_MAX,
  teamNumberSchema,
  type DirectoryEvent,
  type DirectoryTeam,
  type SocialLink,
} from '../../../src/domain/directory';
import {
  createIntegerSchema,
  idSchema,
  trimmedStringSchema,
} from '../../../src/domain/schemaPrimitives';
import {createProfileLink, createWebsiteLink} from './socialLinks';

// Each parser throws a `ValidationError` for a malformed record.

type EventDetails = Omit<DirectoryEvent, 'teamNumbers' | 'updatedAt'>;

const TEAM_PAGE_SIZE = 500;

const nullableTextSchema = trimmedStringSchema
  .transform((value: unknown) => (value === '' ? null : value))
  .nullable()
  .default(null);

// The round trip rejects 30 February, which `Date` converts to a day in March.
const isCalendarDate = (text: string) =>
  new Date(text).toJSON() === `${text}T00:00:00.000Z`;

const calendarDateSchema = nullableTextSchema.test(
  'calendar-date',
  '${path} must be a yyyy-mm-dd date',
  text => text === null || isCalendarDate(text),
);

const locationSchema = object({
  city: nullableTextSchema,
  state_prov: nullableTextSchema,
  country: nullableTextSchema,
});

const statusSchema = object({
  current_season: seasonSchema,
  max_team_page: createIntegerSchema(
    0,
    Math.ceil(TEAM_NUMBER_MAX / TEAM_PAGE_SIZE),
  ),
});

const eventSchema = locationSchema.shape({
  key: idSchema,
  name: trimmedStringSchema.required(),
  start_date: calendarDateSchema,
  end_date: calendarDateSchema,
  year: seasonSchema,
});

const teamSchema = locationSchema.shape({
  team_number: teamNumberSchema,
  nickname: nullableTextSchema,
  website: nullableTextSchema,
});

const teamKeySchema = trimmedStringSchema.matches(/^frc\d+$/).required();

const profileSchema = object({
  type: trimmedStringSchema.required(),
  foreign_key: trimmedStringSchema.required(),
});

export const parseStatus = (record: unknown) => {
  // The schema's own message is written for forms, and names no field.
  if (!statusSchema.isValidSync(record, {strict: true})) {
    throw new ValidationError(
      `/status has no valid current_season or max_team_page: ${JSON.stringify(record)}`,
    );
  }
  return {season: record.current_season, maxTeamPage: record.max_team_page};
};

export const parseEvent = (record: unknown): EventDetails => {
  const event = eventSchema.validateSync(record);
  return {
    key: event.key,
    name: event.name,
    city: event.city,
    region: event.state_prov,
    country: event.country,
    startDate: event.start_date,
    endDate: event.end_date,
    season: event.year,
  };
};

export const parseTeam = (record: unknown): DirectoryTeam => {
  const team = teamSchema.validateSync(record);
  const websiteLink = team.website && createWebsiteLink(team.website);
  return {
    number: team.team_number,
    // The record's own `name` is a sponsor list.
    name: team.nickname ?? createUnlistedTeam(team.team_number).name,
    city: team.city,
    region: team.state_prov,
    country: team.country,
    socialLinks: websiteLink ? [websiteLink] : [],
  };
};

export const parseTeamKey = (record: unknown): number =>
  teamNumberSchema.validateSync(
    Number(teamKeySchema.validateSync(record).replace('frc', '')),
  );

export const parseProfile = (record: unknown): SocialLink | null => {
  const profile = profileSchema.validateSync(record);
  return createProfileLink(profile.type, profile.foreign_key);
};
