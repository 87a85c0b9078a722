import type {Unsubscribe} from '../../services/subscription';
import {setServerConnection} from '../../store/syncStatus/syncStatus.slice';
import {reportSyncFailure} from '../reportSyncFailure';
import type {SyncContext} from '../syncContext';
import {subscribeToUser, subscribeToWorkspace} from './subscriptions';

export const startDownloads = (
  context: SyncContext,
  scoutTeamId: string | null,
) => {
  let subscriptions: Unsubscribe[] = [];

  const unsubscribeAll = () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    subscriptions = [];
    context.dispatch(
      setServerConnection({name: 'user', connection: 'connecting'}),
    );
    context.dispatch(
      setServerConnection({name: 'cards', connection: 'connecting'}),
    );
  };

  const subscribeAll = () => {
    // Two restarts can overlap.
    if (subscriptions.length === 0 && !context.isStopped()) {
      subscriptions = [
        subscribeToUser(context),
        ...(scoutTeamId ? subscribeToWorkspace({...context, scoutTeamId}) : []),
      ];
    }
  };

  subscribeAll();

  return {
    restart: async () => {
      unsubscribeAll();
      await context.services
        .resetSubscriptionConnection()
        .catch((error: unknown) =>
          reportSyncFailure(context, 'download:reconnect', error),
        );
      subscribeAll();
    },
    stop: unsubscribeAll,
  };
};
