import type {CollectionReference, Transaction} from 'firebase-admin/firestore';

import {collections, createWorkspaceQuery} from '../common/collections';
import {deleteQueryResults} from '../common/deleteDocuments';
import {getMembershipReference} from '../memberships/membershipChecks';
import {deleteInviteCode} from './inviteCodes';

const SCOUTING_COLLECTIONS: CollectionReference<unknown>[] = [
  collections.fieldTemplates,
  collections.followedEvents,
  collections.scoutCards,
  collections.robotProfiles,
  collections.photos,
  collections.photoChunks,
];

/**
 * Ends all access to a workspace with one member. Its records are too many for
 * one transaction, and nobody may join or write while they are being deleted.
 */
export const closeWorkspace = async (
  transaction: Transaction,
  scoutTeamId: string,
  onlyMemberId: string,
) => {
  await deleteInviteCode(transaction, scoutTeamId);
  transaction.delete(getMembershipReference(scoutTeamId, onlyMemberId));
};

export const deleteWorkspace = async (scoutTeamId: string) => {
  await Promise.all(
    SCOUTING_COLLECTIONS.map(collection =>
      deleteQueryResults(createWorkspaceQuery(collection, scoutTeamId)),
    ),
  );
  // Deleted last, so that nobody can reuse the id to read remaining records.
  await collections.scoutTeams.doc(scoutTeamId).delete();
};
