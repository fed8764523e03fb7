import type { CsvRow } from '../../http/csvResponse';
import { formatCsvInstant } from '../../http/formatCsvInstant';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import type { SiteProof, Visit } from './Proof';
import { createProofFormatter } from './ProofFormatter';

/** Returns the CSV of a site and period: one row for each planned visit. */
export function createVisitTable(proof: SiteProof): {
  header: string[];
  rows: CsvRow[];
} {
  const { t, ...format } = createProofFormatter(proof);
  const formatInstant = (instant: string | null): string | null =>
    instant && formatCsvInstant(instant, getZoneOffsets(proof.timeZone));
  const columns: [title: string, getCell: (visit: Visit) => CsvRow[number]][] =
    [
      [t('date'), visit => visit.date],
      [t('status'), visit => format.translateTerm(visit.visitStatus)],
      [t('started'), visit => formatInstant(visit.startedAt)],
      [t('finished'), visit => formatInstant(visit.finishedAt)],
      [t('minutes'), visit => visit.minutes],
      [t('workers'), format.formatWorkers],
      [t('tasksDone'), visit => visit.doneCount],
      [t('tasksPlanned'), visit => visit.taskCount],
      [
        t('notDone'),
        visit => visit.undoneTasks.map(format.formatUndoneTask).join('\n'),
      ],
      [
        t('irregularities'),
        visit => visit.irregularities.map(format.formatIrregularity).join('\n'),
      ],
      [t('signedBy'), visit => visit.signerName],
      [t('skipReason'), visit => visit.signatureSkipReason],
      [t('customer'), visit => visit.customerName],
      [t('site'), visit => visit.siteName],
      [t('address'), visit => visit.siteAddress],
      [t('reportId'), visit => visit.id],
    ];
  return {
    header: columns.map(([title]) => title),
    rows: proof.visits.map(visit =>
      columns.map(([, getCell]) => getCell(visit)),
    ),
  };
}
