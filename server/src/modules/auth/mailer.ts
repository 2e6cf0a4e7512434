import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<unknown>;
}

/** Connects once per message, so an unreachable SMTP server does not affect start-up. */
export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  return createTransport(
    { url: smtpUrl, connectionTimeout: SMTP_TIMEOUT_MS, socketTimeout: SMTP_TIMEOUT_MS },
    { from: senderAddress },
  );
}
