import {
  doc,
  type Firestore,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';

import type {CardWrite, ScoutCardsApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import {readDocument} from './documentReads';
import type {FirebaseClients} from './firebaseClients';
import {runRequest} from './firebaseErrors';
import {createChangeSubscription} from './snapshotSubscriptions';

const COLLECTION_NAME = 'scoutCards';

const commitCardWrites = (firestore: Firestore, writes: CardWrite[]) => {
  const batch = writeBatch(firestore);
  for (const {card, existsOnServer} of writes) {
    const reference = doc(firestore, COLLECTION_NAME, card.id);
    const data = {...card, serverUpdatedAt: serverTimestamp()};
    if (existsOnServer) {
      batch.update(reference, data);
    } else {
      batch.set(reference, data);
    }
  }
  return batch.commit();
};

export const createScoutCardsApi = ({
  functions,
  liteFirestore,
  realtimeFirestore,
}: FirebaseClients): ScoutCardsApi => ({
  subscribeToCards: createChangeSubscription(
    realtimeFirestore,
    COLLECTION_NAME,
  ),
  getCard: cardId => readDocument(liteFirestore, COLLECTION_NAME, cardId),
  writeCards: writes =>
    runRequest(() => commitCardWrites(liteFirestore, writes)),
  updateScoutCardAsAdmin: createCallable(functions, 'updateScoutCardAsAdmin'),
});
