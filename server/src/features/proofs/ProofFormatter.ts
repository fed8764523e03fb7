import {
  type EntryLocation,
  getCompanyDate,
  isReceivedLate,
  type JobSummary,
} from '@spruceline/contract';
import { createFormatter, type Formatter } from '../../i18n/createFormatter';
import { getDomainTranslator } from '../../i18n/domainTexts';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import type { ProofContext, Visit } from './Proof';
import { getProofTranslator } from './proofTexts';

/** The wording that the PDFs, the CSV and the report mail share. */
export interface ProofFormatter extends Formatter {
  t: ReturnType<typeof getProofTranslator>;
  translateTerm: ReturnType<typeof getDomainTranslator>;
  /** The time alone if `instant` is on `date`, else with its date. */
  formatTimeOn(instant: string, date: string): string;
  formatDuration(minutes: number): string;
  formatAddress(
    location: Pick<EntryLocation, 'address' | 'siteProximity'>,
  ): string;
  /** "received 18:41" for an entry that arrived late. */
  formatDelay(
    at: string | null,
    receivedAt: string | null,
    date: string,
  ): string | null;
  formatWorkers(job: JobSummary): string;
  formatUndoneTask(task: Visit['undoneTasks'][number]): string;
  formatIrregularity(irregularity: Visit['irregularities'][number]): string;
}

export function createProofFormatter({
  language,
  timeZone,
}: ProofContext): ProofFormatter {
  const t = getProofTranslator(language);
  const translateTerm = getDomainTranslator(language);
  const formatter = createFormatter(language, timeZone);

  function formatTimeOn(instant: string, date: string): string {
    return getCompanyDate(instant, getZoneOffsets(timeZone)) === date
      ? formatter.formatTime(instant)
      : formatter.formatDateTime(instant);
  }

  return {
    ...formatter,
    t,
    translateTerm,
    formatTimeOn,
    formatDuration: minutes =>
      minutes < 60
        ? t('durationMinutes', { minutes })
        : t('durationHours', {
            hours: Math.floor(minutes / 60),
            minutes: minutes % 60,
          }),
    formatAddress: ({ address, siteProximity }) =>
      address ?? t(siteProximity === 'away' ? 'away' : 'addressUnavailable'),
    formatDelay: (at, receivedAt, date) =>
      at !== null && receivedAt !== null && isReceivedLate(at, receivedAt)
        ? t('received', { time: formatTimeOn(receivedAt, date) })
        : null,
    formatWorkers: job => job.workers.map(worker => worker.name).join(', '),
    formatUndoneTask({ areaName, label, notDoneReason, afterSignOff }) {
      const remark = afterSignOff ? t('tickAfterSignOff') : notDoneReason;
      return `${areaName}: ${label}${remark ? ` (${remark})` : ''}`;
    },
    formatIrregularity: ({ category, severity, resolved, description }) =>
      `${translateTerm(category)} (${t(severity)}, ${t(resolved ? 'resolved' : 'open')}): ${description}`,
  };
}
