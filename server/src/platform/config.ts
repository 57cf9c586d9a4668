export interface Config {
  /** A database serves one mode for life, so that sample and real records never mix. */
  mode: 'demo' | 'real';
  host: string;
  port: number;
  /** The address that people use, without a trailing slash. Links in mail begin with it. */
  publicUrl: string;
  dataDir: string;
  /** PostgreSQL. Without it, the database is embedded in `dataDir`. */
  databaseUrl?: string;
  /** The first encrypts; the others only open what they encrypted earlier. */
  secretKeys: string[];
  smtpUrl?: string;
  mailFrom: string;
  /** Who may create a practice; `*` is anyone. */
  ownerEmails: string[];
  payments: 'test' | 'direct';
  turn?: { urls: string[]; secret: string };
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}
