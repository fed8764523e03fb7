import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Row } from '../layout/Row';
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
      <Row gap="xs" role="group" aria-label={fieldProps.label}>
        {WEEKDAYS.map(weekday => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [weekday]))}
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
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.band,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  label: { fontSize: 13 },
});
