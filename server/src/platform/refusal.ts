/** A request that the server declines. Its message is shown to the person as it stands. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** A reason not to start that the operator can mend. It is printed without a stack. */
export class SetupError extends Error {}

export const invalid = (message: string, field?: string): Refusal =>
  new Refusal(400, 'invalid', message, field);

export const signedOut = (): Refusal => new Refusal(401, 'signed_out', 'Please sign in again.');

export const forbidden = (message: string): Refusal => new Refusal(403, 'forbidden', message);

/** Also the answer for a record that the caller may not see. */
export const notFound = (what = 'that'): Refusal =>
  new Refusal(404, 'not_found', `We could not find ${what}.`);

export const conflict = (code: string, message: string): Refusal => new Refusal(409, code, message);
