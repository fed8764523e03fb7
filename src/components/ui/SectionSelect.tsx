import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Menu, type MenuOption } from './Menu';
import { SectionLink } from './SectionLink';

interface Props<Value> {
  label: string;
  options: readonly MenuOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter in a header band. */
export function SectionSelect<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const anchorRef = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    options.find(option => option.value === value)?.label ?? label;
  return (
    <View ref={anchorRef} collapsable={false}>
      <SectionLink
        label={valueText}
        icon="chevron-down"
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          title={label}
          anchorRef={anchorRef}
          options={options}
          selection={{ value }}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
