import nodemailer from 'nodemailer';
import type { Config } from '../config.js';

/** Plain text only, so that users' text is never interpreted as markup. */
export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the message is not accepted. Call it from a job to have it retried. */
  send(email: Email): Promise<void>;
}

// Below the app's 15 s request timeout, so that a failed code request still gets its answer.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
  };
}
