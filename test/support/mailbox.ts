import pRetry from 'p-retry';

import {LOOPBACK_HOST, PORTS} from '../../dev/ports';
import {findSignInCode, type MailMessage} from '../../dev/servers/mailMessage';

const POLLING_OPTIONS = {retries: 150, minTimeout: 100, factor: 1};

/** Returns the messages that `email` has received so far, oldest first. */
export const readMessages = async (email: string) => {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.mailbox}`);
  const messages = (await response.json()) as MailMessage[];
  return messages.filter(message => message.to === email.toLowerCase());
};

/** Returns the code in the latest message to `email`, waiting if there is none. */
export const readSignInCode = (email: string) =>
  pRetry(async () => {
    const latestMessage = (await readMessages(email)).at(-1);
    const code = latestMessage && findSignInCode(latestMessage);
    if (!code) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return code;
  }, POLLING_OPTIONS);
