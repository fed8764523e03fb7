import { Text } from '@react-pdf/renderer';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { SiteProof } from '../Proof';
import { useFormatter } from './FormatterContext';
import { ProofPage } from './ProofPage';
import { ProofSummary } from './ProofSummary';
import { COLORS } from './theme';
import { VisitTable } from './VisitTable';

export function SitePages({ proof }: { proof: SiteProof }): ReactNode {
  const { t, ...format } = useFormatter();
  const { visits, timeZone } = proof;
  const completedVisits = visits.filter(
    visit => visit.visitStatus === 'completed',
  );
  const missedVisits = visits.filter(
    visit => visit.visitStatus === 'no_report',
  );
  const dueVisits = [...completedVisits, ...missedVisits];
  const asOf = t('asOf', { time: format.formatDateTime(proof.createdAt) });
  return (
    <ProofPage
      companyName={proof.companyName}
      title={t('siteTitle')}
      subtitle={[proof.from, proof.to].map(format.formatDate).join(' – ')}
      footnote={`${asOf} · ${t('timeZone', { timeZone })}`}
    >
      <ProofSummary
        site={proof}
        tiles={[
          {
            label: t('visitsCompleted'),
            value: t('fraction', {
              done: completedVisits.length,
              total: dueVisits.length,
            }),
          },
          {
            label: format.translateTerm('no_report'),
            value: missedVisits.length,
            color: missedVisits.length > 0 ? COLORS.caution : undefined,
          },
          {
            label: t('tasksDone'),
            value: t('fraction', {
              done: sumBy(dueVisits, visit => visit.doneCount),
              total: sumBy(dueVisits, visit => visit.taskCount),
            }),
          },
          {
            label: t('totalDuration'),
            value: format.formatDuration(
              sumBy(completedVisits, visit => visit.minutes ?? 0),
            ),
          },
        ]}
      />
      {visits.length > 0 ? (
        <VisitTable visits={visits} />
      ) : (
        <Text>{t('noVisits')}</Text>
      )}
    </ProofPage>
  );
}
