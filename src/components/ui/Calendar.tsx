import { addDays, getWeekday } from '@spruceline/contract';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getMonthRange } from '../../i18n/getMonthRange';
import { useFormat } from '../../i18n/useFormat';
import { SIZE, SPACE, WEEK_ROW_STYLE } from '../../theme/metrics';
import type { DateRange } from '../../types/DateRange';
import { CalendarDay } from './CalendarDay';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Every month gets six weeks, so that the arrows stay under the thumb. */
const WEEK_INDEXES = range(6);
const DAY_INDEXES = range(7);

interface Props {
  selection: DateRange | null | undefined;
  minDate?: string;
  onSelect: (date: string) => void;
}

export function Calendar({
  selection,
  minDate = '',
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, locale, today } = useFormat();
  const [month, setMonth] = useState(() =>
    getMonthRange(selection?.from ?? (minDate > today ? minDate : today), 0),
  );
  const firstWeekday = /-(US|CA|MX)$/.test(locale) ? 7 : 1;
  const firstDate = addDays(
    month.from,
    -((getWeekday(month.from) - firstWeekday + 7) % 7),
  );
  const moveBy = (monthCount: number): void =>
    setMonth(getMonthRange(month.from, monthCount));

  return (
    <ScrollView alwaysBounceVertical={false} style={WEEK_ROW_STYLE}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          color="inkMuted"
          icon="angles-left"
          label={t('picker.previousYear')}
          onPress={() => moveBy(-12)}
        />
        <IconButton
          variant="plain"
          color="ink"
          icon="chevron-left"
          label={t('picker.previousMonth')}
          onPress={() => moveBy(-1)}
        />
        <Text
          variant="label"
          align="center"
          aria-live="polite"
          style={styles.cell}
        >
          {formatDate(month.from, 'month')}
        </Text>
        <IconButton
          variant="plain"
          color="ink"
          icon="chevron-right"
          label={t('picker.nextMonth')}
          onPress={() => moveBy(1)}
        />
        <IconButton
          variant="plain"
          color="inkMuted"
          icon="angles-right"
          label={t('picker.nextYear')}
          onPress={() => moveBy(12)}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {DAY_INDEXES.map(dayIndex => (
          <Text
            key={dayIndex}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatDate(addDays(firstDate, dayIndex), 'shortWeekday')}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} style={[styles.row, styles.week]}>
          {DAY_INDEXES.map(dayIndex =>
            addDays(firstDate, 7 * weekIndex + dayIndex),
          ).map(date => (
            <View key={date} style={styles.cell}>
              {date >= month.from && date <= month.to && (
                <CalendarDay
                  date={date}
                  selection={selection}
                  disabled={date < minDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: SPACE.sm },
  week: { height: SIZE.touch + 2 },
  cell: { flex: 1 },
});
