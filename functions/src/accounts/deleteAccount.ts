import {DELETE_ACCOUNT_TIMEOUT_SECONDS} from '../../../src/domain/account';
import {
  collections,
  createWorkspaceQuery,
  readDocument,
  readDocuments,
} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {createRejection} from '../common/errors';
import {firestore} from '../firebaseAdmin';
import {leaveWorkspace} from '../memberships/enrollment';
import {closeWorkspace, deleteWorkspace} from '../scoutTeams/workspaceDeletion';
import {deleteAuthUser} from './authUsers';

/** Returns the workspace's id if the user was its only member, and otherwise null. */
const leaveOrCloseWorkspace = (userId: string, canDeleteWorkspace: boolean) =>
  firestore.runTransaction(async transaction => {
    const user = await readDocument(transaction, collections.users.doc(userId));
    if (!user?.scoutTeamId) {
      return null;
    }
    const memberships = await readDocuments(
      transaction,
      createWorkspaceQuery(collections.memberships, user.scoutTeamId).limit(2),
    );
    if (memberships.some(membership => membership.userId !== userId)) {
      await leaveWorkspace(transaction, user.scoutTeamId, userId);
      return null;
    }
    // With no membership left, the call resumes a deletion that had consent.
    if (memberships.length > 0 && !canDeleteWorkspace) {
      throw createRejection('onlyMember');
    }
    await closeWorkspace(transaction, user.scoutTeamId, userId);
    return user.scoutTeamId;
  });

export const deleteAccount = defineCallable(
  'deleteAccount',
  async (input, callerId) => {
    const closedScoutTeamId = await leaveOrCloseWorkspace(
      callerId,
      input.deleteWorkspace,
    );
    if (closedScoutTeamId) {
      await deleteWorkspace(closedScoutTeamId);
    }
    // Deleted last, so that a replay can resume an interrupted deletion.
    await collections.users.doc(callerId).delete();
    await deleteAuthUser(callerId);
    return null;
  },
  {timeoutSeconds: DELETE_ACCOUNT_TIMEOUT_SECONDS},
);
