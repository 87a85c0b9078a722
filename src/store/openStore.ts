import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {type Persistor, persistStore} from 'redux-persist';

import type {AppServices} from '../services/appServices';
import type {Persistence} from './appThunk';
import {resetPersistedState} from './persistence/persistedReducers';
import {createStorageAdapter} from './persistence/storageAdapter';
import {moveRowsToBackup, readStoredRows} from './persistence/storedRows';
import {createRootReducer} from './rootReducer';
import {removeObsoleteDrafts} from './scoutCards/cardDrafts.thunks';
import {addNotice} from './syncStatus/notices.slice';
import {syncCursorsSlice} from './syncStatus/syncCursors.slice';
import {setStorageFailure} from './syncStatus/syncStatus.slice';
import {removeForeignRecords} from './workspace/foreignRecords.thunks';

const CORRUPT_DATA_NOTICE =
  "Some data on this phone was damaged and has been set aside. Your team's synced work will download again. Check that your latest cards are still here.";

const rehydrateStore = async (store: Store) => {
  const persistor = await new Promise<Persistor>(resolve => {
    const pendingPersistor: Persistor = persistStore(store, null, () =>
      resolve(pendingPersistor),
    );
    // Otherwise every rehydrated row starts a timer and is written back unchanged.
    pendingPersistor.pause();
  });
  persistor.persist();
  return persistor;
};

/** Resolves with a rehydrated store. Rejects, and changes no row, on a read error. */
export const openStore = async (services: AppServices) => {
  const {storage} = services;
  const {rows, corruptRows} = await readStoredRows(storage);
  if (corruptRows.size > 0) {
    // Cursors are removed first: one that outlasts a cache row skips its records.
    await storage.removeItem(syncCursorsSlice.name);
    rows.delete(syncCursorsSlice.name);
    await moveRowsToBackup(storage, corruptRows);
  }

  const adapter = createStorageAdapter(storage, rows, hasFailedRows => {
    store.dispatch(setStorageFailure(hasFailedRows));
  });
  const persistence: Persistence = {
    confirmWrites: (slice, partitionIndexes) => {
      // `flush` hands every changed row to the adapter synchronously.
      void persistor.flush();
      return adapter.confirmWrites(slice.name, partitionIndexes);
    },
    clear: () =>
      adapter.runWithoutWrites(async () => {
        await adapter.clear();
        store.dispatch(resetPersistedState());
        await persistor.flush();
      }),
  };

  const store = configureStore({
    reducer: createRootReducer(adapter),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, persistence}},
        // Both checks traverse every cached card on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });

  const persistor: Persistor = await rehydrateStore(store);

  if (corruptRows.size > 0) {
    store.dispatch(addNotice(CORRUPT_DATA_NOTICE));
  }
  // The previous process may have ended between two related writes.
  store.dispatch(removeObsoleteDrafts());
  store.dispatch(removeForeignRecords());

  return {store, persistence, services};
};

export type AppRuntime = Awaited<ReturnType<typeof openStore>>;
