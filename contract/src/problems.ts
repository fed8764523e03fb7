import { ACCOUNT_PROBLEMS } from './accounts/problems';
import type { FieldError } from './common/fieldErrors';
import { COMMON_PROBLEMS } from './common/problems';
import { CUSTOMER_PROBLEMS } from './customers/problems';
import { JOB_PROBLEMS } from './jobs/problems';

/** Every error code of the API, with its HTTP status and default detail. */
export const PROBLEMS = {
  ...COMMON_PROBLEMS,
  ...ACCOUNT_PROBLEMS,
  ...CUSTOMER_PROBLEMS,
  ...JOB_PROBLEMS,
};

export type ProblemCode = keyof typeof PROBLEMS;
export type JobProblemCode = keyof typeof JOB_PROBLEMS;

/** The body of an `application/problem+json` response. */
export interface Problem {
  status: number;
  code: ProblemCode;
  detail: string;
  errors?: FieldError[];
  /** The choices of a `company_required` problem. */
  companies?: { id: string; name: string }[];
}
