import {applyTimeout} from '../../services/requestTimeout';
import {ServiceError} from '../../services/serviceError';
import type {WorkspaceSyncContext} from '../syncContext';

/** A failed diagnostic read proves nothing, so it always leads to a retry. */
export const readForDiagnosis = <Result>(request: Promise<Result>) =>
  applyTimeout(request).catch((cause: unknown) => {
    throw new ServiceError('unavailable', 'A diagnostic read failed', {cause});
  });

/** Rejects with the reason `notMember`, which a denial by the rules does not carry. */
export const assertMembership = async ({
  services,
  scoutTeamId,
  userId,
}: WorkspaceSyncContext) => {
  const membership = await readForDiagnosis(
    services.memberships.getMembership(scoutTeamId, userId),
  );
  if (!membership) {
    throw new ServiceError(
      'permission-denied',
      `User ${userId} is not a member of ${scoutTeamId}`,
      {reason: 'notMember'},
    );
  }
};
