import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SPACE, WEEK_ROW_STYLE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MAX_WEEK_FONT_SCALE } from './weekdays';

export interface DayCount {
  date: string;
  jobCount: number;
}

interface Props {
  days: DayCount[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ days, selectedDate, onSelect }: Props): ReactNode {
  const { t } = useTranslation('planning');
  const { formatDate, today } = useFormat();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.strip, { backgroundColor: colors.surface }]}
    >
      {days.map(({ date, jobCount }) => {
        const isSelected = date === selectedDate;
        const todayColor = date === today ? 'accent' : undefined;
        const color = isSelected ? 'onAction' : todayColor;
        const dotColor = colors[isSelected ? 'onAction' : 'accent'];
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={`${formatDate(date, 'long')}, ${t('jobs.count', { count: jobCount })}`}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              isSelected && { backgroundColor: colors.action },
            ]}
          >
            <Text
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_WEEK_FONT_SCALE}
            >
              {formatDate(date, 'shortWeekday')}
            </Text>
            <Text
              variant="title"
              weight="semibold"
              color={color}
              maxFontSizeMultiplier={MAX_WEEK_FONT_SCALE}
            >
              {Number(date.slice(-2))}
            </Text>
            <View
              style={[
                styles.dot,
                jobCount > 0 && { backgroundColor: dotColor },
              ]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { ...WEEK_ROW_STYLE, flexDirection: 'row', borderRadius: RADIUS.row },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
    outlineOffset: -2,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});
