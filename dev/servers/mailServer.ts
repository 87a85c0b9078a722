import {once} from 'node:events';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerEnvelope} from 'smtp-server';

import {LOOPBACK_HOST, PORTS} from '../ports';
import {sendJson, startHttpServer} from './httpServer';
import {type MailMessage, UNDELIVERABLE_DOMAIN} from './mailMessage';

/**
 * Starts an SMTP server that delivers nothing, and an HTTP server that lists the
 * received messages, oldest first.
 */
export const startMailServer = async (
  onMessage?: (message: MailMessage) => void,
) => {
  const messages: MailMessage[] = [];

  const storeMessage = async (
    stream: Readable,
    envelope: SMTPServerEnvelope,
  ) => {
    const {
      from,
      subject = '',
      text = '',
      html = '',
    } = await PostalMime.parse(await buffer(stream));
    for (const {address} of envelope.rcptTo) {
      const message = {
        from: from?.address ?? '',
        to: address.toLowerCase(),
        subject,
        text,
        html,
      };
      messages.push(message);
      onMessage?.(message);
    }
  };

  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username}, _session, callback) =>
      callback(null, {user: username}),
    onRcptTo: ({address}, _session, callback) =>
      callback(
        address.toLowerCase().endsWith(`@${UNDELIVERABLE_DOMAIN}`)
          ? new Error(`Mailbox ${address} does not exist`)
          : null,
      ),
    onData: (stream, {envelope}, callback) => {
      storeMessage(stream, envelope).then(() => callback(), callback);
    },
  });
  // Without a listener, a client's connection reset would end the process.
  smtpServer.on('error', error =>
    console.error(`SMTP server: ${error.message}`),
  );
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');

  await startHttpServer(PORTS.mailbox, (_request, response) =>
    sendJson(response, 200, messages),
  );
};
