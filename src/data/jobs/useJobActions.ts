import { useMemo } from 'react';
import {
  createJobActions,
  type JobActions,
} from '../../sync/jobs/createJobActions';
import { useUserContext } from '../core/clientContexts';

/** The returned functions keep their identity between renders. */
export function useJobActions(jobId: string): JobActions {
  const context = useUserContext();
  return useMemo(() => createJobActions(context, jobId), [context, jobId]);
}
