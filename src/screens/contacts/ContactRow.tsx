import {
  type Contact,
  type Customer,
  getContactLabel,
} from '@spruceline/contract';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarRow } from '../../components/ui/BarRow';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useWebViewAccess } from '../../data/customers/useWebViewAccess';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useIsWide } from '../../hooks/useIsWide';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { ContactDialog, type ContactDialogKind } from './ContactDialog';
import { ContactMenu } from './ContactMenu';

interface Props {
  customer: Customer;
  contact: Contact;
}

export function ContactRow({ customer, contact }: Props): ReactNode {
  const { t } = useTranslation('records');
  const { formatDateTime } = useFormat();
  const isWide = useIsWide();
  const { callPhone, writeEmail } = useExternalLinks();
  const { account, isKnown } = useWebViewAccess(contact);
  const anchorRef = useRef<View>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [dialog, setDialog] = useState<ContactDialogKind>();
  const { email, phone } = contact;
  const name = getContactLabel(contact);
  const canInvite = isKnown && !account && email !== '' && customer.active;
  // A phone's row has room for two controls. The menu has all of them.
  const showsInvite = canInvite && (isWide || phone === '');

  function describeAccess(): string | undefined {
    if (!account) {
      return isKnown ? t('access.none') : undefined;
    }
    if (!customer.active) {
      return t('access.paused');
    }
    const lastVisit = account.lastSeenAt ?? account.lastLoginAt;
    return lastVisit
      ? t('access.visited', { time: formatDateTime(lastVisit) })
      : t('access.invited');
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      <BarRow
        title={joinParts(name, contact.isMain && t('contact.main'))}
        caption={joinParts(
          contact.role,
          ...(isWide ? [email, phone].filter(text => text !== name) : []),
        )}
        color={account && customer.active ? 'accent' : 'inkMuted'}
        numberOfLines={2}
        onPress={() => setIsMenuOpen(true)}
        actions={
          <>
            {showsInvite && (
              <Button
                compact
                variant="text"
                label={t('access.invite')}
                aria-label={t('access.inviteName', { name })}
                onPress={() => setDialog('invite')}
              />
            )}
            {phone !== '' && (
              <IconButton
                variant="plain"
                icon="phone"
                label={t('contact.call', { name })}
                onPress={() => callPhone(phone)}
              />
            )}
            {email !== '' && (
              <IconButton
                variant="plain"
                icon="envelope"
                label={t('contact.mail', { name })}
                onPress={() => writeEmail(email)}
              />
            )}
          </>
        }
      >
        <Text variant="caption">{describeAccess()}</Text>
      </BarRow>
      {isMenuOpen && (
        <ContactMenu
          contact={contact}
          account={account}
          canInvite={canInvite}
          anchorRef={anchorRef}
          onOpenDialog={setDialog}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {dialog && (
        <ContactDialog
          kind={dialog}
          customer={customer}
          contact={contact}
          onClose={() => setDialog(undefined)}
        />
      )}
    </View>
  );
}
