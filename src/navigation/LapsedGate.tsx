import type { ReactNode } from 'react';
import { LapsedScreen } from '../screens/subscription/LapsedScreen';
import { PaywallScreen } from '../screens/subscription/PaywallScreen';

interface Props {
  /** Lets an admin on to read and export. Undefined for the other roles. */
  onContinue?: () => void;
}

export function LapsedGate({ onContinue }: Props): ReactNode {
  return onContinue ? (
    <PaywallScreen onContinue={onContinue} />
  ) : (
    <LapsedScreen />
  );
}
