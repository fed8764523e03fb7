import { useNavigation } from '@react-navigation/native';
import {
  addDays,
  type Repeat,
  REPEAT_HORIZON_DAYS,
} from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useToast } from '../../components/ui/useToast';
import type { CustomerSite } from '../../data/planning/jobPreviews';
import { useRepeatWrites } from '../../data/planning/useRepeatWrites';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { PlanForm } from './PlanForm';
import { createTaskChoices, toRepeatRequest } from './planValues';
import { usePlanForm } from './usePlanForm';

interface Props {
  repeat: Repeat;
  customerSite: CustomerSite;
  from: string;
}

export function EditRepeatForm({
  repeat,
  customerSite,
  from,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDate, today } = useFormat();
  const navigation = useNavigation();
  const device = useDevice();
  const saveWrite = useSaveAction();
  const showToast = useToast();
  const { updateRepeat, cancelRepeat } = useRepeatWrites();
  const [isEnding, setIsEnding] = useState(false);

  const form = usePlanForm({
    createInitialValues: () => ({
      ...repeat,
      date: from,
      isRepeating: true,
      tasks: createTaskChoices(
        customerSite.site,
        device.createId,
        repeat.tasks,
      ),
    }),
    validateDates: ({ date }) =>
      date > addDays(today, REPEAT_HORIZON_DAYS)
        ? { date: t('form.changeTooLate') }
        : {},
    enqueuePlan(values, initialValues) {
      const { siteId, startDate, ...edit } = pickChangedFields(
        toRepeatRequest(values),
        toRepeatRequest(initialValues),
      );
      if (Object.keys(edit).length > 0) {
        updateRepeat(repeat, { ...edit, from: values.date });
        showToast(t('writes.repeat.update'));
      }
    },
  });

  async function endRepeat(): Promise<void> {
    setIsEnding(false);
    if (saveWrite(() => cancelRepeat(repeat, form.values.date))) {
      showToast(t('writes.repeat.cancel'));
      // Without changes, the screen closes without asking to discard them.
      await form.setValues(form.initialValues);
      navigation.goBack();
    }
  }

  const { pausedBy } = repeat;
  const hasEnded = repeat.endDate !== null && repeat.endDate < form.values.date;
  return (
    <PlanForm
      form={form}
      mode="repeat"
      title={t('form.editRepeat')}
      subtitle={joinParts(repeat.siteName, repeat.customerName)}
      sites={[customerSite]}
      refusal={
        pausedBy === null || pausedBy === 'areas_archived'
          ? undefined
          : pausedBy
      }
    >
      {!hasEnded && (
        <Button
          variant="dangerText"
          icon="ban"
          label={t('repeat.end')}
          onPress={() => setIsEnding(true)}
        />
      )}
      <ConfirmDialog
        destructive
        visible={isEnding}
        title={t('repeat.endTitle')}
        message={t('repeat.endMessage', {
          date: formatDate(form.values.date, 'long'),
        })}
        cancelLabel={t('actions.keep')}
        confirmLabel={t('repeat.end')}
        onConfirm={endRepeat}
        onClose={() => setIsEnding(false)}
      />
    </PlanForm>
  );
}
