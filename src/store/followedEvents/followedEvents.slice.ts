import type {FollowedEvent} from '../../domain/followedEvent';
import {createRecordCache} from '../recordCollection';

export const followCache = createRecordCache<FollowedEvent>('followedEvents', {
  partitionCount: 1,
});
