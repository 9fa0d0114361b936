import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/mail/mailer.js';

export interface SmtpInbox {
  url: string;
  /** Oldest first. */
  emails: Email[];
  /** While false, connections are refused with a temporary error. */
  isAvailable: boolean;
  close(): Promise<void>;
}

/** A loopback SMTP server that keeps what it receives. */
export async function startSmtpInbox(): Promise<SmtpInbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      const error = Object.assign(new Error('Service not available'), { responseCode: 421 });
      callback(inbox.isAvailable ? null : error);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.emails.push(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
        );
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: SmtpInbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    emails: [],
    isAvailable: true,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
  return inbox;
}
