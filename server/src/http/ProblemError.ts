import { type Problem, type ProblemCode, PROBLEMS } from '@spruceline/contract';

type ProblemOptions = Partial<Omit<Problem, 'status' | 'code'>> & {
  cause?: unknown;
  retryAfterSeconds?: number;
};

/** An error that the API returns as `application/problem+json`. */
export class ProblemError extends Error {
  readonly problem: Problem;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ProblemCode,
    { cause, retryAfterSeconds, ...overrides }: ProblemOptions = {},
  ) {
    const problem = { ...PROBLEMS[code], code, ...overrides };
    super(problem.detail, { cause });
    this.problem = problem;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Policies hide rows instead of raising an error, so a hidden row is a 404 too. */
export function requireFound<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) {
    throw new ProblemError('not_found');
  }
  return row;
}
