import { Injectable, type StreamableFile } from '@nestjs/common';
import type { MinutesCsvQuery } from '@spruceline/contract';
import { keyBy } from 'es-toolkit';
import type { UserActor } from '../../db/Actor';
import { createCsvResponse, type CsvRow } from '../../http/csvResponse';
import {
  type Cells,
  COLUMNS_BY_EXPORT,
  createJobFormatter,
  toHours,
} from './exportColumns';
import { getExportTranslator } from './exportTexts';
import { MinutesService } from './MinutesService';

function createExport(
  kind: keyof typeof COLUMNS_BY_EXPORT,
  actor: UserActor,
  { from, to, separator, language = actor.language }: MinutesCsvQuery,
  records: Iterable<Cells> | AsyncIterable<Cells>,
): StreamableFile {
  const t = getExportTranslator(language);
  const columns = COLUMNS_BY_EXPORT[kind];
  async function* generateRows(): AsyncGenerator<CsvRow> {
    for await (const cells of records) {
      yield columns.map(column => cells[column] ?? null);
    }
  }
  return createCsvResponse({
    baseName: `${kind} ${from} ${to}`,
    separator,
    header: columns.map(column => t(column)),
    rows: generateRows(),
  });
}

@Injectable()
export class ReportExportService {
  constructor(private readonly minutesService: MinutesService) {}

  async exportTotals(
    actor: UserActor,
    query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    const t = getExportTranslator(query.language ?? actor.language);
    const { workers, customers } = await this.minutesService.getReport(
      actor,
      query,
    );
    const records = [
      ...workers.map(total => ({ ...total, type: t('worker') })),
      ...customers.map(total => ({ ...total, type: t('customer') })),
    ].map(total => ({ ...total, hours: toHours(total.minutes) }));
    return createExport('minutes', actor, query, records);
  }

  /** One line for each job, by customer. */
  async exportJobs(
    actor: UserActor,
    query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    const { minutesService } = this;
    const { customers } = await minutesService.getReport(actor, query);
    const formatJob = createJobFormatter(
      query.language ?? actor.language,
      actor.timeZone,
    );
    async function* generateRecords(): AsyncGenerator<Cells> {
      for (const customer of customers) {
        const customerQuery = { ...query, customerId: customer.id };
        for await (const line of minutesService.streamJobLines(
          actor,
          customerQuery,
        )) {
          yield formatJob(line, customer);
        }
      }
    }
    return createExport('jobs', actor, query, generateRecords());
  }

  /** One line for each worker and job, by worker. */
  async exportTimesheet(
    actor: UserActor,
    query: MinutesCsvQuery,
  ): Promise<StreamableFile> {
    const { minutesService } = this;
    const { workers, customers } = await minutesService.getReport(actor, query);
    const customersById = keyBy(customers, customer => customer.id);
    const formatJob = createJobFormatter(
      query.language ?? actor.language,
      actor.timeZone,
    );
    async function* generateRecords(): AsyncGenerator<Cells> {
      for (const worker of workers) {
        const workerQuery = { ...query, workerId: worker.id };
        for await (const line of minutesService.streamJobLines(
          actor,
          workerQuery,
        )) {
          yield formatJob(line, customersById[line.customerId], worker.name);
        }
      }
    }
    return createExport('timesheet', actor, query, generateRecords());
  }
}
