import {
  GrpcStatus,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import {firestore} from '../firebaseAdmin';

const ignoreFailedPrecondition = (error: Error & {code: GrpcStatus}) => {
  if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
    throw error;
  }
};

/** Keeps a document that has changed since it was read, such as a restored card. */
export const deleteDocuments = async (documents: QueryDocumentSnapshot[]) => {
  const writer = firestore.bulkWriter();
  const deletions = documents.map(({ref, updateTime}) =>
    writer
      .delete(ref, {lastUpdateTime: updateTime})
      .catch(ignoreFailedPrecondition),
  );
  // `close` never rejects; only each deletion's promise reports its failure.
  await Promise.all([...deletions, writer.close()]);
};

export const deleteQueryResults = async (query: Query<unknown>) =>
  deleteDocuments((await query.select().get()).docs);
