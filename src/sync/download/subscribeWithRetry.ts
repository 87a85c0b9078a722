import type {Observer, Unsubscribe} from '../../services/subscription';
import {getRetryDelay} from '../retrySchedule';

/** An error ends a subscription, so this subscribes again after a backoff. */
export const subscribeWithRetry = <Data>(
  subscribe: (observer: Observer<Data>) => Unsubscribe,
  observer: Observer<Data>,
): Unsubscribe => {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const retryingObserver: Observer<Data> = {
    ...observer,
    onData: data => {
      failureCount = 0;
      observer.onData(data);
    },
    onError: error => {
      failureCount += 1;
      retryTimer = setTimeout(() => {
        unsubscribe = subscribe(retryingObserver);
      }, getRetryDelay(failureCount));
      observer.onError(error);
    },
  };
  let unsubscribe = subscribe(retryingObserver);

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
