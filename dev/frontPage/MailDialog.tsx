import { type ReactNode, useState } from 'react';
import { BarRow } from '../../src/components/ui/BarRow';
import { Button } from '../../src/components/ui/Button';
import { Dialog } from '../../src/components/ui/Dialog';
import { EmptyState } from '../../src/components/ui/EmptyState';
import { Text } from '../../src/components/ui/Text';
import { RADIUS } from '../../src/theme/metrics';
import type { MailPreview } from '../controls';
import { formatClockTime } from './formatClockTime';

const IFRAME_STYLE = { height: 480, border: 0, borderRadius: RADIUS.tile };

interface Props {
  mails: MailPreview[];
  onClose: () => void;
}

export function MailDialog({ mails, onClose }: Props): ReactNode {
  const [openMail, setOpenMail] = useState<MailPreview>();
  if (openMail !== undefined) {
    return (
      <Dialog
        title={openMail.subject}
        message={`From ${openMail.senderName} to ${openMail.to}`}
        onClose={onClose}
        actions={
          <Button
            compact
            variant="outline"
            label="All mail"
            onPress={() => setOpenMail(undefined)}
          />
        }
      >
        <iframe
          title="Message"
          sandbox=""
          srcDoc={openMail.html}
          style={IFRAME_STYLE}
        />
        {openMail.attachments.map(({ fileName, dataUrl }) => (
          <a key={fileName} href={dataUrl} download={fileName}>
            <Text color="accent">{fileName}</Text>
          </a>
        ))}
      </Dialog>
    );
  }
  return (
    <Dialog
      title="Caught mail"
      onClose={onClose}
      actions={
        <Button compact variant="outline" label="Close" onPress={onClose} />
      }
    >
      {mails.length === 0 && (
        <EmptyState
          compact
          icon="envelope"
          title="No mail yet"
          message="Sign-in codes, invitations, reports and alerts arrive here instead of being delivered."
        />
      )}
      {mails.map(mail => (
        <BarRow
          key={mail.receivedAt + mail.to}
          title={mail.subject}
          caption={mail.to}
          trailing={formatClockTime(mail.receivedAt)}
          onPress={() => setOpenMail(mail)}
        />
      ))}
    </Dialog>
  );
}
