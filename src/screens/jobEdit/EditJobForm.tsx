import {
  decideJobEdit,
  diffPlannedTasks,
  type Job,
  mergePlannedTasks,
  type UpdateJob,
} from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import {
  type CustomerSite,
  previewTasks,
} from '../../data/planning/jobPreviews';
import { useJobWrites } from '../../data/planning/useJobWrites';
import { useDevice } from '../../device/DeviceContext';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { PlanForm } from './PlanForm';
import {
  createTaskChoices,
  DEFAULT_VALUES,
  getCustomerSite,
  type PlanValues,
  toJobRequest,
} from './planValues';
import { usePlanForm } from './usePlanForm';

interface Props {
  job: Job;
  sites: CustomerSite[];
}

/** Holds only what changed, so that another admin's edit to other fields stays. */
function toJobEdit(values: PlanValues, initialValues: PlanValues): UpdateJob {
  const initial = toJobRequest(initialValues);
  const current = toJobRequest(values);
  return pickChangedFields<UpdateJob>(
    { ...current, ...diffPlannedTasks(initial.tasks, current.tasks) },
    { ...initial, tasks: [], removedTaskIds: [] },
  );
}

export function EditJobForm({ job, sites }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatPlannedStart } = useFormat();
  const device = useDevice();
  const { updateJob } = useJobWrites();
  const [wasRunning] = useState(job.status === 'in_progress');

  const form = usePlanForm({
    createInitialValues() {
      const { siteId, date, startTime, workerIds, note = '' } = job;
      const { site } = getCustomerSite(sites, siteId);
      const tasks = createTaskChoices(site, device.createId, job.tasks);
      return {
        ...DEFAULT_VALUES,
        siteId,
        date,
        startTime,
        workerIds,
        note,
        tasks,
      };
    },
    enqueuePlan(values, initialValues) {
      const edit = toJobEdit(values, initialValues);
      const { site } = getCustomerSite(sites, values.siteId);
      const changesTasks = (edit.tasks ?? edit.removedTaskIds) !== undefined;
      if (Object.keys(edit).length > 0) {
        updateJob(
          job,
          edit,
          changesTasks
            ? previewTasks(job, site, mergePlannedTasks(job.tasks, edit))
            : {},
        );
      }
    },
  });

  const decision = decideJobEdit(
    job,
    job.tasks,
    toJobEdit(form.values, form.initialValues),
  );
  return (
    <PlanForm
      form={form}
      mode={wasRunning ? 'runningJob' : 'job'}
      title={t('form.editJob')}
      subtitle={joinParts(job.siteName, formatPlannedStart(job))}
      sites={sites}
      refusal={decision.outcome === 'refuse' ? decision.code : undefined}
    />
  );
}
