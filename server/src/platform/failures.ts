import { NoResultError } from 'kysely';
import { ZodError } from 'zod';
import { conflict, invalid, notFound, Refusal } from './refusal';

const UNAVAILABLE = /^(08|57P|53300|40001|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND)/;
// The PostgreSQL driver gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Zod's own messages do not say which value they mean; the contract's are whole sentences. */
export function invalidInput(path: string, message: string): Refusal {
  return invalid(message.endsWith('.') || !path ? message : `${path}: ${message}`, path || undefined);
}

/** What to tell the caller about anything that a handler threw. */
export function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof NoResultError) return notFound();
  if (error instanceof ZodError && error.issues[0]) {
    return invalidInput(error.issues[0].path.join('.'), error.issues[0].message);
  }
  const code = codeOf(error);
  if (code === '23503' || code === '42501') return notFound();
  if (code === '23505') return conflict('duplicate', 'That already exists.');
  if (code === '22021' || code === '22P05')
    return invalid('That text holds a character that cannot be stored.');
  if (code === '23514' || /^22[0-9A-Z]{3}$/.test(code)) return invalid('One of the values is out of range.');
  if (code === '53100' || code === 'ENOSPC') {
    return new Refusal(507, 'storage_full', 'The server has run out of storage, so this was not saved.');
  }
  if (UNAVAILABLE.test(code) || (error instanceof Error && LOST_CONNECTION.test(error.message))) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its records just now. Please try again.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Please try again.');
}

/** An error's kind and place for the log. Its message is left out, as it can quote people's data. */
export function loggable(error: unknown): { kind: string; code: string; frames: string[] } {
  const stack = error instanceof Error ? (error.stack ?? '').replace(error.message, '') : '';
  return {
    kind: error instanceof Error ? error.constructor.name : typeof error,
    code: codeOf(error),
    frames: stack.match(/(?<=^\s+at ).*/gm) ?? [],
  };
}
