import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip, type ChipOption } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field, type FieldProps } from './Field';

interface Props<Value> extends FieldProps {
  options: readonly Omit<ChipOption<Value>, 'icon'>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceChips<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipGroup role="group" aria-label={fieldProps.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            icon={value.includes(option.value) ? 'check' : 'plus'}
            selected={value.includes(option.value)}
            onPress={() => onChange(xor(value, [option.value]))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
