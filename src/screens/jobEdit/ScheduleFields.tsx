import { getWeekday } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindField } from '../../components/form/bindField';
import { Row } from '../../components/layout/Row';
import { WEEKDAYS } from '../../components/planning/useRecurrenceText';
import { DateField } from '../../components/ui/DateField';
import { MultiChoiceChips } from '../../components/ui/MultiChoiceChips';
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
  const { formatWeekday, today } = useFormat();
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
          style={styles.dateField}
          {...bindField(form, 'date')}
        />
        <TimeField
          label={t('form.startTime')}
          placeholder={t('form.anyTime')}
          onClear={() => void form.setFieldValue('startTime', null)}
          style={styles.shortField}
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
          <MultiChoiceChips
            label={t('form.weekdays')}
            options={WEEKDAYS.map(value => ({
              value,
              label: formatWeekday(value),
            }))}
            {...bindField(form, 'weekdays')}
          />
          <Row wrap gap="md" align="flex-start">
            <DateField
              label={t('form.endDate')}
              placeholder={t('form.noEnd')}
              minDate={date}
              onClear={() => void form.setFieldValue('endDate', null)}
              style={styles.dateField}
              {...bindField(form, 'endDate')}
            />
            <Select
              label={t('form.interval')}
              options={INTERVALS.map(count => ({
                value: count,
                label: t('repeat.interval', { count }),
              }))}
              style={styles.shortField}
              {...bindField(form, 'intervalWeeks')}
            />
          </Row>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 230 },
  shortField: { flexGrow: 1, flexBasis: 180 },
});
