import type { ErrorCode } from '../../api/ApiError';
import accounts from './accounts/es.json';
import common from './common/es.json';
import customers from './customers/es.json';
import jobs from './jobs/es.json';

export default {
  ...common,
  ...accounts,
  ...customers,
  ...jobs,
} satisfies Record<ErrorCode, string>;
