import { useCallback, useEffect, useState } from 'react';
import { useToast } from '../../src/components/ui/useToast';
import { createBrowserDevice } from '../../src/device/browser/createBrowserDevice';
import { AccountStorage } from '../../src/store/AccountStorage';
import type { FrameName } from '../controls';
import { signInWithTestPassword } from '../demo/sessionClient';

const HAS_SIGNED_IN_KEY = 'frontPage.hasSignedIn';

interface FrameSession {
  /** Undefined until the first visit's sign-in has succeeded. */
  frameUrl: string | undefined;
  /** Of the user who is signed in, also after a sign-in inside the frame. */
  email: string | undefined;
  signIn: (email: string) => void;
}

export function useFrameSession(
  frameName: FrameName,
  initialEmail: string,
): FrameSession {
  const showToast = useToast();
  const [device] = useState(() =>
    createBrowserDevice({ namespace: frameName }),
  );
  const [email, setEmail] = useState<string>();
  const [frameUrl, setFrameUrl] = useState(() =>
    device.storage.getItem(HAS_SIGNED_IN_KEY) ? '/app/' : undefined,
  );

  const signIn = useCallback(
    (loginEmail: string) =>
      void signInWithTestPassword(
        location.origin,
        loginEmail,
        device.description,
      ).then(
        ({ accessToken }) => {
          device.storage.setItem(HAS_SIGNED_IN_KEY, 'true');
          setFrameUrl(`/app/?${new URLSearchParams({ accessToken })}`);
        },
        (error: Error) =>
          showToast(`${loginEmail} could not sign in. ${error.message}`, {
            isError: true,
          }),
      ),
    [device, showToast],
  );

  useEffect(() => {
    if (frameUrl === undefined) {
      signIn(initialEmail);
    }
  }, [frameUrl, initialEmail, signIn]);

  useEffect(() => {
    const storage = new AccountStorage(device);
    async function readEmail(): Promise<void> {
      setEmail((await storage.readCredentials())?.session.user.email);
    }
    void readEmail();
    return storage.watchOtherTabs(readEmail);
  }, [device]);

  return { frameUrl, email, signIn };
}
