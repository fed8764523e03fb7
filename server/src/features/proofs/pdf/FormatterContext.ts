import { createContext, use } from 'react';
import type { ProofFormatter } from '../ProofFormatter';

export const FormatterContext = createContext<ProofFormatter | null>(null);

export function useFormatter(): ProofFormatter {
  const formatter = use(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter requires a FormatterContext');
  }
  return formatter;
}
