import {
  addDays,
  type CreateRepeat,
  createRepeatPatch,
  findFirstWeekday,
  type Repeat,
  type UpdateRepeat,
} from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import type { NewWrite } from '../../store/Write';
import { jobKeys } from '../../sync/jobs/jobKeys';
import { REPEATS_KEY } from '../core/queryKeys';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import type { CustomerSite } from './jobPreviews';
import { listPlanDependencies } from './listPlanDependencies';

/** Each write is stored when it returns, or throws StorageFullError. */
interface RepeatWrites {
  createRepeat(
    request: Required<CreateRepeat>,
    customerSite: CustomerSite,
  ): void;
  updateRepeat(repeat: Repeat, edit: UpdateRepeat): void;
  /** `jobId` is the job on screen, which shows as cancelled at once. */
  cancelRepeat(
    repeat: Pick<Repeat, 'id' | 'siteName'>,
    from: string,
    jobId?: string,
  ): void;
}

export function useRepeatWrites(): RepeatWrites {
  const { t } = useTranslation('planning');
  const enqueueWrite = useEnqueueWrite();

  function describeWrite(
    { id, siteName }: Pick<Repeat, 'id' | 'siteName'>,
    action: 'create' | 'update' | 'cancel',
  ): Pick<NewWrite, 'kind' | 'recordId' | 'summary' | 'invalidates'> {
    return {
      kind: `repeat.${action}`,
      recordId: id,
      summary: { subject: siteName, detail: t(`writes.repeat.${action}`) },
      invalidates: [REPEATS_KEY, jobKeys.all],
    };
  }

  return {
    createRepeat(request, { customer, site }) {
      const fields: Repeat = {
        ...request,
        customerId: customer.id,
        customerName: customer.name,
        siteName: site.name,
        anchorDate: findFirstWeekday(request.startDate, request.weekdays),
        pausedBy: null,
      };
      enqueueWrite({
        ...describeWrite(fields, 'create'),
        method: 'POST',
        path: '/repeats',
        body: request,
        dependsOn: listPlanDependencies(fields),
        previews: [
          { collection: 'repeats', id: request.id, action: 'create', fields },
        ],
      });
    },
    updateRepeat(repeat, edit) {
      const { id } = repeat;
      const fields = createRepeatPatch(repeat, edit);
      enqueueWrite({
        ...describeWrite(repeat, 'update'),
        method: 'PATCH',
        path: `/repeats/${id}`,
        body: edit,
        dependsOn: listPlanDependencies({
          ...edit,
          customerId: repeat.customerId,
        }),
        previews: [{ collection: 'repeats', id, action: 'update', fields }],
      });
    },
    cancelRepeat(repeat, from, jobId) {
      const previews: NewWrite['previews'] = [
        {
          collection: 'repeats',
          id: repeat.id,
          action: 'update',
          fields: { endDate: addDays(from, -1) },
        },
      ];
      if (jobId !== undefined) {
        previews.push({
          collection: 'jobs',
          id: jobId,
          action: 'update',
          fields: { status: 'cancelled' },
        });
      }
      enqueueWrite({
        ...describeWrite(repeat, 'cancel'),
        method: 'POST',
        path: `/repeats/${repeat.id}/cancel`,
        body: { from },
        previews,
      });
    },
  };
}
