import {
  collection,
  doc,
  type Firestore,
  onSnapshot,
  query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
  type DocumentSnapshot,
  type SnapshotMetadata,
  Timestamp,
  where,
} from 'firebase/firestore';
import max from 'lodash/max';

import type {
  ChangeSet,
  ChangeSubscription,
  Observer,
  Subscription,
} from '../subscription';
import {convertDocument} from './documentReads';
import {convertFirebaseError} from './firebaseErrors';

// Without this option, an unchanged result never arrives as a server snapshot.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** A snapshot with `fromCache` proves no absence, so it is not delivered. */
const createSnapshotObserver = <
  Snapshot extends {metadata: SnapshotMetadata},
  Data,
>(
  observer: Observer<Data>,
  readData: (snapshot: Snapshot) => Data,
) => ({
  next: (snapshot: Snapshot) =>
    snapshot.metadata.fromCache
      ? observer.onDisconnect?.()
      : observer.onData(readData(snapshot)),
  error: (error: unknown) => observer.onError(convertFirebaseError(error)),
});

const createWorkspaceQuery = (
  firestore: Firestore,
  collectionName: string,
  scoutTeamId: string,
) =>
  query(
    collection(firestore, collectionName),
    where('scoutTeamId', '==', scoutTeamId),
  );

const convertDocuments = <StoredRecord>(documents: QueryDocumentSnapshot[]) =>
  documents.map(document => convertDocument<StoredRecord>(document.data()));

const getServerUpdatedAt = (document: QueryDocumentSnapshot) =>
  (document.get('serverUpdatedAt') as Timestamp).toMillis();

export const createDocumentSubscription =
  <StoredRecord>(
    firestore: Firestore,
    collectionName: string,
  ): Subscription<StoredRecord | null> =>
  (documentId, observer) =>
    onSnapshot(
      doc(firestore, collectionName, documentId),
      LISTEN_OPTIONS,
      createSnapshotObserver(observer, (snapshot: DocumentSnapshot) =>
        snapshot.exists()
          ? convertDocument<StoredRecord>(snapshot.data())
          : null,
      ),
    );

export const createWorkspaceSubscription =
  <StoredRecord>(
    firestore: Firestore,
    collectionName: string,
  ): Subscription<StoredRecord[]> =>
  (scoutTeamId, observer) =>
    onSnapshot(
      createWorkspaceQuery(firestore, collectionName, scoutTeamId),
      LISTEN_OPTIONS,
      createSnapshotObserver(observer, (snapshot: QuerySnapshot) =>
        convertDocuments<StoredRecord>(snapshot.docs),
      ),
    );

export const createChangeSubscription =
  <StoredRecord>(
    firestore: Firestore,
    collectionName: string,
  ): ChangeSubscription<StoredRecord> =>
  ({scoutTeamId, updatedAfter}, observer) => {
    // The SDK reports each change once, possibly in a snapshot with
    // `fromCache`, so changes accumulate until the next server snapshot.
    const undeliveredDocuments = new Map<string, QueryDocumentSnapshot>();

    const takeChangeSet = (): ChangeSet<StoredRecord> => {
      const documents = [...undeliveredDocuments.values()];
      undeliveredDocuments.clear();
      return {
        records: convertDocuments(documents),
        maxServerUpdatedAt: max(documents.map(getServerUpdatedAt)) ?? 0,
      };
    };
    const snapshotObserver = createSnapshotObserver(observer, takeChangeSet);

    return onSnapshot(
      query(
        createWorkspaceQuery(firestore, collectionName, scoutTeamId),
        where('serverUpdatedAt', '>', Timestamp.fromMillis(updatedAfter)),
      ),
      LISTEN_OPTIONS,
      snapshot => {
        for (const change of snapshot.docChanges()) {
          // The SDK's cache can hold a purged document, which it then removes.
          if (change.type === 'removed') {
            undeliveredDocuments.delete(change.doc.id);
          } else {
            undeliveredDocuments.set(change.doc.id, change.doc);
          }
        }
        snapshotObserver.next(snapshot);
      },
      snapshotObserver.error,
    );
  };
