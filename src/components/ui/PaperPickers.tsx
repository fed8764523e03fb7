import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DatePickerModal,
  de,
  en,
  es,
  registerTranslation,
  TimePickerModal,
} from 'react-native-paper-dates';
import { useFormat } from '../../i18n/useFormat';
import { useLanguage } from '../../i18n/useLanguage';
import type { DateRange } from '../../types/DateRange';

registerTranslation('en', en);
registerTranslation('de', de);
registerTranslation('es', es);

interface PickerProps<Value> {
  label: string;
  value: Value | null | undefined;
  onConfirm: (value: Value) => void;
  onDismiss: () => void;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

// The calendar works in the device's zone, so days are converted by their local fields.
function toLocalDate(date: string | null | undefined): Date | undefined {
  return date ? new Date(`${date}T00:00:00`) : undefined;
}

function toCalendarDay(date: Date): string {
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

function useCalendarProps(): {
  locale: string;
  startWeekOnMonday: boolean;
  allowEditing: boolean;
} {
  const { locale } = useFormat();
  // Typed entry is off: its day and month order would follow the language, not the region.
  return {
    locale: useLanguage(),
    startWeekOnMonday: !locale.endsWith('-US'),
    allowEditing: false,
  };
}

export function DayPicker({
  value,
  minDate,
  onConfirm,
  ...modalProps
}: PickerProps<string> & { minDate?: string }): ReactNode {
  return (
    <DatePickerModal
      {...useCalendarProps()}
      {...modalProps}
      visible
      mode="single"
      date={toLocalDate(value)}
      validRange={{ startDate: toLocalDate(minDate) }}
      onConfirm={({ date }) =>
        date ? onConfirm(toCalendarDay(date)) : modalProps.onDismiss()
      }
    />
  );
}

export function RangePicker({
  value,
  onConfirm,
  ...modalProps
}: PickerProps<DateRange>): ReactNode {
  const { t } = useTranslation();
  return (
    <DatePickerModal
      {...useCalendarProps()}
      {...modalProps}
      visible
      mode="range"
      startLabel={t('picker.from')}
      endLabel={t('picker.to')}
      startDate={toLocalDate(value?.from)}
      endDate={toLocalDate(value?.to)}
      onConfirm={({ startDate, endDate }) =>
        startDate
          ? onConfirm({
              from: toCalendarDay(startDate),
              to: toCalendarDay(endDate ?? startDate),
            })
          : modalProps.onDismiss()
      }
    />
  );
}

export function TimePicker({
  value,
  onConfirm,
  ...modalProps
}: PickerProps<string>): ReactNode {
  const { t } = useTranslation();
  const { formatClockTime } = useFormat();
  const [hours, minutes] = (value || '18:00').split(':').map(Number);
  return (
    <TimePickerModal
      {...modalProps}
      visible
      locale={useLanguage()}
      use24HourClock={formatClockTime('13:00').includes('13')}
      cancelLabel={t('actions.cancel')}
      confirmLabel={t('actions.done')}
      hours={hours}
      minutes={minutes}
      onConfirm={time =>
        onConfirm(`${padNumber(time.hours % 24)}:${padNumber(time.minutes)}`)
      }
    />
  );
}
