import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { PickerField, type PickerFieldProps } from './PickerField';
import { TimePicker, usePreloadPickers } from './pickers';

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
  const [isOpen, setIsOpen] = useState(false);
  usePreloadPickers();
  return (
    <PickerField
      icon="clock"
      placeholder={t('picker.time')}
      {...fieldProps}
      valueText={value ? formatClockTime(value) : undefined}
      isOpen={isOpen}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <Suspense>
          <TimePicker
            label={fieldProps.label}
            value={value}
            onDismiss={() => setIsOpen(false)}
            onConfirm={time => {
              setIsOpen(false);
              onChange(time);
            }}
          />
        </Suspense>
      )}
    </PickerField>
  );
}
