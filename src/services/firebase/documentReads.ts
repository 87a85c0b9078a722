import {
  doc,
  type Firestore,
  getDoc,
  getDocs,
  type Query,
} from 'firebase/firestore/lite';

import {runRequest} from './firebaseErrors';

/** Rules and functions guarantee the shape of a stored document. */
export const convertDocument = <StoredRecord>({
  serverUpdatedAt,
  ...record
}: Record<string, unknown>) => record as StoredRecord;

export const readDocument = async <StoredRecord>(
  firestore: Firestore,
  collectionName: string,
  documentId: string,
) => {
  const snapshot = await runRequest(() =>
    getDoc(doc(firestore, collectionName, documentId)),
  );
  return snapshot.exists()
    ? convertDocument<StoredRecord>(snapshot.data())
    : null;
};

export const readDocuments = async <StoredRecord>(query: Query) => {
  const snapshot = await runRequest(() => getDocs(query));
  return snapshot.docs.map(document =>
    convertDocument<StoredRecord>(document.data()),
  );
};
