import isEqual from 'lodash/isEqual';

import {
  applyRobotProfileEdit,
  getRobotProfileId,
} from '../../../src/domain/robotProfile';
import {collections, readDocument} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {assertParameterEquals} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {requireMember} from '../memberships/membershipChecks';

export const saveRobotProfile = defineCallable(
  'saveRobotProfile',
  (edit, callerId) => {
    const {scoutTeamId, season, teamNumber} = edit;
    const id = getRobotProfileId(scoutTeamId, season, teamNumber);
    assertParameterEquals(edit, 'id', id);

    return firestore.runTransaction(async transaction => {
      await requireMember(transaction, scoutTeamId, callerId);
      const reference = collections.robotProfiles.doc(id);
      const stored = await readDocument(transaction, reference);
      const profile = applyRobotProfileEdit(stored, edit);
      // Every write costs each subscribed phone a read.
      if (!isEqual(profile, stored)) {
        transaction.set(reference, profile);
      }
      return profile;
    });
  },
);
