import type { CustomerTotal, Language } from '@spruceline/contract';
import { round } from 'es-toolkit';
import type { CsvRow } from '../../http/csvResponse';
import { formatCsvInstant } from '../../http/formatCsvInstant';
import { getZoneOffsets } from '../accounts/zoneOffsets';
import { getExportTranslator } from './exportTexts';
import type { JobLine } from './MinutesService';

const TIME_COLUMNS = ['date', 'start', 'end', 'minutes'] as const;

// prettier-ignore
export const COLUMNS_BY_EXPORT = {
  minutes: ['name', 'minutes', 'hours', 'type', 'jobCount', 'workerMinutes', 'number'],
  jobs: [
    'customer', 'number', 'orderReference', 'site', 'address', ...TIME_COLUMNS, 'hours',
    'workers', 'doneCount', 'taskCount', 'signed', 'invoiced', 'timeFlags', 'timeNote', 'jobId',
  ],
  timesheet: ['worker', ...TIME_COLUMNS, 'hours', 'customer', 'site', 'timeFlags', 'timeNote', 'jobId'],
} as const;

type Column =
  (typeof COLUMNS_BY_EXPORT)[keyof typeof COLUMNS_BY_EXPORT][number];

export type Cells = Partial<Record<Column, CsvRow[number]>>;

type JobFormatter = (
  line: JobLine,
  customer: CustomerTotal | undefined,
  workerName?: string,
) => Cells;

export function toHours(minutes: number): number {
  return round(minutes / 60, 2);
}

export function createJobFormatter(
  language: Language,
  timeZone: string,
): JobFormatter {
  const t = getExportTranslator(language);
  const [yes, no] = [t('yes'), t('no')];
  const zoneOffsets = getZoneOffsets(timeZone);

  return (line, customer, workerName) => ({
    worker: workerName,
    customer: customer?.name ?? line.customerName,
    number: customer?.number,
    orderReference: customer?.orderReference,
    site: line.siteName,
    address: line.siteAddress,
    date: line.date,
    start: formatCsvInstant(line.startedAt, zoneOffsets),
    end: formatCsvInstant(line.finishedAt, zoneOffsets),
    minutes: line.minutes,
    hours: toHours(line.minutes),
    workers: line.workerNames.join(', '),
    doneCount: line.doneCount,
    taskCount: line.taskCount,
    signed: line.signatureId === null ? no : yes,
    invoiced: line.invoiced ? yes : no,
    timeFlags: line.timeFlags.map(flag => t(flag)).join(', '),
    timeNote: line.timeNote,
    jobId: line.id,
  });
}
