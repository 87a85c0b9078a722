type EventRow = [
  key: string,
  name: string,
  city: string,
  region: string,
  /** The first day, in days from today. */
  startOffset: number,
  teamCount: number,
  country?: string,
];

export const SEASON = new Date().getFullYear();

/** Runs today, and every fictional team attends it. */
export const CURRENT_EVENT = {key: 'harborcity', name: 'Harbor City Regional'};
export const UPCOMING_EVENT = {key: 'highdesert', name: 'High Desert Regional'};

// The dates move with the clock. The keys hold no date, so that saved cards stay
// attached to their events.
const EVENT_ROWS: EventRow[] = [
  ['redwood', 'Redwood Regional', 'Eureka', 'CA', -29, 24],
  ['granite', 'Granite State District Event', 'Concord', 'NH', -22, 20],
  ['montreal', 'Festival de Montréal', 'Montréal', 'QC', -15, 26, 'Canada'],
  ['bluegrass', 'Bluegrass Regional', 'Lexington', 'KY', -8, 30],
  [CURRENT_EVENT.key, CURRENT_EVENT.name, 'Tacoma', 'WA', -1, 40],
  ['lakeshore', 'Lakeshore Regional', 'Duluth', 'MN', 6, 32],
  ['norte', 'Regional del Norte', 'Monterrey', 'NL', 6, 28, 'Mexico'],
  ['rivervalley', 'River Valley District Event', 'Lansing', 'MI', 7, 24],
  ['gulfcoast', 'Gulf Coast Regional', 'Mobile', 'AL', 13, 30],
  ['prairie', 'Prairie Regional', 'Wichita', 'KS', 14, 22],
  [UPCOMING_EVENT.key, UPCOMING_EVENT.name, 'Boise', 'ID', 20, 34],
  ['blueridge', 'Blue Ridge Regional', 'Roanoke', 'VA', 27, 26],
  ['championship', 'Continental Championship', 'Denver', 'CO', 41, 0],
];

export const EVENTS = EVENT_ROWS.map(
  ([key, name, city, region, startOffset, teamCount, country = 'USA']) => ({
    key,
    name,
    city,
    region,
    country,
    startOffset,
    teamCount,
  }),
);

export type FictionalEvent = (typeof EVENTS)[number];
