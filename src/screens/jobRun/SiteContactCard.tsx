import type { Job } from '@spruceline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import { SectionCard } from '../../components/ui/SectionCard';
import { useSession } from '../../data/account/useSession';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useFormat } from '../../i18n/useFormat';

export type SiteContactProps = Pick<
  Job,
  'status' | 'customerName' | 'siteAddress' | 'contact' | 'workers'
>;

export function SiteContactCard({
  status,
  customerName,
  siteAddress,
  contact,
  workers,
}: SiteContactProps): ReactNode {
  const { t } = useTranslation('cleaner');
  const { formatNames } = useFormat();
  const { openMap, callPhone } = useExternalLinks();
  const userId = useSession().user.id;
  const [expandedChoice, setExpandedChoice] = useState<boolean>();
  const isExpanded = expandedChoice ?? status === 'scheduled';
  const partnerNames = workers
    .filter(worker => worker.id !== userId)
    .map(worker => worker.name);

  return (
    <SectionCard
      title={t('site.title')}
      icon="building"
      expanded={isExpanded}
      onToggle={() => setExpandedChoice(!isExpanded)}
    >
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
