import { SITE_RADIUS_METRES } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../ui/BarRow';
import { SectionCard } from '../ui/SectionCard';

const TOPICS = [
  { name: 'when', icon: 'location-dot' },
  { name: 'admins', icon: 'user-shield' },
  { name: 'customers', icon: 'building' },
] as const;

export function PositionPrivacyCard(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <SectionCard title={t('position.title')}>
      {TOPICS.map(({ name, icon }) => (
        <BarRow
          key={name}
          color="info"
          icon={icon}
          title={t(`position.${name}.title`)}
          caption={t(`position.${name}.text`, { metres: SITE_RADIUS_METRES })}
        />
      ))}
    </SectionCard>
  );
}
