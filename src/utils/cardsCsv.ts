import {formatISO9075} from 'date-fns/formatISO9075';
import {isValid} from 'date-fns/isValid';
import at from 'lodash/at';
import sortBy from 'lodash/sortBy';

import type {DirectoryTeam} from '../domain/directory';
import {type FieldHistory, getFieldHistories} from '../domain/fieldHistory';
import type {FieldTemplate} from '../domain/fieldTemplate';
import type {ScoutCard} from '../domain/scoutCard';
import {FORMER_MEMBER_NAME, type Membership} from '../domain/scoutTeam';
import {
  isIntegerAnswer,
  readAnswer,
  readOptionIndexes,
} from '../domain/storedAnswer';
import {createOptionsCell, type CsvCell, serializeCsv} from './csv';

const CARD_HEADERS = [
  'Team',
  'Team name',
  'Scout',
  'Created',
  'Updated',
  'Template version',
];

/** Spreadsheets read "2027-03-12 10:14:00" as a date in every locale. The time is local. */
const createTimeCell = (timestamp: number) =>
  isValid(timestamp) ? formatISO9075(timestamp) : null;

/** An answer that the statistics ignore is empty here too, so that both exports agree. */
const createAnswerCell = (card: ScoutCard, history: FieldHistory): CsvCell => {
  const answer = readAnswer(card, history.field.id);
  switch (history.field.type) {
    case 'counter':
    case 'rating':
      return isIntegerAnswer(answer) ? answer : null;
    case 'boolean':
      if (typeof answer !== 'boolean') {
        return null;
      }
      return answer ? 'Yes' : 'No';
    case 'single':
    case 'multi':
      return createOptionsCell(
        at(history.options, readOptionIndexes(card, history)),
      );
    case 'shortText':
    case 'longText':
      return typeof answer === 'string' ? answer : null;
  }
};

interface CardsCsvInput {
  cards: ScoutCard[];
  templates: FieldTemplate[];
  teams: DirectoryTeam[];
  memberships: Membership[];
}

/** Returns one line per card, by team and then oldest first, with one column per field id. */
export const createCardsCsv = ({
  cards,
  templates,
  teams,
  memberships,
}: CardsCsvInput) => {
  const histories = sortBy(
    getFieldHistories(templates),
    ({field}) => field.archived,
  );
  const fieldHeaders = histories.map(({field}) =>
    field.archived ? `${field.label} (archived)` : field.label,
  );
  const teamNames = new Map(teams.map(team => [team.number, team.name]));
  const authorNames = new Map(
    memberships.map(member => [member.userId, member.displayName]),
  );
  const sortedCards = sortBy(
    cards.filter(card => !card.deleted),
    ['teamNumber', 'createdAt'],
  );

  return serializeCsv([
    [...CARD_HEADERS, ...fieldHeaders],
    ...sortedCards.map(card => [
      card.teamNumber,
      teamNames.get(card.teamNumber) ?? null,
      authorNames.get(card.authorId) ?? FORMER_MEMBER_NAME,
      createTimeCell(card.createdAt),
      createTimeCell(card.updatedAt),
      card.templateVersion,
      ...histories.map(history => createAnswerCell(card, history)),
    ]),
  ]);
};
