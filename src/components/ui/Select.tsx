import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Menu, type MenuOption } from './Menu';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface SelectProps<Value> extends PickerFieldProps {
  options: readonly MenuOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Select<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <PickerField
      icon={selectedOption?.icon}
      {...fieldProps}
      anchorRef={anchorRef}
      valueText={selectedOption?.label}
      isOpen={isOpen}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <Menu
          title={fieldProps.label}
          anchorRef={anchorRef}
          options={options}
          selection={{ value }}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickerField>
  );
}
