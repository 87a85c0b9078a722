import {Timestamp} from 'firebase-admin/firestore';

import {firestore} from '../../../functions/src/firebaseAdmin';

afterAll(() => firestore.terminate());

export const readDocument = async (path: string) =>
  (await firestore.doc(path).get()).data();

export const writeDocument = (path: string, data: object) =>
  firestore.doc(path).set(data);

export const updateDocument = (path: string, data: object) =>
  firestore.doc(path).update(data);

export const writeRecords = (
  collectionName: string,
  records: {id: string}[],
) => {
  const batch = firestore.batch();
  for (const record of records) {
    batch.set(firestore.collection(collectionName).doc(record.id), record);
  }
  return batch.commit();
};

export const readWorkspaceRecords = async (
  collectionName: string,
  scoutTeamId: string,
) => {
  const {docs} = await firestore
    .collection(collectionName)
    .where('scoutTeamId', '==', scoutTeamId)
    .get();
  return docs.map(document => document.data());
};

/** Matches the stored form of a card, a photo or a robot profile. */
export const matchStoredRecord = (record: object) => ({
  ...record,
  serverUpdatedAt: expect.any(Timestamp),
});
