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
  /** An S3-compatible store for media. Without it, media are files in `dataDir`. */
  s3?: { endpoint: string; bucket: string; region: string; accessKeyId: string; secretAccessKey: string };
  /** The proxies whose X-Forwarded-For is believed: addresses, subnets, `loopback` or `uniquelocal`. */
  trustedProxies?: string[];
  /** For each user, and for each network address before sign-in. Without it there is no limit. */
  requestsPerMinute?: number;
  /** Lets the phone builds open invitation links. */
  phoneApp?: { appId: string; appleTeamId?: string; androidFingerprints: string[] };
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}

/** What backup and restore need. */
export type StorageConfig = Pick<Config, 'secretKeys' | 'dataDir' | 'databaseUrl' | 's3'>;
