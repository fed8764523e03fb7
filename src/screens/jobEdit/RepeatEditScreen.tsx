import { dateSchema } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCustomer } from '../../data/customers/useCustomers';
import { useRepeats } from '../../data/planning/useRepeats';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../types/routes/params';
import { EditRepeatForm } from './EditRepeatForm';
import { NewPlan } from './NewPlan';
import { PlanPlaceholder } from './PlanPlaceholder';

export function RepeatEditScreen({
  route,
}: StackScreenProps<'RepeatEdit'>): ReactNode {
  const { t } = useTranslation('planning');
  const { today } = useFormat();
  const { repeatId, from } = route.params ?? {};
  const query = useRepeats();
  const repeat = query.repeats.find(({ id }) => id === repeatId);
  const directory = useCustomer(repeat?.customerId ?? '');
  const { customer } = directory;
  const site = customer?.sites.find(({ id }) => id === repeat?.siteId);

  if (!repeatId) {
    return <NewPlan prefill={{ isRepeating: true }} />;
  }
  if (!repeat || !customer || !site) {
    return (
      <PlanPlaceholder
        title={t('form.editRepeat')}
        query={repeat ? directory : query}
      />
    );
  }
  return (
    <EditRepeatForm
      key={repeatId}
      repeat={repeat}
      customerSite={{ customer, site }}
      from={dateSchema.safeParse(from).data ?? today}
    />
  );
}
