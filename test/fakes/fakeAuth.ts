import {EventEmitter} from 'node:events';

import {ServiceError} from '../../src/services/serviceError';
import type {FakeNetwork} from './fakeNetwork';
import {
  ADMIN,
  type FakeAccount,
  NEW_USER,
  SCOUT,
  SECOND_SCOUT,
} from './records';

export const SIGN_IN_CODE = '123456';

const findAccount = (email: string) =>
  [ADMIN, SCOUT, SECOND_SCOUT, NEW_USER].find(
    account => account.email === email,
  );

/** Accepts SIGN_IN_CODE, and a social credential whose `idToken` is the e-mail address. */
export const createFakeAuth = (
  network: FakeNetwork,
  initialAccount: FakeAccount | null,
) => {
  const emitter = new EventEmitter();
  let account = initialAccount;

  const getAuthUser = () =>
    account && {id: account.id, email: account.email, providerDisplayName: ''};

  const setAccount = (nextAccount: FakeAccount | null) => {
    account = nextAccount;
    emitter.emit('change', getAuthUser());
  };

  return {
    getAccount: () => account,
    /** Signs in as `nextAccount`; null revokes the sign-in. */
    setAccount,
    subscribeToAuthUser: listener => {
      emitter.on('change', listener);
      void Promise.resolve().then(() => emitter.emit('change', getAuthUser()));
      return () => void emitter.off('change', listener);
    },
    requestSignInCode: network.createRequest('requestSignInCode', () => null),
    signInWithCode: network.createRequest('signInWithCode', ({email, code}) => {
      if (code !== SIGN_IN_CODE) {
        throw new ServiceError('invalid-argument', 'code does not match', {
          reason: 'wrongSignInCode',
        });
      }
      setAccount(findAccount(email));
    }),
    signInWithSocialCredential: network.createRequest(
      'signInWithSocialCredential',
      ({idToken}) => setAccount(findAccount(idToken)),
    ),
    refreshIdToken: network.createRequest('refreshIdToken', () => {}),
    signOut: async () => setAccount(null),
  };
};
