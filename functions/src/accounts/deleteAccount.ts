import {
  collections,
  createWorkspaceQuery,
  readDocument,
  readDocuments,
} from '../common/collections';
import {defineCallable} from '../common/defineCallable';
import {firestore} from '../firebaseAdmin';
import {leaveWorkspace} from '../memberships/enrollment';
import {closeWorkspace, deleteWorkspace} from '../scoutTeams/workspaceDeletion';
import {deleteAuthUser} from './authUsers';

/** Returns the workspace's id if the user was its only member, and otherwise null. */
const leaveOrCloseWorkspace = (userId: string) =>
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
    await closeWorkspace(transaction, user.scoutTeamId, userId);
    return user.scoutTeamId;
  });

export const deleteAccount = defineCallable(
  'deleteAccount',
  async (_input, callerId) => {
    const closedScoutTeamId = await leaveOrCloseWorkspace(callerId);
    if (closedScoutTeamId) {
      await deleteWorkspace(closedScoutTeamId);
    }
    // Deleted last, so that a replay can resume an interrupted deletion.
    await collections.users.doc(callerId).delete();
    await deleteAuthUser(callerId);
    return null;
  },
  {timeoutSeconds: 540},
);
