import { type ReactNode, useEffect, useState } from 'react';
import { IconButton } from '../../src/components/ui/IconButton';
import { useToast } from '../../src/components/ui/useToast';
import type { MailPreview } from '../controls';
import { MailDialog } from './MailDialog';

export function MailButton({ mails }: { mails: MailPreview[] }): ReactNode {
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [mountedAt] = useState(() => new Date().toISOString());
  const { subject, receivedAt = '' } = mails[0] ?? {};

  // A sign-in code is in the subject, so the toast alone is enough to sign in.
  useEffect(() => {
    if (receivedAt > mountedAt) {
      showToast(`Mail: ${subject}`, {
        action: { label: 'Open', onPress: () => setIsOpen(true) },
      });
    }
  }, [subject, receivedAt, mountedAt, showToast]);

  return (
    <>
      <IconButton
        icon="envelope"
        label={`Caught mail: ${mails.length}`}
        count={mails.length}
        countColor="accent"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MailDialog mails={mails} onClose={() => setIsOpen(false)} />}
    </>
  );
}
