import {Buffer} from 'node:buffer';

import Papa from 'papaparse';

import {compileTeamStats} from '../../../src/domain/compiledStats';
import {createCardsCsv} from '../../../src/utils/cardsCsv';
import {createCsvFileName} from '../../../src/utils/csv';
import {createTableCsv} from '../../../src/utils/tableCsv';
import {
  createCard,
  createField,
  createTeam,
  createTemplate,
  SCOUT,
} from '../../fakes/records';

const NOTES = createField({id: 'notes', label: 'Notes', type: 'longText'});
const POINTS = createField({id: 'points', label: 'Points'});
const CLIMB = createField({id: 'climb', label: 'Climb', type: 'boolean'});
const ZONES = createField({
  id: 'zones',
  label: 'Zones',
  type: 'multi',
  options: ['Near, left', 'Far'],
});

const parseCsv = (csv: string) => {
  const {data, errors} = Papa.parse(csv, {header: true, delimiter: ','});
  expect(errors).toEqual([]);
  return data;
};

const exportCards = (
  cards,
  templates = [createTemplate([NOTES, POINTS, CLIMB, ZONES])],
) =>
  createCardsCsv({
    cards: cards.map(card => createCard(card)),
    templates,
    teams: [createTeam()],
    memberships: [{userId: SCOUT.id, displayName: SCOUT.displayName}],
  });

describe('createCardsCsv', () => {
  it('starts with a UTF-8 byte order mark', () => {
    expect(Buffer.from(exportCards([])).toString('hex')).toMatch(/^efbbbf/);
  });

  it("writes a card's details and each answer in its own cell", () => {
    const card = {
      createdAt: new Date(2027, 2, 12, 9, 5).getTime(),
      updatedAt: new Date(2027, 2, 12, 14, 30).getTime(),
      values: {notes: 'Fast', points: 0, climb: false, zones: ZONES.options},
    };

    expect(parseCsv(exportCards([card]))).toEqual([
      {
        Team: '254',
        'Team name': 'Blue Comets',
        Scout: 'Sam Scout',
        Created: '2027-03-12 09:05:00',
        Updated: '2027-03-12 14:30:00',
        'Template version': '1',
        Notes: 'Fast',
        Points: '0',
        Climb: 'No',
        Zones: 'Near, left; Far',
      },
    ]);
  });

  it.each([
    'fast, agile',
    'a "tall" arm',
    'one\ntwo\r\nthree',
    'Équipe São João',
    '🤖🔥',
    'a = b - c',
  ])('round-trips the text %j', notes => {
    const csv = exportCards([{values: {notes, points: 7}}]);

    expect(parseCsv(csv)).toMatchObject([{Notes: notes, Points: '7'}]);
  });

  it.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '=1+1\nsecond line',
    '-\n',
    '\t=1',
    '\n=1',
    ' =1',
    '＝1',
  ])('escapes the formula prefix of %j', notes => {
    const csv = exportCards([{values: {notes}}]);

    expect(parseCsv(csv)).toMatchObject([{Notes: `'${notes}`}]);
  });

  it('escapes a formula prefix in a header', () => {
    const csv = exportCards(
      [{values: {points: 1}}],
      [createTemplate([{...POINTS, label: '=A1'}])],
    );

    expect(parseCsv(csv)).toMatchObject([{"'=A1": '1'}]);
  });

  it('keeps a negative number a number', () => {
    expect(exportCards([{values: {points: -3}}])).toContain(',-3,');
  });

  it('writes one column per field id, with the newest label and option text', () => {
    const templates = [
      createTemplate([ZONES]),
      createTemplate(
        [{...ZONES, label: 'Range', options: ['Short', 'Long']}],
        2,
      ),
    ];
    const cards = [
      {values: {zones: ['Far']}},
      {templateId: 'template-2', values: {zones: ['Short']}},
    ];

    const csv = exportCards(cards, templates);

    expect(parseCsv(csv)).toMatchObject([{Range: 'Long'}, {Range: 'Short'}]);
    expect(csv).not.toContain('Zones');
  });

  it('includes an archived field', () => {
    const templates = [
      createTemplate([POINTS]),
      createTemplate([{...POINTS, archived: true}, CLIMB], 2),
    ];

    expect(
      parseCsv(exportCards([{values: {points: 4}}], templates)),
    ).toMatchObject([{'Points (archived)': '4'}]);
  });

  it('orders cards by team, and then oldest first', () => {
    const cards = [
      {teamNumber: 1000, createdAt: 1, values: {points: 3}},
      {createdAt: 3, values: {points: 2}},
      {createdAt: 2, values: {points: 1}},
    ];

    expect(parseCsv(exportCards(cards)).map(row => row.Points)).toEqual([
      '1',
      '2',
      '3',
    ]);
  });

  it('omits a deleted card', () => {
    expect(parseCsv(exportCards([{deleted: true}]))).toEqual([]);
  });

  it('credits an author without a membership as a former member', () => {
    expect(parseCsv(exportCards([{authorId: 'removed'}]))).toMatchObject([
      {Scout: 'Former member'},
    ]);
  });

  it.each([null, {notes: {}, points: '7', climb: 1, zones: 'Far'}])(
    'leaves the malformed values %j empty',
    values => {
      expect(parseCsv(exportCards([{values}]))).toMatchObject([
        {Notes: '', Points: '', Climb: '', Zones: ''},
      ]);
    },
  );

  it('leaves a timestamp outside the range of Date empty', () => {
    const csv = exportCards([{createdAt: Number.MAX_SAFE_INTEGER}]);

    expect(parseCsv(csv)).toMatchObject([{Created: ''}]);
  });
});

describe('createTableCsv', () => {
  const fields = [POINTS, CLIMB, ZONES];
  const exportTeam = (team, cards) => {
    const stats = compileTeamStats(cards, [createTemplate(fields)]);
    return parseCsv(createTableCsv([{team, ...stats}], fields));
  };

  it('writes each statistic in its own cell', () => {
    const cards = [
      createCard({values: {points: -3, climb: true, zones: ZONES.options}}),
      createCard({values: {points: -2, climb: false}}),
      createCard(),
    ];

    expect(exportTeam(createTeam(), cards)).toEqual([
      {
        Team: '254',
        'Team name': 'Blue Comets',
        Cards: '3',
        'Points (mean)': '-2.5',
        'Points (max)': '-2',
        'Points (answers)': '2',
        'Climb (% yes)': '50',
        'Zones (most common)': 'Near, left; Far',
      },
    ]);
  });

  it('leaves the figures of a team without cards empty', () => {
    expect(exportTeam(createTeam(), [])).toMatchObject([
      {
        Cards: '0',
        'Points (mean)': '',
        'Points (max)': '',
        'Climb (% yes)': '',
      },
    ]);
  });

  it('escapes a formula prefix in a team name', () => {
    expect(exportTeam(createTeam({name: '@Robots'}), [])).toMatchObject([
      {'Team name': "'@Robots"},
    ]);
  });
});

describe('createCsvFileName', () => {
  it('drops slashes and other punctuation', () => {
    expect(createCsvFileName('2027 Montréal / Laval: "Final"', 'table')).toBe(
      '2027-montreal-laval-final-table.csv',
    );
  });

  it('stays within 255 bytes', () => {
    const fileName = createCsvFileName('機'.repeat(124), 'cards');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });
});
