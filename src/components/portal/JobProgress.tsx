import type { JobSummary } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Avatar } from '../ui/Avatar';
import { CardHeader } from '../ui/CardHeader';
import { JobStatusBadge } from '../ui/JobStatusBadge';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const MIN_WIDTH_FOR_HEADER_BADGE = 600;

interface Props {
  job: JobSummary;
  caption: string;
  /** A short remark on the progress. */
  note?: string;
}

/** The top of a job's card on the Live page: site, status and progress. */
export function JobProgress({ job, caption, note }: Props): ReactNode {
  const { t } = useTranslation();
  const hasHeaderBadge =
    useWindowDimensions().width >= MIN_WIDTH_FOR_HEADER_BADGE;
  const badge = <JobStatusBadge status={job.status} />;
  const noteText = note ? <Text variant="caption">{note}</Text> : null;
  return (
    <>
      <CardHeader
        leading={<Avatar icon="building" />}
        title={job.siteName}
        caption={caption}
        headingLevel={2}
        trailing={hasHeaderBadge && badge}
      />
      <Column gap="sm">
        <Row wrap justify="space-between">
          <Text variant="heading">
            {t('tasks.progress', { done: job.doneCount, count: job.taskCount })}
          </Text>
          {hasHeaderBadge ? noteText : badge}
        </Row>
        <ProgressBar value={job.doneCount} max={job.taskCount} />
        {!hasHeaderBadge && noteText}
      </Column>
    </>
  );
}
