import nodemailer from 'nodemailer';
import type { Config } from './config';

/** Plain text only, in neutral words: an inbox is not a private place. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: string }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function smtpMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: mailFrom, to: { name: '', address: mail.to } });
    },
  };
}
