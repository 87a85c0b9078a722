import type {UserRecord} from 'firebase-admin/auth';
import type {Transaction} from 'firebase-admin/firestore';

import type {User} from '../../../src/domain/account';
import {
  type Enrollment,
  getMembershipId,
  type MemberRole,
  type Membership,
  type ScoutTeam,
} from '../../../src/domain/scoutTeam';
import {collections, readDocument} from '../common/collections';
import {createRejection} from '../common/errors';
import {assertNotLastAdmin, readMembership} from './membershipChecks';

// A membership and its user's `scoutTeamId` change in one transaction: after a
// removal, the user document is all that the member's phone can still read.

interface EnrollmentRequest {
  user: User;
  scoutTeam: ScoutTeam;
  displayName: string;
  role: MemberRole;
}

/** The user document does not exist before the first enrollment. */
export const readUserOrDefault = async (
  transaction: Transaction,
  {uid, email = ''}: UserRecord,
): Promise<User> =>
  (await readDocument(transaction, collections.users.doc(uid))) ?? {
    id: uid,
    email,
    displayName: '',
    createdAt: Date.now(),
    scoutTeamId: null,
  };

/**
 * Answers a user who already has a workspace: the call is a replay if that
 * workspace is `scoutTeamId`, and is rejected otherwise.
 */
export const requireExistingEnrollment = async (
  transaction: Transaction,
  user: User,
  scoutTeamId: string,
): Promise<Enrollment> => {
  const [membership, scoutTeam] = await Promise.all([
    readMembership(transaction, scoutTeamId, user.id),
    readDocument(transaction, collections.scoutTeams.doc(scoutTeamId)),
  ]);
  if (!membership || !scoutTeam) {
    throw createRejection('alreadyMember');
  }
  return {user, scoutTeam, membership};
};

export const enrollUser = (
  transaction: Transaction,
  {user, scoutTeam, displayName, role}: EnrollmentRequest,
): Enrollment => {
  const enrolledUser = {...user, displayName, scoutTeamId: scoutTeam.id};
  const membership = {
    id: getMembershipId(scoutTeam.id, user.id),
    scoutTeamId: scoutTeam.id,
    userId: user.id,
    displayName,
    role,
    joinedAt: Date.now(),
  };
  transaction.set(collections.users.doc(user.id), enrolledUser);
  transaction.set(collections.memberships.doc(membership.id), membership);
  return {user: enrolledUser, scoutTeam, membership};
};

export const deleteMembership = (
  transaction: Transaction,
  {id, userId}: Membership,
) => {
  transaction.delete(collections.memberships.doc(id));
  transaction.update(collections.users.doc(userId), {scoutTeamId: null});
};

/** Does nothing for a user who is not a member, as in a replay. */
export const leaveWorkspace = async (
  transaction: Transaction,
  scoutTeamId: string,
  userId: string,
) => {
  const membership = await readMembership(transaction, scoutTeamId, userId);
  if (membership) {
    await assertNotLastAdmin(transaction, membership);
    deleteMembership(transaction, membership);
  }
};
