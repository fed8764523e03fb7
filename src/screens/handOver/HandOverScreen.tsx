import {
  addDays,
  dateSchema,
  type HandOver,
  handOverSchema,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindField } from '../../components/form/bindField';
import { useValidator } from '../../components/form/useValidator';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { DateRangeField } from '../../components/ui/DateRangeField';
import { Select } from '../../components/ui/Select';
import { useToast } from '../../components/ui/useToast';
import { useAllJobs } from '../../data/planning/useAllJobs';
import { useHandOver } from '../../data/planning/useHandOver';
import { useWorkers } from '../../data/workers/useUsers';
import { useIsWide } from '../../hooks/useIsWide';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useFormat } from '../../i18n/useFormat';
import type { StackScreenProps } from '../../types/routes/params';
import { HandOverJobs } from './HandOverJobs';

export function HandOverScreen({
  navigation,
  route: { params },
}: StackScreenProps<'HandOver'>): ReactNode {
  const { t } = useTranslation('planning');
  const isWide = useIsWide();
  const { today } = useFormat();
  const { workers } = useWorkers();
  const handOverJobs = useHandOver();
  const saveWrite = useSaveAction();
  const showToast = useToast();
  const firstDate = dateSchema.safeParse(params?.date).data ?? today;

  const form = useFormik<HandOver>({
    initialValues: {
      fromWorkerId: params?.workerId ?? '',
      toWorkerId: '',
      from: firstDate,
      to: addDays(firstDate, 6),
    },
    validate: useValidator(handOverSchema),
    onSubmit: (values, { setSubmitting }): void => {
      if (
        saveWrite(() => handOverJobs(values, listJobs(values.fromWorkerId)))
      ) {
        showToast(t('writes.handOver'));
        navigation.goBack();
      } else {
        setSubmitting(false);
      }
    },
  });
  const { fromWorkerId, toWorkerId, from, to } = form.values;
  const query = useAllJobs({ from, to, status: 'scheduled' });

  function listJobs(workerId: string): typeof query.items {
    return query.items.filter(job => job.workerIds.includes(workerId));
  }

  const options = workers
    .map(({ id, name, role, active }) => {
      const count = listJobs(id).length;
      const caption = t('handOver.workload', { count });
      return {
        value: id,
        label: name,
        caption,
        count,
        isAvailable: active && role === 'cleaner',
      };
    })
    .filter(option => option.isAvailable || option.count > 0);

  return (
    <Screen
      narrow
      title={t('handOver.title')}
      subtitle={t('handOver.subtitle')}
      footer={
        <Button
          label={t('handOver.title')}
          loading={form.isSubmitting}
          onPress={form.submitForm}
          style={isWide && styles.wideButton}
        />
      }
    >
      <DateRangeField
        label={t('handOver.period')}
        value={{ from, to }}
        onChange={range => void form.setValues({ ...form.values, ...range })}
      />
      <Select
        icon="user"
        label={t('handOver.from')}
        options={options}
        {...bindField(form, 'fromWorkerId')}
        onChange={id =>
          void form.setValues({
            from,
            to,
            fromWorkerId: id,
            toWorkerId: id === toWorkerId ? '' : toWorkerId,
          })
        }
      />
      <Select
        icon="user-check"
        label={t('handOver.to')}
        options={options.filter(
          option => option.isAvailable && option.value !== fromWorkerId,
        )}
        {...bindField(form, 'toWorkerId')}
      />
      {fromWorkerId !== '' && (
        <HandOverJobs query={query} jobs={listJobs(fromWorkerId)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ wideButton: { alignSelf: 'flex-end' } });
