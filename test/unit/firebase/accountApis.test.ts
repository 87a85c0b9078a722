import {FirebaseError} from 'firebase/app';
import {signInWithCustomToken} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';

import {createAuthApi} from '../../../src/services/firebase/auth.api';
import {createUsersApi} from '../../../src/services/firebase/users.api';

jest.mock('firebase/auth', () => ({signInWithCustomToken: jest.fn()}));
jest.mock('firebase/functions', () => ({
  ...jest.requireActual('firebase/functions'),
  httpsCallable: jest.fn(),
}));

const CLIENTS = {auth: {}, functions: {}};
const INPUT = {email: 'sam@school.example', code: '123456'};

beforeEach(() => {
  jest.resetAllMocks();
});

describe('signInWithCode after a lost connection', () => {
  let authApi;

  const getSentTokens = () =>
    jest.mocked(signInWithCustomToken).mock.calls.map(([, token]) => token);

  beforeEach(async () => {
    let tokenCount = 0;
    jest.mocked(httpsCallable).mockReturnValue(async () => ({
      data: {customToken: `token-${++tokenCount}`},
    }));
    jest
      .mocked(signInWithCustomToken)
      .mockRejectedValueOnce(
        new FirebaseError('auth/network-request-failed', 'Connection reset'),
      );
    authApi = createAuthApi(CLIENTS);
    await expect(authApi.signInWithCode(INPUT)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  it('reuses the token for the same address and code', async () => {
    await authApi.signInWithCode(INPUT);

    expect(getSentTokens()).toEqual(['token-1', 'token-1']);
  });

  it.each([{email: 'ada@school.example'}, {code: '654321'}])(
    'verifies again for %j',
    async changes => {
      await authApi.signInWithCode({...INPUT, ...changes});

      expect(getSentTokens()).toEqual(['token-1', 'token-2']);
    },
  );

  it('discards the token once the sign-in succeeds', async () => {
    await authApi.signInWithCode(INPUT);

    await authApi.signInWithCode(INPUT);

    expect(getSentTokens()).toEqual(['token-1', 'token-1', 'token-2']);
  });
});

it("gives deleteAccount a longer timeout than the function's 540 s", () => {
  createUsersApi(CLIENTS);

  expect(httpsCallable).toHaveBeenCalledWith(
    CLIENTS.functions,
    'deleteAccount',
    {timeout: 570_000},
  );
});
