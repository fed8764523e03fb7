import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SIZE, WEEK_ROW_STYLE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Field, type FieldProps } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MAX_WEEK_FONT_SCALE, WEEKDAYS } from './weekdays';

interface Props extends FieldProps {
  value: readonly number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  value,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { formatWeekday } = useFormat();
  const colors = useColors();
  return (
    <Field {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.week}>
        {WEEKDAYS.map(weekday => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [weekday]))}
              style={styles.target}
            >
              <View
                style={[
                  styles.day,
                  isSelected
                    ? {
                        backgroundColor: colors.action,
                        borderColor: colors.action,
                      }
                    : { borderColor: colors.hairline },
                ]}
              >
                <Text
                  color={isSelected ? 'onAction' : 'ink'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_WEEK_FONT_SCALE}
                  style={styles.label}
                >
                  {formatWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  week: { ...WEEK_ROW_STYLE, flexDirection: 'row' },
  target: { flex: 1, padding: 2, borderRadius: RADIUS.pill },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.band,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { fontSize: 13 },
});
