import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';
import { STATUS_STYLES, type DisplayStatus } from './domainIcons';

export function JobStatusBadge({
  status,
}: {
  status: DisplayStatus;
}): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`jobStatus.${status}`)} {...STATUS_STYLES[status]} />;
}
