import {SIGN_IN_CODE_LENGTH} from '../../src/domain/account';

export interface MailMessage {
  from: string;
  /** The envelope recipient, in lower case. */
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The local SMTP server rejects every recipient at this domain. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

const SIGN_IN_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export const findSignInCode = ({text}: MailMessage) =>
  SIGN_IN_CODE_PATTERN.exec(text)?.[0];
