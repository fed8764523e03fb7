import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { Calendar } from './Calendar';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Popover } from './Popover';

interface Props extends PickerFieldProps {
  /** YYYY-MM-DD */
  value: string | null | undefined;
  minDate?: string;
  onChange: (value: string) => void;
}

export function DateField({
  value,
  minDate,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <PickerField
      icon="calendar-day"
      placeholder={t('picker.date')}
      {...fieldProps}
      valueText={
        value
          ? `${formatDate(value, 'shortWeekday')} ${formatDate(value)}`
          : undefined
      }
      renderPicker={popoverProps => (
        <Popover {...popoverProps}>
          <Calendar
            selection={value ? { from: value, to: value } : null}
            minDate={minDate}
            onSelect={date => {
              popoverProps.onClose();
              onChange(date);
            }}
          />
        </Popover>
      )}
    />
  );
}
