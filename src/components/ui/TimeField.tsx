import { range, union } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { Button } from './Button';
import { ChoiceChips } from './ChoiceChips';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Popover } from './Popover';

const HOURS = range(24).map(hour => String(hour).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

interface Props extends PickerFieldProps {
  /** HH:MM */
  value: string | null | undefined;
  onChange: (value: string) => void;
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatClockTime } = useFormat();
  const [selectedHour, selectedMinute = '00'] = value ? value.split(':') : [];
  return (
    <PickerField
      icon="clock"
      placeholder={t('picker.time')}
      {...fieldProps}
      valueText={value ? formatClockTime(value) : undefined}
      renderPicker={popoverProps => (
        <Popover {...popoverProps}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <ChoiceChips
              label={t('picker.hour')}
              options={HOURS.map(hour => ({
                value: hour,
                label: formatClockTime(`${hour}:00`).replace(/[:.]00/, ''),
              }))}
              value={selectedHour}
              onChange={hour => onChange(`${hour}:${selectedMinute}`)}
            />
            <ChoiceChips
              label={t('picker.minute')}
              options={union(MINUTES, [selectedMinute])
                .sort()
                .map(minute => ({ value: minute, label: `:${minute}` }))}
              value={selectedMinute}
              onChange={minute => onChange(`${selectedHour ?? '00'}:${minute}`)}
            />
          </ScrollView>
          <Button
            compact
            label={t('actions.done')}
            onPress={popoverProps.onClose}
          />
        </Popover>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.sm },
});
