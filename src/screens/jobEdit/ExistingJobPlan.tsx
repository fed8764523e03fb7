import { addDays } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomers } from '../../data/customers/useCustomers';
import { useJob } from '../../data/jobs/useJob';
import { useFormat } from '../../i18n/useFormat';
import { EditJobForm } from './EditJobForm';
import { NewPlan } from './NewPlan';
import { PlanPlaceholder } from './PlanPlaceholder';
import { listPlannableSites } from './planValues';

interface Props {
  jobId: string;
  action: 'edit' | 'duplicate';
}

export function ExistingJobPlan({ jobId, action }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { today } = useFormat();
  const query = useJob(jobId);
  const directory = useCustomers();
  const { job } = query;
  const title = t(action === 'edit' ? 'form.editJob' : 'form.newJob');

  if (!job) {
    return <PlanPlaceholder title={title} query={query} />;
  }
  if (action === 'duplicate') {
    const { siteId, startTime, workerIds, note = '' } = job;
    const date = job.date < today ? today : addDays(job.date, 1);
    const tasks = job.tasks.map(({ areaId, label }) => ({ areaId, label }));
    return (
      <NewPlan prefill={{ siteId, date, startTime, workerIds, note, tasks }} />
    );
  }
  const sites = listPlannableSites(
    directory.customers,
    job.customerId,
    job.siteId,
  );
  return sites.some(({ site }) => site.id === job.siteId) ? (
    <EditJobForm job={job} sites={sites} />
  ) : (
    <PlanPlaceholder title={title} query={directory} />
  );
}
