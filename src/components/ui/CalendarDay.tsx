import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { DateRange } from '../../types/DateRange';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  date: string;
  selection: DateRange | null | undefined;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  selection,
  disabled,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, today } = useFormat();
  const isSelected =
    selection && date >= selection.from && date <= selection.to;
  const isEndpoint = date === selection?.from || date === selection?.to;
  const label = formatDate(date, 'full');
  return (
    <Touchable
      aria-label={isSelected ? t('picker.selected', { label }) : label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.day,
        disabled && styles.disabled,
        isSelected && {
          backgroundColor: isEndpoint ? colors.action : colors.wash,
        },
        { borderColor: date === today ? colors.accent : colors.transparent },
      ]}
    >
      <Text
        variant={isEndpoint ? 'label' : 'body'}
        color={isEndpoint ? 'onAction' : 'ink'}
        maxFontSizeMultiplier={1.6}
      >
        {new Date(date).getUTCDate()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZE.touch,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    outlineOffset: -2,
  },
  disabled: { opacity: 0.35 },
});
