import type {DirectoryEvent, DirectoryTeam} from '../../src/domain/directory';
import {
  FIELD_DEFAULTS,
  type FieldDef,
  type FieldTemplate,
} from '../../src/domain/fieldTemplate';
import type {Photo} from '../../src/domain/photo';
import type {ScoutCard} from '../../src/domain/scoutCard';

export const SCOUT_TEAM_ID = 'workspace-1';
export const SEASON = 2027;
export const EVENT_KEY = '2027harbor';
export const TEAM_NUMBER = 254;

const createAccount = (id: string, displayName: string) => ({
  id,
  email: `${id}@school.example`,
  displayName,
});

export type FakeAccount = ReturnType<typeof createAccount>;

export const ADMIN = createAccount('admin', 'Ada Admin');
export const SCOUT = createAccount('scout', 'Sam Scout');
export const SECOND_SCOUT = createAccount('second-scout', 'Riley Scout');
/** Has no workspace. */
export const NEW_USER = createAccount('new-user', 'Noa New');

let lastId = 0;
const generateId = (prefix: string) => `${prefix}-${++lastId}`;

export const createField = (overrides: Partial<FieldDef> = {}): FieldDef => ({
  ...FIELD_DEFAULTS,
  id: generateId('field'),
  label: 'Auto points',
  type: 'counter',
  options: [],
  optionIds: (overrides.options ?? []).map(
    (_option, index) => `option-${index}`,
  ),
  order: 0,
  ...overrides,
});

export const createTemplate = (
  fields: FieldDef[],
  version = 1,
): FieldTemplate => ({
  id: `template-${version}`,
  scoutTeamId: SCOUT_TEAM_ID,
  version,
  publishedAt: Date.now(),
  fields: fields.map((field, order) => ({...field, order})),
});

export const createCard = (overrides: Partial<ScoutCard> = {}): ScoutCard => ({
  id: generateId('card'),
  scoutTeamId: SCOUT_TEAM_ID,
  eventKey: EVENT_KEY,
  teamNumber: TEAM_NUMBER,
  templateId: 'template-1',
  templateVersion: 1,
  values: {},
  authorId: SCOUT.id,
  createdAt: Date.now(),
  updatedAt: Date.now(),
  deleted: false,
  ...overrides,
});

export const createPhoto = (overrides: Partial<Photo> = {}): Photo => ({
  id: generateId('photo'),
  scoutTeamId: SCOUT_TEAM_ID,
  teamNumber: TEAM_NUMBER,
  season: SEASON,
  eventKey: EVENT_KEY,
  tag: 'robot',
  caption: '',
  remoteKey: null,
  width: 1600,
  height: 1200,
  takenAt: Date.now(),
  updatedAt: Date.now(),
  authorId: SCOUT.id,
  deleted: false,
  ...overrides,
});

export const createEvent = (
  overrides: Partial<DirectoryEvent> = {},
): DirectoryEvent => ({
  key: EVENT_KEY,
  name: 'Harbor City Regional',
  city: 'Tacoma',
  region: 'WA',
  country: 'USA',
  startDate: '2027-03-11',
  endDate: '2027-03-13',
  season: SEASON,
  teamNumbers: [TEAM_NUMBER, 618],
  updatedAt: 1,
  ...overrides,
});

export const createTeam = (
  overrides: Partial<DirectoryTeam> = {},
): DirectoryTeam => ({
  number: TEAM_NUMBER,
  name: 'Blue Comets',
  city: 'San Jose',
  region: 'California',
  country: 'USA',
  socialLinks: [],
  ...overrides,
});
