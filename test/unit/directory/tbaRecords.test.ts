import {ValidationError} from 'yup';

import {
  parseEvent,
  parseProfile,
  parseStatus,
  parseTeam,
  parseTeamKey,
} from '../../../functions/src/directory/tbaRecords';
import {createTbaEvent, createTbaTeam} from '../../support/tbaFixtures';

describe('parseStatus', () => {
  it('returns the season and the last team page', () => {
    expect(parseStatus({current_season: 2026, max_team_page: 22})).toEqual({
      season: 2026,
      maxTeamPage: 22,
    });
  });

  it.each([null, {current_season: 2026}, {max_team_page: 22}])(
    'rejects %j',
    record => {
      expect(() => parseStatus(record)).toThrow(ValidationError);
    },
  );
});

describe('parseEvent', () => {
  it('keeps the dates as strings', () => {
    expect(parseEvent(createTbaEvent())).toMatchObject({
      startDate: '2026-04-08',
      endDate: '2026-04-11',
    });
  });

  it.each([null, undefined, ' '])('converts the date %p to null', value => {
    const record = createTbaEvent({start_date: value, end_date: value});

    expect(parseEvent(record)).toMatchObject({startDate: null, endDate: null});
  });

  it('accepts a null location', () => {
    const record = createTbaEvent({
      city: null,
      state_prov: null,
      country: null,
    });

    expect(parseEvent(record)).toMatchObject({
      city: null,
      region: null,
      country: null,
    });
  });

  it.each([
    {key: '2026lake/teams/1'},
    {key: '..'},
    {key: null},
    {name: ' '},
    {year: '2026'},
    {city: 7},
    {start_date: '04/08/2026'},
    {start_date: '2026-04-08T00:00:00Z'},
    {end_date: '2026-02-30'},
    {end_date: 20260411},
  ])('rejects an event with %j', overrides => {
    expect(() => parseEvent(createTbaEvent(overrides))).toThrow(
      ValidationError,
    );
  });
});

describe('parseTeam', () => {
  it('uses the trimmed nickname as the name', () => {
    expect(parseTeam(createTbaTeam(12, {nickname: ' Owls '})).name).toBe(
      'Owls',
    );
  });

  it.each([null, undefined, ' '])(
    'names a team by its number when the nickname is %p',
    nickname => {
      expect(parseTeam(createTbaTeam(12, {nickname})).name).toBe('Team 12');
    },
  );

  it('converts a missing location to null', () => {
    expect(parseTeam({team_number: 12})).toMatchObject({
      city: null,
      region: null,
      country: null,
    });
  });

  it('links the trimmed website', () => {
    const record = createTbaTeam(12, {website: ' example.org '});

    expect(parseTeam(record).socialLinks).toEqual([
      {kind: 'website', url: 'http://example.org/'},
    ]);
  });

  it.each([null, '', 'Coming Soon'])(
    'has no link for the website %p',
    website => {
      expect(parseTeam(createTbaTeam(12, {website})).socialLinks).toEqual([]);
    },
  );

  it.each([1, 9970, 9999, 10234, 99999])(
    'accepts the number %d',
    teamNumber => {
      expect(parseTeam(createTbaTeam(teamNumber)).number).toBe(teamNumber);
    },
  );

  it.each([0, 1.5, 100000, '12', '1/2', null])(
    'rejects the number %p',
    teamNumber => {
      expect(() => parseTeam(createTbaTeam(teamNumber))).toThrow(
        ValidationError,
      );
    },
  );
});

describe('parseTeamKey', () => {
  it('returns the team number', () => {
    expect(parseTeamKey('frc10234')).toBe(10234);
  });

  it.each(['frc', 'frc0', 'frc12B', 'frc100000', '12', 12, null])(
    'rejects %p',
    teamKey => {
      expect(() => parseTeamKey(teamKey)).toThrow(ValidationError);
    },
  );
});

describe('parseProfile', () => {
  it.each([
    null,
    {type: 'github-profile', foreign_key: ''},
    {foreign_key: 'foxes'},
  ])('rejects %j', record => {
    expect(() => parseProfile(record)).toThrow(ValidationError);
  });
});
