import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { DateRange } from '../../types/DateRange';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Popover } from './Popover';
import { RangeCalendar } from './RangeCalendar';

interface Props extends PickerFieldProps {
  value: DateRange | null | undefined;
  onChange: (value: DateRange) => void;
}

export function DateRangeField({
  value,
  onChange,
  ...fieldProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  return (
    <PickerField
      icon="calendar-days"
      placeholder={t('picker.range')}
      {...fieldProps}
      valueText={value ? formatDateRange(value.from, value.to) : undefined}
      renderPicker={popoverProps => (
        <Popover {...popoverProps}>
          <RangeCalendar
            value={value}
            onChange={range => {
              popoverProps.onClose();
              onChange(range);
            }}
          />
        </Popover>
      )}
    />
  );
}
