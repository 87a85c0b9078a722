import times from 'lodash/times';

import {UNDELIVERABLE_DOMAIN} from '../../dev/servers/mailMessage';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/src/common/durations';
import {readMessages} from '../support/mailbox';
import {
  collectOutcomes,
  createCaller,
  createEmail,
  expectParameterError,
  expectRejection,
} from './support/client';
import {readDocument, writeDocument} from './support/database';
import {
  backdateSends,
  getCodePath,
  getSendLogPath,
  receiveCode,
  requestCode,
} from './support/signInCodes';

let email: string;

beforeEach(() => {
  email = createEmail();
});

const writeSendLog = (sendCount: number, ageMs: number) =>
  writeDocument(getSendLogPath(email), {
    attemptTimes: times(sendCount, index => Date.now() - ageMs - index),
  });

it('mails a six-digit code in the subject and the text', async () => {
  const code = await receiveCode(email);

  expect(code).toMatch(/^\d{6}$/);
  expect(await readMessages(email)).toMatchObject([
    {
      subject: expect.stringContaining(code),
      text: expect.stringContaining(code),
    },
  ]);
});

it('gives the same reply for a known and an unknown address', async () => {
  const knownUser = await createCaller();

  expect(await requestCode(knownUser.email)).toBeNull();
  expect(await requestCode(email)).toBeNull();
});

it('stores neither the address nor the code', async () => {
  await requestCode(email);

  expect(getCodePath(email)).toMatch(/^signInCodes\/[0-9a-f]{64}$/);
  expect(await readDocument(getCodePath(email))).toEqual({
    codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    attemptCount: 0,
    expiresAt: expect.any(Number),
  });
  expect(await readDocument(getSendLogPath(email))).toEqual({
    attemptTimes: [expect.any(Number)],
    expiresAt: expect.any(Number),
  });
});

it('sets expiresAt 10 minutes after the send', async () => {
  const startTime = Date.now();

  await requestCode(email);

  const {expiresAt} = await readDocument(getCodePath(email));
  expect(expiresAt).toBeGreaterThanOrEqual(startTime + 10 * MINUTE_MS);
  expect(expiresAt).toBeLessThanOrEqual(Date.now() + 10 * MINUTE_MS);
});

it.each([
  ['a line break', '\r\nBcc: '],
  ['a comma', ','],
  ['a semicolon', ';'],
  ['a space', ' '],
])('mails nobody when %s adds a second recipient', async (_, separator) => {
  const secondEmail = createEmail();

  await expectParameterError(
    requestCode(email + separator + secondEmail),
    'email',
  );

  expect(await readMessages(email)).toEqual([]);
  expect(await readMessages(secondEmail)).toEqual([]);
});

describe('send limits', () => {
  it('rejects a second send within 60 s', async () => {
    await requestCode(email);

    await expectRejection(
      requestCode(email),
      'RESOURCE_EXHAUSTED',
      'signInResendInterval',
    );
    expect(await readMessages(email)).toHaveLength(1);
  });

  it('sends again after 60 s', async () => {
    await requestCode(email);
    await backdateSends(email, MINUTE_MS);

    await requestCode(email);

    expect(await readMessages(email)).toHaveLength(2);
  });

  it('accepts one of two concurrent requests, in any letter case', async () => {
    const outcomes = await collectOutcomes([
      requestCode(email),
      requestCode(email.toUpperCase()),
    ]);

    expect(outcomes).toEqual(['accepted', 'signInResendInterval']);
  });

  it('accepts the tenth send of a day and rejects the eleventh', async () => {
    await writeSendLog(9, 23 * HOUR_MS);
    await requestCode(email);
    await backdateSends(email, MINUTE_MS);

    await expectRejection(
      requestCode(email),
      'RESOURCE_EXHAUSTED',
      'signInDailyLimit',
    );
  });

  it('does not count sends older than a day', async () => {
    await writeSendLog(10, DAY_MS);

    await expect(requestCode(email)).resolves.toBeNull();
  });
});

describe('a failed send', () => {
  beforeEach(async () => {
    email = createEmail(UNDELIVERABLE_DOMAIN);
    await expectRejection(
      requestCode(email),
      'UNAVAILABLE',
      'mailDeliveryFailed',
    );
  });

  it('does not count toward the send limits', async () => {
    await expectRejection(
      requestCode(email),
      'UNAVAILABLE',
      'mailDeliveryFailed',
    );

    expect(await readDocument(getSendLogPath(email))).toMatchObject({
      attemptTimes: [],
    });
  });

  it('stores no code', async () => {
    expect(await readDocument(getCodePath(email))).toBeUndefined();
  });
});
