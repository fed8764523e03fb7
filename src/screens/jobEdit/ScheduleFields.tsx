import { getWeekday } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindField } from '../../components/form/bindField';
import { Row } from '../../components/layout/Row';
import { WeekdayPicker } from '../../components/planning/WeekdayPicker';
import { DateField } from '../../components/ui/DateField';
import { Select } from '../../components/ui/Select';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TimeField } from '../../components/ui/TimeField';
import { useFormat } from '../../i18n/useFormat';
import type { PlanFormState } from './usePlanForm';

export type PlanMode = 'new' | 'job' | 'repeat';

const INTERVALS = [1, 2, 3, 4];

interface Props {
  form: PlanFormState;
  mode: PlanMode;
}

export function ScheduleFields({ form, mode }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { today } = useFormat();
  const { date, weekdays, isRepeating } = form.values;
  const repeatDateLabel =
    mode === 'repeat' ? 'form.changeFrom' : 'form.startDate';

  function changeRepeating(value: boolean): void {
    void form.setValues({
      ...form.values,
      isRepeating: value,
      weekdays: weekdays.length > 0 ? weekdays : [getWeekday(date)],
    });
  }

  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <DateField
          label={t(isRepeating ? repeatDateLabel : 'form.date')}
          minDate={isRepeating ? today : undefined}
          style={styles.field}
          {...bindField(form, 'date')}
        />
        <TimeField
          label={t('form.startTime')}
          placeholder={t('form.anyTime')}
          onClear={() => void form.setFieldValue('startTime', null)}
          style={styles.field}
          {...bindField(form, 'startTime')}
        />
      </Row>
      {mode === 'new' && (
        <SwitchRow
          icon="repeat"
          label={t('form.repeat')}
          caption={t('form.repeatHint')}
          value={isRepeating}
          onChange={changeRepeating}
        />
      )}
      {isRepeating && (
        <>
          <WeekdayPicker
            label={t('form.weekdays')}
            {...bindField(form, 'weekdays')}
          />
          <Row wrap gap="md" align="flex-start">
            <Select
              icon="repeat"
              label={t('form.interval')}
              options={INTERVALS.map(count => ({
                value: count,
                label: t('repeat.interval', { count }),
              }))}
              style={styles.field}
              {...bindField(form, 'intervalWeeks')}
            />
            <DateField
              label={t('form.endDate')}
              placeholder={t('form.noEnd')}
              minDate={date}
              onClear={() => void form.setFieldValue('endDate', null)}
              style={styles.field}
              {...bindField(form, 'endDate')}
            />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 230 },
});
