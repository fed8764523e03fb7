import type { ReactNode } from 'react';
import { CenteredScreen } from '../components/layout/CenteredScreen';

export function SignedOutGate(): ReactNode {
  return <CenteredScreen title="Spruceline" />;
}
