import type {Observer, Unsubscribe} from '../../services/subscription';
import type {ServerConnection} from '../../store/syncStatus/syncStatus.slice';
import {getRetryDelay} from '../retrySchedule';

interface RetryObserver<Data> extends Omit<Observer<Data>, 'onDisconnect'> {
  onConnectionChange?: (connection: ServerConnection) => void;
}

/** An error ends a subscription, so this subscribes again after a backoff. */
export const subscribeWithRetry = <Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  observer: RetryObserver<Data>,
): Unsubscribe => {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const retryingObserver: Observer<Data> = {
    onData: data => {
      failureCount = 0;
      observer.onConnectionChange?.('connected');
      observer.onData(data);
    },
    onDisconnect: () => observer.onConnectionChange?.('disconnected'),
    onError: error => {
      failureCount += 1;
      retryTimer = setTimeout(() => {
        unsubscribe = subscribe(retryingObserver);
      }, getRetryDelay(failureCount));
      observer.onConnectionChange?.('disconnected');
      observer.onError(error);
    },
  };
  let unsubscribe = subscribe(retryingObserver);

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
