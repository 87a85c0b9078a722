import {groupEvents} from '../../../src/screens/Events/eventSections';
import {createEvent} from '../../fakes/records';

const TODAY = '2027-03-12';

const getSectionKeys = (title, events, followedKeys = []) =>
  groupEvents(events, new Set(followedKeys), TODAY)
    .find(section => section.title === title)
    .items.map(event => event.key);

const EVENTS = [
  ['undated', null, null],
  ['nextMonth', '2027-04-01', '2027-04-03'],
  ['startsTomorrow', '2027-03-13', '2027-03-14'],
  ['startsToday', TODAY, '2027-03-14'],
  ['endsToday', '2027-03-10', TODAY],
  ['lastMonth', '2027-02-01', '2027-02-03'],
  ['endedYesterday', '2027-03-09', '2027-03-11'],
].map(([key, startDate, endDate]) => createEvent({key, startDate, endDate}));

describe('groupEvents', () => {
  it('counts the first and the last day as current', () => {
    expect(getSectionKeys('Happening now', EVENTS)).toEqual([
      'endsToday',
      'startsToday',
    ]);
  });

  it('lists upcoming events by date, undated ones last', () => {
    expect(getSectionKeys('Upcoming', EVENTS)).toEqual([
      'startsTomorrow',
      'nextMonth',
      'undated',
    ]);
  });

  it('lists the most recent past event first', () => {
    expect(getSectionKeys('Past', EVENTS)).toEqual([
      'endedYesterday',
      'lastMonth',
    ]);
  });

  it('lists a followed event that has ended after the others', () => {
    expect(
      getSectionKeys('Following', EVENTS, ['lastMonth', 'nextMonth']),
    ).toEqual(['nextMonth', 'lastMonth']);
  });
});
