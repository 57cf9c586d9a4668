import type { Problem } from '@hypno/contract/reply';

/** What every failed request or socket event throws. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  /** `status` is 0 when the server could not be reached. */
  constructor(
    readonly status: number,
    problem: Problem,
  ) {
    super(problem.message);
    this.code = problem.code;
    this.field = problem.field;
  }
}

export const GENERAL_FAILURE = 'Something went wrong. Please try again.';

export function unreachable(): ApiError {
  return new ApiError(0, {
    code: 'unreachable',
    message: 'No connection. Check your network and try again.',
  });
}

export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

/** The server understood and said no, so asking again would change nothing. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : GENERAL_FAILURE;
}
