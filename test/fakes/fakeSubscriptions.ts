import isEqual from 'lodash/isEqual';

import {getMembershipId} from '../../src/domain/scoutTeam';
import {ServiceError} from '../../src/services/serviceError';
import type {FakeNetwork} from './fakeNetwork';
import type {FakeServer} from './fakeServer';

/** Like Firestore's, these subscriptions deliver asynchronously and end on an error. */
export const createFakeSubscriptions = (
  server: FakeServer,
  network: FakeNetwork,
  getUserId: () => string,
) => {
  const subscribeToServer = (
    observer,
    scoutTeamId: string | null,
    deliverSnapshot: () => void,
  ) => {
    let isActive = true;

    const notifyObserver = async () => {
      await Promise.resolve();
      if (!isActive) {
        return;
      }
      if (!network.isOnline()) {
        observer.onDisconnect?.();
      } else if (
        scoutTeamId &&
        !server.memberships.get(getMembershipId(scoutTeamId, getUserId()))
      ) {
        unsubscribe();
        observer.onError(
          new ServiceError(
            'permission-denied',
            `Not a member of ${scoutTeamId}`,
          ),
        );
      } else {
        deliverSnapshot();
      }
    };

    const unsubscribeFromNetwork =
      network.connectivity.subscribe(notifyObserver);
    server.emitter.on('change', notifyObserver);
    const unsubscribe = () => {
      isActive = false;
      unsubscribeFromNetwork();
      server.emitter.off('change', notifyObserver);
    };
    return unsubscribe;
  };

  const subscribeToResult = (
    observer,
    scoutTeamId: string | null,
    readResult: () => unknown,
  ) => {
    let deliveredResult;
    return subscribeToServer(observer, scoutTeamId, () => {
      const result = readResult();
      if (!isEqual(result, deliveredResult)) {
        deliveredResult = result;
        observer.onData(result);
      }
    });
  };

  return {
    subscribeToUser: (userId, observer) =>
      subscribeToResult(observer, null, () => server.users.get(userId)),

    subscribeToScoutTeam: (scoutTeamId, observer) =>
      subscribeToResult(observer, scoutTeamId, () =>
        server.scoutTeams.get(scoutTeamId),
      ),

    createWorkspaceSubscription: collection => (scoutTeamId, observer) =>
      subscribeToResult(observer, scoutTeamId, () =>
        collection.list().filter(record => record.scoutTeamId === scoutTeamId),
      ),

    createChangeSubscription:
      collection =>
      ({scoutTeamId, updatedAfter}, observer) => {
        const deliveredDocuments = new WeakSet();
        let isFirstSnapshot = true;
        return subscribeToServer(observer, scoutTeamId, () => {
          const changes = {records: [], maxServerUpdatedAt: 0};
          for (const document of collection.documents.values()) {
            const isMatch =
              document.record.scoutTeamId === scoutTeamId &&
              document.serverUpdatedAt > updatedAfter;
            if (isMatch && !deliveredDocuments.has(document)) {
              deliveredDocuments.add(document);
              changes.records.push(document.record);
              changes.maxServerUpdatedAt = Math.max(
                changes.maxServerUpdatedAt,
                document.serverUpdatedAt,
              );
            }
          }
          if (isFirstSnapshot || changes.records.length > 0) {
            isFirstSnapshot = false;
            observer.onData(changes);
          }
        });
      },
  };
};
