import type {Photo} from '../../domain/photo';
import {createRecordCache} from '../recordCollection';

export const photoCache = createRecordCache<Photo>('photos', {
  partitionCount: 8,
});
