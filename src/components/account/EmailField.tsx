import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function EmailField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      icon="envelope"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}
