import {randomUUID} from 'node:crypto';

import countBy from 'lodash/countBy';
import times from 'lodash/times';

import {MINUTE_MS} from '../../functions/src/common/durations';
import {auth} from '../../functions/src/firebaseAdmin';
import {verifySignInCode} from '../../functions/src/signIn/verifySignInCode';
import {
  collectOutcomes,
  createEmail,
  expectRejection,
  signIn,
} from './support/client';
import {updateDocument} from './support/database';
import {
  backdateSends,
  getCodePath,
  receiveCode,
  verifyCode,
} from './support/signInCodes';

let email: string;
let code: string;

beforeEach(async () => {
  email = createEmail();
  code = await receiveCode(email);
});

const getWrongCode = () => (code === '000000' ? '000001' : '000000');

const submitWrongCodes = async (attemptCount: number) => {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await expectRejection(
      verifyCode(email, getWrongCode()),
      'PERMISSION_DENIED',
      'wrongSignInCode',
    );
  }
};

const receiveNextCode = async () => {
  await backdateSends(email, MINUTE_MS);
  return receiveCode(email);
};

const signInWithCode = async (signInCode = code, address = email) => {
  const {customToken} = await verifyCode(address, signInCode);
  return signIn('signInWithCustomToken', {token: customToken});
};

const signInWithProvider = (providerId: string) => {
  const claims = {sub: randomUUID(), email, email_verified: true};
  return signIn('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams({
      providerId,
      id_token: JSON.stringify(claims),
    }).toString(),
  });
};

it('signs in to a new account with a verified address', async () => {
  const {id} = await signInWithCode();

  expect(await auth.getUser(id)).toMatchObject({email, emailVerified: true});
});

it('accepts surrounding spaces and any letter case', async () => {
  const caller = await signInWithCode(` ${code} `, ` ${email.toUpperCase()} `);

  expect(caller.email).toBe(email);
});

it('rejects a code that has been used', async () => {
  await verifyCode(email, code);

  await expectRejection(
    verifyCode(email, code),
    'FAILED_PRECONDITION',
    'expiredSignInCode',
  );
});

it('accepts one of two concurrent uses of a code', async () => {
  const outcomes = await collectOutcomes(
    times(2, () => verifyCode(email, code)),
  );

  expect(outcomes).toEqual(['accepted', 'expiredSignInCode']);
});

it('rejects an expired code', async () => {
  await updateDocument(getCodePath(email), {expiresAt: Date.now()});

  await expectRejection(
    verifyCode(email, code),
    'FAILED_PRECONDITION',
    'expiredSignInCode',
  );
});

it('rejects a code that was sent to another address', async () => {
  await expectRejection(
    verifyCode(createEmail(), code),
    'FAILED_PRECONDITION',
    'expiredSignInCode',
  );
});

it('rejects a code that a later one has replaced', async () => {
  await receiveNextCode();

  await expectRejection(
    verifyCode(email, code),
    'PERMISSION_DENIED',
    'wrongSignInCode',
  );
});

describe('attempt limit', () => {
  it('accepts the correct code as the fifth attempt', async () => {
    await submitWrongCodes(4);

    await expect(signInWithCode()).resolves.toMatchObject({email});
  });

  it('rejects the correct code as the sixth attempt', async () => {
    await submitWrongCodes(5);

    await expectRejection(
      verifyCode(email, code),
      'RESOURCE_EXHAUSTED',
      'signInAttemptLimit',
    );
  });

  it('starts again with a new code', async () => {
    await submitWrongCodes(5);

    await expect(
      signInWithCode(await receiveNextCode()),
    ).resolves.toMatchObject({email});
  });

  it('compares only 5 of 20 concurrent attempts', async () => {
    // The emulator would start a process for each call, which staggers them.
    const runHandler = () =>
      verifySignInCode.run({data: {email, code: getWrongCode()}});

    const outcomes = await collectOutcomes(times(20, runHandler));

    expect(countBy(outcomes)).toEqual({
      wrongSignInCode: 5,
      signInAttemptLimit: 15,
    });
  });
});

describe('one account per address', () => {
  it('signs in to the same account with a second code', async () => {
    const {id} = await signInWithCode();

    expect(await signInWithCode(await receiveNextCode())).toMatchObject({id});
  });

  describe.each(['google.com', 'apple.com'])('with %s', providerId => {
    it('signs in to the account that the provider created', async () => {
      const {id} = await signInWithProvider(providerId);

      expect(await signInWithCode()).toMatchObject({id});
      expect((await auth.getUser(id)).providerData).toMatchObject([
        {providerId},
      ]);
    });

    it('lets the provider sign in to the account that a code created', async () => {
      const {id} = await signInWithCode();

      expect(await signInWithProvider(providerId)).toMatchObject({id});
    });
  });

  it('removes the sign-in methods of an account with an unverified address', async () => {
    const credentials = {email, password: randomUUID()};
    const {id} = await signIn('signUp', credentials);

    expect(await signInWithCode()).toMatchObject({id});

    expect(await auth.getUser(id)).toMatchObject({
      email,
      emailVerified: true,
      providerData: [],
    });
    await expect(signIn('signInWithPassword', credentials)).rejects.toThrow(
      'INVALID_PASSWORD',
    );
  });

  it('rejects a disabled account', async () => {
    await auth.createUser({email, disabled: true});

    await expectRejection(
      verifyCode(email, code),
      'PERMISSION_DENIED',
      'accountDisabled',
    );
  });
});
