import {getFollowedEventId} from '../../../src/domain/followedEvent';
import {collections, readDocument} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {assertParameterEquals} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {requireMember} from '../memberships/membershipChecks';

export const setEventFollowed = defineCallable(
  'setEventFollowed',
  (followedEvent, callerId) => {
    const {scoutTeamId, eventKey} = followedEvent;
    const id = getFollowedEventId(scoutTeamId, eventKey);
    assertParameterEquals(followedEvent, 'id', id);

    return firestore.runTransaction(async transaction => {
      await requireMember(transaction, scoutTeamId, callerId);
      const reference = collections.followedEvents.doc(id);
      const stored = await readDocument(transaction, reference);
      if (stored && stored.updatedAt >= followedEvent.updatedAt) {
        return stored;
      }
      transaction.set(reference, followedEvent);
      return followedEvent;
    });
  },
);
