import {screen} from '@testing-library/react-native';

import {FAILURE_MESSAGES} from '../../src/services/errorMessages';
import {SIGN_IN_CODE} from '../fakes/fakeAuth';
import type {FakeServer} from '../fakes/fakeServer';
import type {FakeServices} from '../fakes/fakeServices';
import {SCOUT, SECOND_SCOUT} from '../fakes/records';
import {rejectWithReason, startWithPendingCard} from './support/account';
import {
  advanceTime,
  applyChange,
  enterText,
  pressControl,
  restartApp,
  startApp,
} from './support/renderApp';

let server: FakeServer;
let services: FakeServices;

const getHeading = (name: string | RegExp) =>
  screen.getByRole('heading', {name});

const requestCode = async (email = SCOUT.email) => {
  await enterText('E-mail', email);
  await pressControl('E-mail me a code');
};

const signInAs = async ({email}) => {
  await requestCode(email);
  await enterText('Sign-in code', SIGN_IN_CODE);
  await advanceTime();
};

describe('the e-mail step', () => {
  beforeEach(async () => {
    ({services} = await startApp({account: null}));
  });

  it('sends no code to a malformed address', async () => {
    await requestCode('sam@school');

    expect(screen.getByText(/^Enter one e-mail address/)).toBeVisible();
    expect(services.network.getRequests('requestSignInCode')).toEqual([]);
  });

  it('trims and lower-cases the address', async () => {
    await requestCode(' Scout@School.example ');

    expect(services.network.getRequests('requestSignInCode')).toMatchObject([
      {input: {email: SCOUT.email}},
    ]);
  });

  it('offers a retry when there is no connection', async () => {
    await applyChange(() => services.network.setOnline(false));
    await requestCode();
    expect(screen.getByText(/^No connection/)).toBeVisible();

    await applyChange(() => services.network.setOnline(true));
    await pressControl('Retry');

    expect(getHeading('Check your e-mail')).toBeVisible();
  });

  it('reports a failed delivery', async () => {
    services.network.intercept(
      'requestSignInCode',
      rejectWithReason('mailDeliveryFailed'),
    );
    await requestCode();

    expect(screen.getByText(FAILURE_MESSAGES.mailDeliveryFailed)).toBeVisible();
  });

  it('asks for the code when one was sent moments ago', async () => {
    services.network.intercept(
      'requestSignInCode',
      rejectWithReason('signInResendInterval'),
    );
    await requestCode();

    expect(getHeading('Check your e-mail')).toBeVisible();
  });

  it('signs in with a social credential', async () => {
    services.socialSignIn.requestCredential.mockResolvedValue({
      provider: 'google',
      idToken: SCOUT.email,
    });
    await pressControl('Continue with Google');

    expect(getHeading('Events')).toBeVisible();
  });

  it('shows no error for a cancelled social sign-in', async () => {
    await pressControl('Continue with Apple');

    expect(services.socialSignIn.requestCredential).toHaveBeenCalledWith(
      'apple',
    );
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it("offers only the device's providers", async () => {
    services.socialSignIn.providers = ['google'];
    await restartApp(services);

    expect(screen.getByText(/^Continue with/)).toHaveTextContent(/Google/);
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    ({services} = await startApp({account: null}));
    await requestCode();
  });

  it('signs in as soon as a code with spaces is pasted', async () => {
    await enterText('Sign-in code', ' 123 456 ');

    expect(getHeading('Events')).toBeVisible();
  });

  it.each(['wrongSignInCode', 'expiredSignInCode'] as const)(
    'explains %s and empties the input',
    async reason => {
      services.network.intercept('signInWithCode', rejectWithReason(reason));
      await enterText('Sign-in code', '000000');

      expect(screen.getByText(FAILURE_MESSAGES[reason])).toBeVisible();
      expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    },
  );

  it('keeps the code for a retry after a connection error', async () => {
    await applyChange(() => services.network.setOnline(false));
    await enterText('Sign-in code', SIGN_IN_CODE);
    await applyChange(() => services.network.setOnline(true));
    await pressControl('Retry');

    expect(getHeading('Events')).toBeVisible();
  });

  it('counts the time that the app spent suspended', async () => {
    jest.setSystemTime(Date.now() + 44_000);
    await advanceTime(1000);

    expect(screen.getByRole('button', {name: 'Resend in 15 s'})).toBeDisabled();
  });

  it('resends after 60 seconds, and counts down again', async () => {
    await advanceTime(60_000);
    await pressControl('Resend code');

    expect(services.network.getRequests('requestSignInCode')).toHaveLength(2);
    expect(screen.getByRole('button', {name: 'Resend in 60 s'})).toBeDisabled();
  });

  it('returns to the typed address', async () => {
    await pressControl('Change e-mail address');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(SCOUT.email);
  });
});

describe('a connection lost before the first profile arrives', () => {
  beforeEach(async () => {
    ({services} = await startApp({account: null}));
    await applyChange(() => services.network.setOnline(false));
    await applyChange(() => services.auth.setAccount(SCOUT));
  });

  it('subscribes again on Retry', async () => {
    const subscribeToUser = jest.spyOn(services.users, 'subscribeToUser');
    await pressControl('Retry');

    expect(subscribeToUser).toHaveBeenCalledTimes(1);
  });

  it('offers a way back to sign-in', async () => {
    await pressControl('Back to sign-in');

    expect(getHeading('Sign in or sign up')).toBeVisible();
  });
});

describe('a revoked sign-in with a pending card', () => {
  beforeEach(async () => {
    ({server, services} = await startWithPendingCard());
    await applyChange(() => services.auth.setAccount(null));
    services.network.clearInterceptors();
  });

  it('says that the card is kept, without naming its account', () => {
    expect(screen.getByText(/1 pending record.*same account/)).toBeVisible();
    expect(screen.queryByText(SCOUT.email, {exact: false})).toBeNull();
  });

  it('uploads the card when the same user signs in', async () => {
    await signInAs(SCOUT);

    expect(server.cards.list()).toMatchObject([{authorId: SCOUT.id}]);
  });

  it('keeps the card when a different user goes back', async () => {
    await signInAs(SECOND_SCOUT);
    await pressControl('Back to sign-in');
    await signInAs(SCOUT);

    expect(server.cards.list()).toHaveLength(1);
  });

  it('wipes the card once a different user confirms', async () => {
    await signInAs(SECOND_SCOUT);
    await pressControl('Delete that work');
    await pressControl('Delete');

    expect(screen.getByLabelText('Sync status, 0 unsynced')).toBeVisible();
    expect(server.cards.list()).toEqual([]);
  });
});

describe('sign-out with a pending card', () => {
  beforeEach(async () => {
    ({services} = await startWithPendingCard());
    await pressControl('Profile');
    await pressControl('Sign out');
  });

  it('counts the card in a warning', () => {
    expect(
      screen.getByText(/lost for good: 1 pending record/),
    ).toBeOnTheScreen();
  });

  it('keeps the card on Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Sync status, 1 unsynced')).toBeVisible();
  });

  it('empties the storage once confirmed', async () => {
    await pressControl('Sign out anyway');

    expect(getHeading('Sign in or sign up')).toBeVisible();
    expect(services.storage.rows.size).toBe(0);
  });
});
