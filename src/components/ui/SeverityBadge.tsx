import type { Severity } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { SEVERITY_COLORS } from './domainIcons';
import type { IconName } from './Icon';

const ICONS: Record<Severity, IconName> = {
  low: 'circle-info',
  medium: 'circle-exclamation',
  high: 'triangle-exclamation',
};

export function SeverityBadge({ severity }: { severity: Severity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`severity.${severity}`)}
      icon={ICONS[severity]}
      color={SEVERITY_COLORS[severity]}
    />
  );
}
