import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

export function WorkerNames({
  workers,
}: Pick<JobSummary, 'workers'>): ReactNode {
  const { t } = useTranslation('planning');
  const isUnassigned = workers.length === 0;
  // Several full names do not fit on one line.
  const names = workers.map(({ name }) =>
    workers.length > 1 ? name.split(' ')[0] : name,
  );
  return (
    <Text
      variant="caption"
      color={isUnassigned ? 'caution' : undefined}
      numberOfLines={1}
    >
      {isUnassigned ? t('jobs.unassigned') : names.join(', ')}
    </Text>
  );
}
