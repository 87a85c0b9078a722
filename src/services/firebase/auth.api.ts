import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import type {SocialCredential} from '../deviceServices';
import type {AuthApi} from '../serverServices';
import {createCallable} from './callableFunctions';
import type {FirebaseClients} from './firebaseClients';
import {runRequest} from './firebaseErrors';

const createAuthCredential = ({
  provider,
  idToken,
  rawNonce,
}: SocialCredential) =>
  provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({idToken, rawNonce});

export const createAuthApi = ({auth, functions}: FirebaseClients): AuthApi => {
  const verifySignInCode = createCallable(functions, 'verifySignInCode');
  // Verification consumes the code, so a retry has to reuse its token.
  let verifiedCode: {email: string; code: string; customToken: string} | null =
    null;

  return {
    subscribeToAuthUser: listener =>
      onAuthStateChanged(auth, user =>
        listener(
          user && {
            id: user.uid,
            email: user.email ?? '',
            providerDisplayName: user.displayName ?? '',
          },
        ),
      ),
    requestSignInCode: createCallable(functions, 'requestSignInCode'),
    signInWithCode: async ({email, code}) => {
      if (verifiedCode?.email !== email || verifiedCode.code !== code) {
        verifiedCode = {
          email,
          code,
          ...(await verifySignInCode({email, code})),
        };
      }
      const {customToken} = verifiedCode;
      await runRequest(() => signInWithCustomToken(auth, customToken));
      verifiedCode = null;
    },
    signInWithSocialCredential: async credential => {
      await runRequest(() =>
        signInWithCredential(auth, createAuthCredential(credential)),
      );
    },
    refreshIdToken: () =>
      runRequest(async () => {
        await auth.currentUser?.getIdToken(true);
      }),
    signOut: () => runRequest(() => signOut(auth)),
  };
};
