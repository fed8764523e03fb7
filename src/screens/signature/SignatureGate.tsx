import { StackActions, useNavigation } from '@react-navigation/native';
import type { Job } from '@spruceline/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { SignatureForm } from './SignatureForm';

/** Redirects to Job run when a URL opens this screen for a job that cannot be finished. */
export function SignatureGate({ job }: { job: Job }): ReactNode {
  const navigation = useNavigation();
  // Evaluated once: a status change must not remove a signature in progress.
  const [canFinish] = useState(
    job.status === 'in_progress' && job.doneCount > 0,
  );

  useEffect(() => {
    if (!canFinish) {
      navigation.dispatch(StackActions.popTo('JobRun', { jobId: job.id }));
    }
  }, [canFinish, navigation, job.id]);

  return canFinish && <SignatureForm job={job} />;
}
