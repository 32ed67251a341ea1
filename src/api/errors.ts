import type { Problem, ProblemCode } from './types';

/** The server answered with an error status. */
export class ApiError extends Error {
  readonly status: number;
  /** Null when the body is not a problem document, as in a proxy's error page. */
  readonly code: ProblemCode | null;

  constructor(status: number, problem: Problem | undefined) {
    const code = problem?.code ?? null;
    super(`API request failed with status ${status} and code ${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when repeating the same request cannot succeed. */
export function isClientError(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500;
}
