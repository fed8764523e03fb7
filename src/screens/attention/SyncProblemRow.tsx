import type { ProblemCode, SyncProblem } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Column';
import { UnsyncedEntries } from '../../components/office/UnsyncedEntries';
import { BarRow } from '../../components/ui/BarRow';
import { Text } from '../../components/ui/Text';
import { joinParts } from '../../i18n/joinParts';
import { useFormat } from '../../i18n/useFormat';
import { SPACE } from '../../theme/metrics';
import { SyncProblemActions } from './SyncProblemActions';

interface Props {
  problem: SyncProblem;
  /** Names and links the job, for a row outside the job's own report. */
  showsJob?: boolean;
}

export function SyncProblemRow({
  problem,
  showsJob = false,
}: Props): ReactNode {
  const { t } = useTranslation('office');
  const { t: translateProblem } = useTranslation('problems');
  const { formatDay, toDate } = useFormat();
  const {
    kind,
    code,
    remedy,
    job,
    entries,
    dismissed,
    userName: name,
  } = problem;
  const date = job?.date ?? toDate(problem.reportedAt);
  const subject = t(`problem.subject.${kind}`, { name });
  const siteName = showsJob ? job?.siteName : undefined;

  function explainProblem(): string {
    if (remedy === 'none') {
      const cause =
        code === 'not_found'
          ? t('problem.removed')
          : translateProblem([code as ProblemCode, 'unknown']);
      return kind === 'write'
        ? `${cause} ${t('problem.remedy.none')}`
        : t('problem.imageLost');
    }
    return remedy === 'retry_on_device' && kind !== 'write'
      ? t('problem.retryUpload', { name })
      : t(`problem.remedy.${remedy}`, { name });
  }

  return (
    <BarRow
      title={siteName ?? subject}
      caption={joinParts(
        siteName && subject,
        formatDay(date),
        dismissed && t('problem.dismissed'),
      )}
      color={dismissed ? 'inkMuted' : 'caution'}
      style={styles.row}
    >
      <Column gap="sm" style={styles.body}>
        <Text>{explainProblem()}</Text>
        {entries.length > 0 && (
          <UnsyncedEntries entries={entries} date={date} />
        )}
        <SyncProblemActions problem={problem} showsJob={showsJob} />
      </Column>
    </BarRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs },
  body: { marginTop: SPACE.sm },
});
