import type {DocumentReference, Transaction} from 'firebase-admin/firestore';

import {readDocument} from './collections';
import {createParameterError} from './errors';

/** Reads a record by a client-generated id, which may be another workspace's. */
export const readStoredCopy = async <Data extends {scoutTeamId: string}>(
  transaction: Transaction,
  reference: DocumentReference<Data>,
  scoutTeamId: string,
) => {
  const stored = await readDocument(transaction, reference);
  if (stored && stored.scoutTeamId !== scoutTeamId) {
    throw createParameterError('id', 'is in use in another workspace');
  }
  return stored;
};
