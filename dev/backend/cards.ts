import {randomUUID} from 'node:crypto';

import chunk from 'lodash/chunk';

import type {FieldTemplate} from '../../src/domain/fieldTemplate';
import type {ScoutCard} from '../../src/domain/scoutCard';
import {CURRENT_EVENT} from '../season/events';
import {collections, firestore} from './admin';

const BATCH_SIZE = 500;

export type CardInput = Pick<ScoutCard, 'authorId' | 'teamNumber' | 'values'> &
  Partial<ScoutCard>;

const createCard = (
  template: FieldTemplate,
  {createdAt = Date.now(), ...card}: CardInput,
): ScoutCard => ({
  id: randomUUID(),
  scoutTeamId: template.scoutTeamId,
  eventKey: CURRENT_EVENT.key,
  templateId: template.id,
  templateVersion: template.version,
  createdAt,
  updatedAt: createdAt,
  deleted: false,
  ...card,
});

/** Stores cards as if their authors had uploaded them. Rules do not apply. */
export const writeCards = async (
  template: FieldTemplate,
  inputs: CardInput[],
) => {
  const cards = inputs.map(input => createCard(template, input));
  for (const batchCards of chunk(cards, BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const card of batchCards) {
      batch.set(collections.scoutCards.doc(card.id), card);
    }
    await batch.commit();
  }
  return cards;
};
