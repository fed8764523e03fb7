import { Text } from '@react-pdf/renderer';
import { getEntriesAfterSignOff } from '@spruceline/contract';
import type { ReactNode } from 'react';
import type { JobProof } from '../Proof';
import { useFormatter } from './FormatterContext';
import { IrregularityBlock } from './IrregularityBlock';
import { Section } from './Section';
import { SignatureBlock } from './SignatureBlock';
import { TaskRow } from './TaskRow';
import { sharedStyles } from './theme';

export function LateEntries({ proof }: { proof: JobProof }): ReactNode {
  const { t } = useFormatter();
  const entries = getEntriesAfterSignOff(proof.job);
  if (entries === null) {
    return null;
  }
  return (
    <Section
      heading={
        <>
          <Text style={sharedStyles.heading}>{t('afterSignOff')}</Text>
          <Text style={sharedStyles.caption}>
            {t('afterSignOffExplanation')}
          </Text>
        </>
      }
    >
      {entries.tasks.map(task => (
        <TaskRow
          key={task.id}
          task={task}
          label={`${task.areaName}: ${task.label}`}
          state={task.done ? 'done' : 'withdrawn'}
          jobDate={proof.job.date}
        />
      ))}
      {entries.irregularities.map(irregularity => (
        <IrregularityBlock
          key={irregularity.id}
          irregularity={irregularity}
          proof={proof}
        />
      ))}
      {entries.signature && (
        <SignatureBlock signature={entries.signature} proof={proof} />
      )}
    </Section>
  );
}
