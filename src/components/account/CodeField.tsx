import { CODE_LENGTH } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, type FieldProps } from '../ui/Field';
import { CodeDigits } from './CodeDigits';

interface Props extends FieldProps {
  value: string;
  onChangeText: (code: string) => void;
  onSubmitEditing: () => void;
}

/** A whole code that is pasted behind `previousCode` replaces it. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isWholeCodeAdded = digits.length >= previousCode.length + CODE_LENGTH;
  const startIndex = isWholeCodeAdded ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}

/** One invisible input covers the cells, so paste and autofill work as in any field. */
export function CodeField({
  value,
  onChangeText,
  onSubmitEditing,
  ...fieldProps
}: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const { label, error } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View>
        <CodeDigits
          code={value}
          borderColor={error ? 'danger' : 'fieldEdge'}
          focusedIndex={
            isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined
          }
        />
        <TextInput
          autoFocus
          caretHidden
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={value}
          onChangeText={text => onChangeText(extractCode(text, value))}
          onSubmitEditing={onSubmitEditing}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
