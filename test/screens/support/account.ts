import {
  type FailureReason,
  ServiceError,
} from '../../../src/services/serviceError';
import {rejectRequest, resetRequest} from '../../fakes/fakeNetwork';
import {startNewCard} from './cardEditor';
import {enterText, pressControl} from './renderApp';

export const rejectWithReason = (reason: FailureReason) =>
  rejectRequest(new ServiceError('failed-precondition', reason, {reason}));

/** Ends on Events, signed in as SCOUT. The card stays pending until `clearInterceptors`. */
export const startWithPendingCard = async () => {
  const app = await startNewCard();
  app.services.network.intercept('writeCards', resetRequest);
  await enterText('Auto points', '12');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Back');
  return app;
};

export const pickSwatch = async (colorLabel: string, swatchName: string) => {
  await pressControl(new RegExp(`^${colorLabel} colour`));
  await pressControl(swatchName, 'radio');
  await pressControl('Done');
};
