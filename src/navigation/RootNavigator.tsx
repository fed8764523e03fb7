import type { Role } from '@spruceline/contract';
import { Suspense, useState, type ReactNode } from 'react';
import { useAccount } from '../data/account/useAccount';
import { FormatProvider } from '../i18n/FormatProvider';
import { LiveDataLoader } from '../screens/portal/LiveDataLoader';
import { lazyScreen } from './lazyScreen';
import { RoleLoader } from './RoleLoader';

const GateNavigator = lazyScreen(
  async () => (await import('./GateNavigator')).GateNavigator,
);
const SignedOutGate = lazyScreen(
  async () => (await import('./SignedOutGate')).SignedOutGate,
);
const LapsedGate = lazyScreen(
  async () => (await import('./LapsedGate')).LapsedGate,
);

function SignedInNavigator({
  role,
  isSubscriptionActive,
}: {
  role: Role;
  isSubscriptionActive: boolean;
}): ReactNode {
  const [isPaywallDismissed, setIsPaywallDismissed] = useState(false);
  if (isSubscriptionActive || isPaywallDismissed) {
    return <RoleLoader role={role} />;
  }
  return (
    <GateNavigator>
      <LapsedGate
        onContinue={
          role === 'admin' ? () => setIsPaywallDismissed(true) : undefined
        }
      />
    </GateNavigator>
  );
}

/** Picks the screens by sign-in, subscription and role. */
export function RootNavigator(): ReactNode {
  const account = useAccount();
  const session = account.status === 'signed_in' ? account.session : undefined;
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (session && !wasSignedIn) {
    setWasSignedIn(true);
  }

  return (
    <>
      {session?.user.role === 'customer' &&
        session.company.subscriptionActive && <LiveDataLoader />}
      {/* LiveDataLoader must not wait for the screens' code and strings. */}
      <Suspense>
        <FormatProvider zoneOffsets={session?.company.zoneOffsets}>
          {account.status === 'signed_out' && (
            // After a deliberate sign-out, the next user starts on their own home.
            <GateNavigator resetsUrl={wasSignedIn && account.reason === null}>
              <SignedOutGate />
            </GateNavigator>
          )}
          {account.status === 'signed_in' && (
            <SignedInNavigator
              key={`${account.session.user.id}/${account.session.user.role}`}
              role={account.session.user.role}
              isSubscriptionActive={account.isSubscriptionActive}
            />
          )}
        </FormatProvider>
      </Suspense>
    </>
  );
}
