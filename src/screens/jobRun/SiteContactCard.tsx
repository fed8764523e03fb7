import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { useSession } from '../../data/account/useSession';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useFormat } from '../../i18n/useFormat';
import { useJobFields } from './JobStore';

export function SiteContactCard(): ReactNode {
  const { customerName, siteAddress, contact, workers } = useJobFields(
    'customerName',
    'siteAddress',
    'contact',
    'workers',
  );
  const { t } = useTranslation('cleaner');
  const { formatNames } = useFormat();
  const { openMap, callPhone } = useExternalLinks();
  const userId = useSession().user.id;
  const partnerNames = workers
    .filter(worker => worker.id !== userId)
    .map(worker => worker.name);

  return (
    <SectionCard title={t('site.title')} icon="building">
      <BarRow
        role="link"
        title={customerName}
        caption={siteAddress}
        icon="location-dot"
        accessibilityHint={t('site.openMaps')}
        onPress={siteAddress ? () => openMap(siteAddress) : undefined}
      />
      {contact?.phone ? (
        <BarRow
          role="link"
          title={t('site.call', { name: contact.name || customerName })}
          caption={contact.phone}
          icon="phone"
          onPress={() => callPhone(contact.phone)}
        />
      ) : null}
      {partnerNames.length > 0 && (
        <BarRow
          title={t('site.partners')}
          caption={formatNames(partnerNames)}
          color="inkMuted"
          icon="user-group"
        />
      )}
    </SectionCard>
  );
}
