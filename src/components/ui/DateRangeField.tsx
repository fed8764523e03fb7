import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import type { DateRange } from '../../types/DateRange';
import { PickerField, type PickerFieldProps } from './PickerField';
import { RangePicker, usePreloadPickers } from './pickers';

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
  const [isOpen, setIsOpen] = useState(false);
  usePreloadPickers();
  return (
    <PickerField
      icon="calendar-days"
      placeholder={t('picker.range')}
      {...fieldProps}
      valueText={value ? formatDateRange(value.from, value.to) : undefined}
      isOpen={isOpen}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <Suspense>
          <RangePicker
            label={fieldProps.label}
            value={value}
            onDismiss={() => setIsOpen(false)}
            onConfirm={range => {
              setIsOpen(false);
              onChange(range);
            }}
          />
        </Suspense>
      )}
    </PickerField>
  );
}
