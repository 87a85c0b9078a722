import {createIntegerSchema} from './schemaPrimitives';

export interface Location {
  city: string | null;
  region: string | null;
  country: string | null;
}

export interface DirectoryEvent extends Location {
  key: string;
  name: string;
  /** A `yyyy-mm-dd` calendar date, local to the venue. */
  startDate: string | null;
  endDate: string | null;
  season: number;
  teamNumbers: number[];
  updatedAt: number;
}

export type SocialLinkKind =
  'website' | 'youtube' | 'instagram' | 'x' | 'facebook' | 'github' | 'other';

export interface SocialLink {
  kind: SocialLinkKind;
  url: string;
}

export interface DirectoryTeam extends Location {
  number: number;
  name: string;
  socialLinks: SocialLink[];
}

export interface DirectoryStatus {
  currentSeason: number;
  seasons: number[];
  /** Changes only when a refresh changes an event or a team. */
  updatedAt: number;
}

export const TEAM_NUMBER_MAX = 99999;

export const teamNumberSchema = createIntegerSchema(
  1,
  TEAM_NUMBER_MAX,
  `Enter a team number from 1 to ${TEAM_NUMBER_MAX}.`,
);

export const seasonSchema = createIntegerSchema(1992, 9999);

/** Describes a team that the directory does not list, or has not delivered. */
export const createUnlistedTeam = (teamNumber: number): DirectoryTeam => ({
  number: teamNumber,
  name: `Team ${teamNumber}`,
  city: null,
  region: null,
  country: null,
  socialLinks: [],
});
