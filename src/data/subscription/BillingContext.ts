import { createContext } from 'react';
import type { BillingService } from '../../types/BillingService';

/** Undefined when the entry point passes no store billing. */
export const BillingContext = createContext<BillingService | undefined>(
  undefined,
);
