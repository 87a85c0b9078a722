import {
  CARD_COUNT_COLUMN_ID,
  resolveSort,
  sortRows,
  TEAM_COLUMN_ID,
  toggleSort,
} from '../../../src/domain/compiledSort';
import {compileTeamStats} from '../../../src/domain/compiledStats';
import {
  createCard,
  createField,
  createTeam,
  createTemplate,
} from '../../fakes/records';

const CLIMB = createField({id: 'climb', type: 'boolean'});
const POINTS = createField({id: 'points'});
const DEFENCE = createField({
  id: 'defence',
  type: 'single',
  options: ['Never', 'Sometimes', 'Always'],
});
const FIELDS = [CLIMB, POINTS, DEFENCE];

/** `answersByTeam` holds one answer to the sorted column per card. */
const sortTeamNumbers = (answersByTeam, sort) => {
  const rows = Object.entries(answersByTeam).map(([teamNumber, answers]) => ({
    team: createTeam({number: Number(teamNumber)}),
    ...compileTeamStats(
      answers.map(answer => createCard({values: {[sort.columnId]: answer}})),
      [createTemplate(FIELDS)],
    ),
  }));
  // Reversed, so that a stable sort alone cannot order ties by team number.
  return sortRows(rows.reverse(), sort, FIELDS).map(row => row.team.number);
};

describe('sortRows', () => {
  it.each([
    {
      title: 'sorts team numbers numerically',
      sort: {columnId: TEAM_COLUMN_ID},
      answers: {9: [], 254: [], 1000: []},
      asc: [9, 254, 1000],
      desc: [1000, 254, 9],
    },
    {
      title: 'sorts by card count, with unscouted teams last',
      sort: {columnId: CARD_COUNT_COLUMN_ID},
      answers: {1: [], 2: [0, 0], 3: [0]},
      asc: [3, 2, 1],
      desc: [2, 3, 1],
    },
    {
      title: 'sorts means numerically',
      sort: {columnId: 'points', statistic: 'mean'},
      answers: {1: [10], 2: [0, 18], 3: [-1]},
      asc: [3, 2, 1],
      desc: [1, 2, 3],
    },
    {
      title: 'sorts by max',
      sort: {columnId: 'points', statistic: 'max'},
      answers: {1: [10], 2: [0, 18]},
      asc: [1, 2],
      desc: [2, 1],
    },
    {
      title: 'keeps a missing figure after 0',
      sort: {columnId: 'points'},
      answers: {1: [undefined], 2: [], 3: [0], 4: [5]},
      asc: [3, 4, 1, 2],
      desc: [4, 3, 1, 2],
    },
    {
      title: 'breaks ties by the lowest team number',
      sort: {columnId: 'points'},
      answers: {9: [5], 10: [5]},
      asc: [9, 10],
      desc: [9, 10],
    },
    {
      title: 'sorts by percent yes',
      sort: {columnId: 'climb'},
      answers: {1: [], 2: [true], 3: [false], 4: [true, false]},
      asc: [3, 4, 2, 1],
      desc: [2, 4, 3, 1],
    },
    {
      title: 'sorts choices in option order',
      sort: {columnId: 'defence'},
      answers: {1: [], 2: ['Always'], 3: ['Never', 'Always'], 4: ['Never']},
      asc: [4, 3, 2, 1],
      desc: [2, 3, 4, 1],
    },
  ])('$title', ({sort, answers, asc, desc}) => {
    expect(sortTeamNumbers(answers, {...sort, direction: 'asc'})).toEqual(asc);
    expect(sortTeamNumbers(answers, {...sort, direction: 'desc'})).toEqual(
      desc,
    );
  });
});

describe('resolveSort', () => {
  it('defaults to the highest mean of the first number field', () => {
    expect(resolveSort(null, FIELDS)).toEqual({
      columnId: 'points',
      statistic: 'mean',
      direction: 'desc',
    });
  });

  it('falls back to the team number once the only number field is archived', () => {
    expect(
      resolveSort({columnId: 'points', direction: 'desc'}, [CLIMB]),
    ).toEqual({columnId: TEAM_COLUMN_ID, direction: 'asc'});
  });
});

describe('toggleSort', () => {
  it.each([
    ['asc', 'desc'],
    ['desc', 'asc'],
  ])('reverses the sorted column from %s to %s', (direction, expected) => {
    const sort = {columnId: 'climb', direction};

    expect(toggleSort(sort, {id: 'climb', field: CLIMB}).direction).toBe(
      expected,
    );
  });

  it.each([
    {id: TEAM_COLUMN_ID, direction: 'asc'},
    {id: CARD_COUNT_COLUMN_ID, direction: 'desc'},
    {id: 'climb', field: CLIMB, direction: 'desc'},
    {id: 'defence', field: DEFENCE, direction: 'asc'},
  ])('starts column $id in direction $direction', ({direction, ...column}) => {
    expect(toggleSort(resolveSort(null, FIELDS), column)).toEqual({
      columnId: column.id,
      direction,
    });
  });
});
