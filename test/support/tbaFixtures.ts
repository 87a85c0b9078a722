export const createTbaEvent = (overrides = {}) => ({
  key: '2026lake',
  name: 'Lakeside Regional',
  city: 'Duluth',
  state_prov: 'MN',
  country: 'USA',
  start_date: '2026-04-08',
  end_date: '2026-04-11',
  year: 2026,
  ...overrides,
});

export const createTbaTeam = (teamNumber, overrides = {}) => ({
  key: `frc${teamNumber}`,
  team_number: teamNumber,
  nickname: 'Gear Foxes',
  name: 'Example Tools/Example Motors&Harbor High School',
  city: 'Thunder Bay',
  state_prov: 'Ontario',
  country: 'Canada',
  website: null,
  ...overrides,
});
