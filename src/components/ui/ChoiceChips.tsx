import type { ReactNode } from 'react';
import { Chip, type ChipOption } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipGroup role="radiogroup" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
