import type {CardDraft, ScoutCard} from '../../domain/scoutCard';
import {createRecordCache, createRecordCollection} from '../recordCollection';

export const cardCache = createRecordCache<ScoutCard>('scoutCards', {
  partitionCount: 64,
});

export const cardDrafts = createRecordCollection<CardDraft>({
  name: 'cardDrafts',
  partitionCount: 1,
  getId: draft => draft.id,
});
