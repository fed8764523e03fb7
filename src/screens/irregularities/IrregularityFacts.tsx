import { useNavigation } from '@react-navigation/native';
import { type Irregularity, toCoordinates } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/office/LinkRow';
import { useEntryText } from '../../components/report/useEntryText';
import { SectionCard } from '../../components/ui/SectionCard';
import { useJob } from '../../data/jobs/useJob';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';

export function IrregularityFacts({
  irregularity,
}: {
  irregularity: Irregularity;
}): ReactNode {
  const { t } = useTranslation(['office', 'common']);
  const navigation = useNavigation();
  const { formatDay, today } = useFormat();
  const { formatLocation } = useEntryText(today);
  const { callPhone, openMap } = useExternalLinks();
  const { jobId, customerId } = irregularity;
  const { job } = useJob(jobId);
  const contact = job?.contact;
  const position = toCoordinates(irregularity.lat, irregularity.lng);
  return (
    <SectionCard title={t('irregularity.details')}>
      <LinkRow
        icon="broom"
        title={irregularity.siteName}
        caption={joinParts(
          t('irregularity.job'),
          job && formatDay(job.date),
          job && t(`common:jobStatus.${job.status}`),
        )}
        onPress={() => navigation.navigate('Report', { jobId })}
      />
      <LinkRow
        icon="address-book"
        title={irregularity.customerName}
        caption={t('common:role.customer')}
        onPress={() => navigation.navigate('Customer', { customerId })}
      />
      {contact?.phone ? (
        <LinkRow
          icon="phone"
          title={t('irregularity.call', {
            name: contact.name || irregularity.customerName,
          })}
          caption={contact.phone}
          onPress={() => callPhone(contact.phone)}
        />
      ) : null}
      <LinkRow
        icon="location-dot"
        title={formatLocation(irregularity, irregularity.reportedBy) ?? ''}
        caption={t('irregularity.place')}
        onPress={
          position
            ? () => openMap(`${position.lat},${position.lng}`)
            : undefined
        }
      />
    </SectionCard>
  );
}
