import type { ReactNode } from 'react';
import { Menu, type MenuOption } from './Menu';
import { PickerField, type PickerFieldProps } from './PickerField';

interface Props<Value> extends PickerFieldProps {
  options: readonly MenuOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Select<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const selectedOption = options.find(option => option.value === value);
  return (
    <PickerField
      icon={selectedOption?.icon}
      {...fieldProps}
      valueText={selectedOption?.label}
      renderPicker={popoverProps => (
        <Menu
          {...popoverProps}
          options={options}
          selection={{ value }}
          onSelect={onChange}
        />
      )}
    />
  );
}
