import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../types/DateRange';
import { Calendar } from './Calendar';
import { Text } from './Text';

interface Props {
  value: DateRange | null | undefined;
  onChange: (value: DateRange) => void;
}

/** Takes a range from two presses, in either order. */
export function RangeCalendar({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [firstDate, setFirstDate] = useState<string>();

  function selectDate(date: string): void {
    if (firstDate) {
      onChange(
        firstDate <= date
          ? { from: firstDate, to: date }
          : { from: date, to: firstDate },
      );
    } else {
      setFirstDate(date);
    }
  }

  return (
    <>
      <Calendar
        selection={firstDate ? { from: firstDate, to: firstDate } : value}
        onSelect={selectDate}
      />
      <Text variant="caption" align="center" aria-live="polite">
        {t(firstDate ? 'picker.lastDay' : 'picker.firstDay')}
      </Text>
    </>
  );
}
