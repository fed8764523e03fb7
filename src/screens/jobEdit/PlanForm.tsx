import type { ProblemCode } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindField, bindTextField } from '../../components/form/bindField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Column } from '../../components/layout/Column';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { Notice } from '../../components/ui/Notice';
import { Select } from '../../components/ui/Select';
import { TextField } from '../../components/ui/TextField';
import type { CustomerSite } from '../../data/planning/jobPreviews';
import { useDevice } from '../../device/DeviceContext';
import { joinParts } from '../../i18n/joinParts';
import { PlanFooter } from './PlanFooter';
import { createTaskChoices } from './planValues';
import { type PlanMode, ScheduleFields } from './ScheduleFields';
import { TaskPicker } from './TaskPicker';
import type { PlanFormState } from './usePlanForm';
import { WorkerPicker } from './WorkerPicker';

interface Props {
  form: PlanFormState;
  mode: PlanMode | 'runningJob';
  title: string;
  subtitle?: string;
  sites: CustomerSite[];
  /** The code with which the server would refuse the plan. It disables Save. */
  refusal?: ProblemCode;
  /** Shown under the tasks. */
  children?: ReactNode;
}

function describeSite({ customer, site }: CustomerSite): string {
  return joinParts(customer.name, site.address);
}

export function PlanForm({
  form,
  mode,
  title,
  subtitle,
  sites,
  refusal,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const device = useDevice();
  const customerSite = sites.find(({ site }) => site.id === form.values.siteId);
  const isSiteUnavailable = form.values.siteId !== '' && !customerSite;

  function changeSite(siteId: string): void {
    const site = sites.find(option => option.site.id === siteId)?.site;
    if (site && siteId !== form.values.siteId) {
      const tasks = createTaskChoices(site, device.createId);
      void form.setValues({ ...form.values, siteId, tasks });
    }
  }

  const workerPicker = <WorkerPicker {...bindField(form, 'workerIds')} />;
  const fields =
    mode === 'runningJob' ? (
      <>
        <Notice message={t('form.running')} />
        {workerPicker}
      </>
    ) : (
      <>
        {mode !== 'repeat' && (
          <Select
            icon="building"
            label={t('form.site')}
            placeholder={t('form.chooseSite')}
            hint={customerSite && describeSite(customerSite)}
            options={sites.map(option => ({
              value: option.site.id,
              label: option.site.name,
              caption: describeSite(option),
            }))}
            {...bindField(form, 'siteId')}
            onChange={changeSite}
          />
        )}
        <ScheduleFields form={form} mode={mode} />
        {workerPicker}
        <TextField
          multiline
          label={t('form.note')}
          hint={t('form.noteHint')}
          {...bindTextField(form, 'note')}
        />
      </>
    );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <PlanFooter
          form={form}
          refusal={isSiteUnavailable ? 'site_archived' : refusal}
        />
      }
    >
      <DiscardGuard hasChanges={form.dirty && !form.isSubmitting} />
      <TwoColumns
        left={<Column gap="lg">{fields}</Column>}
        right={
          <>
            <TaskPicker
              form={form}
              site={customerSite?.site}
              locksInitialTasks={mode === 'runningJob'}
            />
            {children}
          </>
        }
      />
    </Screen>
  );
}
