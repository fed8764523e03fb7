import { useNavigation } from '@react-navigation/native';
import { findFirstWeekday, type RepeatTask } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ui/useToast';
import type { CustomerSite } from '../../data/planning/jobPreviews';
import { useJobWrites } from '../../data/planning/useJobWrites';
import { useRepeatWrites } from '../../data/planning/useRepeatWrites';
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
  toRepeatRequest,
} from './planValues';
import { useLapseRefusal } from './useLapseRefusal';
import { usePlanForm } from './usePlanForm';

export interface PlanPrefill extends Partial<Omit<PlanValues, 'tasks'>> {
  tasks?: RepeatTask[];
}

interface Props {
  sites: CustomerSite[];
  prefill: PlanPrefill;
}

export function NewPlanForm({ sites, prefill }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatPlannedStart, today } = useFormat();
  const navigation = useNavigation();
  const device = useDevice();
  const showToast = useToast();
  const refusal = useLapseRefusal();
  const { createJob } = useJobWrites();
  const { createRepeat } = useRepeatWrites();
  const [id] = useState(() => device.createId());

  function createInitialValues(): PlanValues {
    const values = { ...DEFAULT_VALUES, date: today, ...prefill };
    const site = sites.find(option =>
      prefill.siteId ? option.site.id === prefill.siteId : sites.length === 1,
    )?.site;
    if (!site) {
      return { ...values, siteId: '', tasks: [] };
    }
    const areas = site.areas.filter(area => !area.archived);
    return {
      ...values,
      siteId: site.id,
      tasks: createTaskChoices(
        { ...site, areas },
        device.createId,
        prefill.tasks,
      ),
    };
  }

  function enqueuePlan(values: PlanValues): void {
    const customerSite = getCustomerSite(sites, values.siteId);
    if (values.isRepeating) {
      createRepeat({ id, ...toRepeatRequest(values) }, customerSite);
      showToast(t('writes.repeat.create'));
      return;
    }
    createJob({ id, ...toJobRequest(values) }, customerSite);
    showToast(joinParts(t('writes.job.create'), formatPlannedStart(values)), {
      action: {
        label: t('form.open'),
        onPress: () => navigation.navigate('Report', { jobId: id }),
      },
    });
  }

  const form = usePlanForm({
    createInitialValues,
    validateDates: ({ isRepeating, date, weekdays, endDate }) =>
      isRepeating &&
      endDate !== null &&
      endDate < findFirstWeekday(date, weekdays)
        ? { endDate: t('form.noOccurrence') }
        : {},
    enqueuePlan,
  });
  return (
    <PlanForm
      form={form}
      mode="new"
      title={t(form.values.isRepeating ? 'form.newRepeat' : 'form.newJob')}
      sites={sites}
      refusal={refusal}
    />
  );
}
