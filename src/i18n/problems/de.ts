import type { ErrorCode } from '../../api/ApiError';
import accounts from './accounts/de.json';
import common from './common/de.json';
import customers from './customers/de.json';
import jobs from './jobs/de.json';

export default {
  ...common,
  ...accounts,
  ...customers,
  ...jobs,
} satisfies Record<ErrorCode, string>;
