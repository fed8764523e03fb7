import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../ui/TextField';

export function PhoneField(props: TextFieldProps): ReactNode {
  return (
    <TextField icon="phone" inputMode="tel" autoComplete="off" {...props} />
  );
}
