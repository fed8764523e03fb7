import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarRow } from '../../components/ui/BarRow';
import {
  CATEGORY_ICONS,
  SEVERITY_COLORS,
} from '../../components/ui/domainIcons';
import { SectionCard } from '../../components/ui/SectionCard';
import { formatIrregularityTitle } from '../../i18n/formatIrregularityTitle';
import { useFormat } from '../../i18n/useFormat';
import { useJobFields } from './JobStore';

export function JobIrregularities(): ReactNode {
  const { irregularities } = useJobFields('irregularities');
  const { t } = useTranslation(['cleaner', 'common']);
  const { formatTime } = useFormat();
  if (irregularities.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t('irregularity.listTitle')}
      icon="triangle-exclamation"
      caption={String(irregularities.length)}
    >
      {irregularities.map(({ id, category, severity, description, at }) => (
        <BarRow
          key={id}
          title={formatIrregularityTitle({ category, severity }, t)}
          caption={description}
          color={SEVERITY_COLORS[severity]}
          icon={CATEGORY_ICONS[category]}
          trailing={formatTime(at)}
        />
      ))}
    </SectionCard>
  );
}
