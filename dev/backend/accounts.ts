import {randomUUID} from 'node:crypto';

import {deleteApp} from 'firebase/app';
import pRetry from 'p-retry';

import type {CallableInput, CallableName} from '../../src/domain/callables';
import {createAuthApi} from '../../src/services/firebase/auth.api';
import {createCallable} from '../../src/services/firebase/callableFunctions';
import type {AuthApi} from '../../src/services/serverServices';
import {isConnectionError} from '../../src/services/serviceError';
import {createEmulatorClients} from '../emulatorClients';
import {LOOPBACK_HOST, PORTS} from '../ports';
import {type Account, createSocialCredential} from '../testAccounts';

/** The address is unique. The Auth user exists from its first sign-in. */
export const createAccount = (displayName = 'New User'): Account => ({
  email: `${randomUUID()}@pitcard.example`,
  displayName,
});

/** On a busy machine, a connection to the Auth emulator occasionally fails. */
export const signInAs = (authApi: AuthApi, account: Account) =>
  pRetry(
    () => authApi.signInWithSocialCredential(createSocialCredential(account)),
    {retries: 2, shouldRetry: ({error}) => isConnectionError(error)},
  );

/** Signs in as `account` on a temporary client, and calls a callable function. */
export const callAs = async <Name extends CallableName>(
  account: Account,
  name: Name,
  input: CallableInput<Name>,
) => {
  const clients = createEmulatorClients({
    host: LOOPBACK_HOST,
    ports: PORTS,
    appName: randomUUID(),
  });
  try {
    await signInAs(createAuthApi(clients), account);
    return await createCallable(clients.functions, name)(input);
  } finally {
    await deleteApp(clients.auth.app);
  }
};
