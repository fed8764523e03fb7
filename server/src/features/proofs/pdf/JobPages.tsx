import { Text } from '@react-pdf/renderer';
import { getSignedEntries } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { JobProof } from '../Proof';
import { Badge } from './Badge';
import { Caption } from './Caption';
import { useFormatter } from './FormatterContext';
import { IrregularityBlock } from './IrregularityBlock';
import { LateEntries } from './LateEntries';
import { ProofPage } from './ProofPage';
import { ProofSummary } from './ProofSummary';
import { Section } from './Section';
import { SignatureBlock } from './SignatureBlock';
import { TaskTable } from './TaskTable';
import { sharedStyles, STATUS_COLORS } from './theme';

export function JobPages({ proof }: { proof: JobProof }): ReactNode {
  const { t, ...format } = useFormatter();
  const { job } = proof;
  const { irregularities, signature } = getSignedEntries(job);
  const reference = `${t('reportId')} ${job.id}`;
  const asOf = t('asOf', { time: format.formatDateTime(proof.createdAt) });
  return (
    <ProofPage
      companyName={proof.companyName}
      title={t('jobTitle')}
      subtitle={format.formatDate(job.date)}
      footnote={
        job.status === 'completed' ? reference : `${reference} · ${asOf}`
      }
    >
      <ProofSummary
        site={job}
        badge={
          <Badge
            label={format.translateTerm(job.visitStatus)}
            color={STATUS_COLORS[job.visitStatus]}
          />
        }
        tiles={[
          {
            label: t('tasksDone'),
            value: t('fraction', { done: job.doneCount, total: job.taskCount }),
          },
          {
            label: t('started'),
            value:
              job.startedAt && format.formatTimeOn(job.startedAt, job.date),
          },
          {
            label: t('finished'),
            value:
              job.finishedAt && format.formatTimeOn(job.finishedAt, job.date),
          },
          {
            label: t('duration'),
            value:
              job.minutes === null ? null : format.formatDuration(job.minutes),
          },
        ]}
      />
      <Caption
        parts={[
          job.workers.length > 0 &&
            `${t('workers')}: ${format.formatWorkers(job)}`,
          t('timeZone', { timeZone: proof.timeZone }),
        ]}
      />
      <TaskTable job={job} />
      <Section
        heading={
          <Text style={sharedStyles.heading}>{t('irregularities')}</Text>
        }
      >
        {irregularities.map(irregularity => (
          <IrregularityBlock
            key={irregularity.id}
            irregularity={irregularity}
            proof={proof}
          />
        ))}
        {irregularities.length === 0 && <Text>{t('nothingReported')}</Text>}
      </Section>
      {job.status === 'completed' && (
        <Section
          heading={<Text style={sharedStyles.heading}>{t('signature')}</Text>}
        >
          {signature ? (
            <SignatureBlock signature={signature} proof={proof} />
          ) : (
            <Text>{`${t('skipReason')}: ${job.signatureSkipReason}`}</Text>
          )}
        </Section>
      )}
      <LateEntries proof={proof} />
    </ProofPage>
  );
}
