import {
  defineBoolean,
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import {createTransport} from 'nodemailer';

import {SIGN_IN_CODE_LIFETIME_MINUTES} from '../../../src/domain/account';
import {SECOND_MS} from '../common/durations';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT');
const smtpSender = defineString('SMTP_SENDER', {
  description: 'The From header, such as "Pitcard <sign-in@example.org>"',
});
const smtpRequireTls = defineBoolean('SMTP_REQUIRE_TLS', {default: true});
const smtpUser = defineSecret('SMTP_USER');
const smtpPassword = defineSecret('SMTP_PASSWORD');

export const smtpSecrets = [smtpUser, smtpPassword];

// Nodemailer's defaults are minutes long, and the app waits for 30 s.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

const createSmtpTransport = () =>
  createTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    requireTLS: smtpRequireTls.value(),
    auth: {user: smtpUser.value(), pass: smtpPassword.value()},
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

export const sendSignInMail = async (email: string, code: string) => {
  await createSmtpTransport().sendMail({
    from: smtpSender.value(),
    // Nodemailer would parse a string as a list of recipients.
    to: {name: '', address: email},
    subject: `${code} is your Pitcard sign-in code`,
    text: [
      `Your Pitcard sign-in code is ${code}`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
      "If you didn't ask for a code, you can ignore this e-mail.",
    ].join('\n\n'),
  });
};
