import {FirebaseAuthError, type UserRecord} from 'firebase-admin/auth';

import {createRejection, createUnauthenticatedError} from '../common/errors';
import {auth} from '../firebaseAdmin';

/** Returns a rejection handler that converts `errorCode` to null. */
const ignoreAuthError = (errorCode: string) => (error: unknown) => {
  if (error instanceof FirebaseAuthError && error.code === errorCode) {
    return null;
  }
  throw error;
};

/**
 * Whoever registered an unverified address may not own it. As Firebase's e-mail
 * link sign-in does, this removes their sign-in methods and refresh tokens.
 */
const resetUnverifiedUser = async (user: UserRecord, email: string) => {
  await auth.updateUser(user.uid, {
    providersToUnlink: user.providerData.map(({providerId}) => providerId),
  });
  await auth.revokeRefreshTokens(user.uid);
  // Unlinking the password provider can clear `email`.
  await auth.updateUser(user.uid, {email, emailVerified: true});
};

/**
 * Returns the id of the one account for `email`, whichever sign-in method
 * created it. The caller must have proved that they own the address.
 */
export const claimAuthUser = async (email: string) => {
  const createdUser = await auth
    .createUser({email, emailVerified: true})
    .catch(ignoreAuthError('auth/email-already-exists'));
  const user = createdUser ?? (await auth.getUserByEmail(email));
  if (user.disabled) {
    throw createRejection('accountDisabled');
  }
  if (!user.emailVerified) {
    await resetUnverifiedUser(user, email);
  }
  return user.uid;
};

/** An ID token stays valid for up to an hour after its account is deleted. */
export const requireAuthUser = async (userId: string) => {
  const user = await auth
    .getUser(userId)
    .catch(ignoreAuthError('auth/user-not-found'));
  if (!user) {
    throw createUnauthenticatedError();
  }
  return user;
};

export const deleteAuthUser = (userId: string) =>
  auth.deleteUser(userId).catch(ignoreAuthError('auth/user-not-found'));
