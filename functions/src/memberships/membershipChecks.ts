import type {Transaction} from 'firebase-admin/firestore';

import {getMembershipId, type Membership} from '../../../src/domain/scoutTeam';
import {
  collections,
  createWorkspaceQuery,
  readDocument,
  readDocuments,
} from '../common/collections';
import {createRejection} from '../common/errors';

export const getMembershipReference = (scoutTeamId: string, userId: string) =>
  collections.memberships.doc(getMembershipId(scoutTeamId, userId));

export const readMembership = (
  transaction: Transaction,
  scoutTeamId: string,
  userId: string,
) => readDocument(transaction, getMembershipReference(scoutTeamId, userId));

export const requireMember = async (
  transaction: Transaction,
  scoutTeamId: string,
  userId: string,
) => {
  const membership = await readMembership(transaction, scoutTeamId, userId);
  if (!membership) {
    throw createRejection('notMember');
  }
  return membership;
};

export const requireAdmin = async (
  transaction: Transaction,
  scoutTeamId: string,
  userId: string,
) => {
  const {role} = await requireMember(transaction, scoutTeamId, userId);
  if (role !== 'admin') {
    throw createRejection('notAdmin');
  }
};

export const assertNotLastAdmin = async (
  transaction: Transaction,
  {scoutTeamId, role}: Membership,
) => {
  if (role !== 'admin') {
    return;
  }
  const admins = await readDocuments(
    transaction,
    createWorkspaceQuery(collections.memberships, scoutTeamId)
      .where('role', '==', 'admin')
      .limit(2),
  );
  if (admins.length < 2) {
    throw createRejection('lastAdmin');
  }
};
