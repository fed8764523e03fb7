import type { Repeat } from '@spruceline/contract';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { WEEKDAYS } from './weekdays';

const MIN_RANGE_LENGTH = 3;

/** Returns a function that gives, for example, "Every week · Mon to Fri". */
export function useRecurrenceText(): (
  repeat: Pick<Repeat, 'weekdays' | 'intervalWeeks'>,
) => string {
  const { t } = useTranslation('planning');
  const { formatWeekday } = useFormat();
  return ({ weekdays, intervalWeeks }) => {
    const names = WEEKDAYS.filter(day => weekdays.includes(day)).map(day =>
      formatWeekday(day),
    );
    const spanLength = Math.max(...weekdays) - Math.min(...weekdays) + 1;
    const isRange =
      names.length >= MIN_RANGE_LENGTH && names.length === spanLength;
    return joinParts(
      t('repeat.interval', { count: intervalWeeks }),
      isRange
        ? t('repeat.weekdayRange', { first: names[0], last: names.at(-1) })
        : names.join(', '),
    );
  };
}
