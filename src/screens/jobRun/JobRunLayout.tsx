import { memo, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { JobFooter } from './JobFooter';
import { JobProgress } from './JobProgress';
import { useJobFields } from './JobStore';
import { JobSyncButton } from './JobSyncButton';
import { TaskList } from './TaskList';

export const JobRunLayout = memo(function JobRunLayout(): ReactNode {
  const { siteName, status } = useJobFields('siteName', 'status');
  return (
    <Screen
      narrow
      scroll={false}
      title={siteName}
      actions={<JobSyncButton />}
      toolbar={<JobProgress />}
      footer={status !== 'cancelled' && <JobFooter />}
    >
      <TaskList />
    </Screen>
  );
});
