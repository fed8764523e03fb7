import { useState, type ReactNode } from 'react';
import { useServerUrl } from '../../data/account/useServerUrl';
import { EnterCodeStep } from './EnterCodeStep';
import { PasswordStep } from './PasswordStep';
import { RequestCodeStep } from './RequestCodeStep';
import { ServerStep } from './ServerStep';
import type { SignInStep } from './signInSteps';

/** The steps are state instead of routes, so the requested URL survives signing in. */
export function SignInFlow(): ReactNode {
  const hasServer = useServerUrl() !== '';
  const [step, setStep] = useState<SignInStep>({
    name: hasServer ? 'password' : 'server',
  });
  const [email, setEmail] = useState('');

  function openStep(nextStep: SignInStep, typedEmail = email): void {
    setStep(nextStep);
    setEmail(typedEmail);
  }

  switch (step.name) {
    case 'server':
      return <ServerStep onClose={() => openStep({ name: 'password' })} />;
    case 'password':
      return <PasswordStep initialEmail={email} onOpenStep={openStep} />;
    case 'requestCode':
      return (
        <RequestCodeStep
          purpose={step.purpose}
          initialEmail={email}
          onOpenStep={openStep}
        />
      );
    case 'enterCode':
      return (
        <EnterCodeStep
          email={email}
          purpose={step.purpose}
          delivery={step.delivery}
          onBack={() =>
            openStep({ name: 'requestCode', purpose: step.purpose })
          }
        />
      );
  }
}
