import { createContext, use } from 'react';
import type { Formatter } from './createFormatter';

export const FormatContext = createContext<Formatter | null>(null);

export function useFormat(): Formatter {
  const formatter = use(FormatContext);
  if (!formatter) {
    throw new Error('useFormat requires a FormatProvider.');
  }
  return formatter;
}
