import type { ErrorCode } from '../../api/ApiError';
import accounts from './accounts/en.json';
import common from './common/en.json';
import customers from './customers/en.json';
import jobs from './jobs/en.json';

export default {
  ...common,
  ...accounts,
  ...customers,
  ...jobs,
} satisfies Record<ErrorCode, string>;
