import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { PickerField, type PickerFieldProps } from './PickerField';
import { DayPicker, usePreloadPickers } from './pickers';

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
  const [isOpen, setIsOpen] = useState(false);
  usePreloadPickers();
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
      isOpen={isOpen}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <Suspense>
          <DayPicker
            label={fieldProps.label}
            value={value}
            minDate={minDate}
            onDismiss={() => setIsOpen(false)}
            onConfirm={date => {
              setIsOpen(false);
              onChange(date);
            }}
          />
        </Suspense>
      )}
    </PickerField>
  );
}
