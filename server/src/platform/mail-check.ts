import nodemailer from 'nodemailer';
import type { Config } from './config';

/** Connects and signs in without sending anything. Gives what is wrong, if anything is. */
export async function checkMailServer({ smtpUrl }: Config): Promise<string | undefined> {
  try {
    await nodemailer.createTransport({ url: smtpUrl, connectionTimeout: 10_000 }).verify();
    return undefined;
  } catch (error) {
    const { code } = error as { code?: string };
    const problem = code === 'EAUTH' ? 'refused its user name and password' : `cannot be reached (${code})`;
    return `the mail server in SMTP_URL ${problem}, so nobody can get a sign-in code`;
  }
}
