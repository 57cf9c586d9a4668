import { SetupError } from '../platform/refusal';

const DATABASE = 'The PostgreSQL server in DATABASE_URL';

const EXPLANATIONS: Record<string, string> = {
  EADDRINUSE: 'Another program is using that port. Stop it, or set another PORT.',
  EADDRNOTAVAIL: 'HOST is not one of this machine’s addresses.',
  EACCES: 'This user is not allowed to do that. Check DATA_DIR, PORT and the file named here.',
  ENOENT: 'That file or folder does not exist.',
  ENOTDIR: 'That path runs through a file.',
  EISDIR: 'That is a folder, not a file.',
  ENOSPC: 'The disk is full. Make room, and try again.',
  ECONNREFUSED: `${DATABASE} cannot be reached.`,
  ENOTFOUND: 'That host name is not known. Check DATABASE_URL and HOST.',
  '28000': `${DATABASE} does not let that user in.`,
  '28P01': `${DATABASE} refused the password.`,
  '3D000': `${DATABASE} has no such database. Create it first.`,
  '42501': 'The user in DATABASE_URL must own the database and have CREATEROLE.',
  '53100': 'The database’s disk is full. Make room, and try again.',
};

/** What to print for a failed command: a plain reason where the operator can mend it, else the stack. */
export function explain(error: unknown): string {
  if (error instanceof SetupError) return error.message;
  const { code = '', message, stack } = error as NodeJS.ErrnoException;
  return EXPLANATIONS[code] ? `${EXPLANATIONS[code]} (${message || code})` : String(stack ?? error);
}
