import type {
  Customer,
  ImportColumns,
  ImportMapping,
  ImportOutcome,
  ImportResult,
  Problem,
} from '@spruceline/contract';
import { ProblemError } from '../../../http/ProblemError';
import {
  createWriteBatch,
  type WriteBatch,
  type WriteContext,
} from '../store/writeBatch';
import { suggestMapping } from './mapping/suggestMapping';
import { planImport, toOutcome } from './plan/planImport';
import { cleanCell, toSingleLine } from './rows/cellValues';
import { parseRows } from './rows/parseRows';
import { readTable } from './table/readTable';
import type { Table } from './table/Table';

const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;

/** A thrown ProblemError would lose its class and fields between threads. */
export type WorkerReply<Value> = { value: Value } | { problem: Problem };

export interface PlanRequest {
  file: Uint8Array;
  mapping?: ImportMapping;
  companyId: string;
  /** JSON arrays of the company's customers, which the main thread does not parse. */
  customerPages: ArrayBuffer[];
  /** Omitted for a dry run. */
  output?: { context: WriteContext; batches: WritableStream<WriteBatch> };
}

async function toReply<Value>(
  work: () => Promise<Value>,
): Promise<WorkerReply<Value>> {
  try {
    return { value: await work() };
  } catch (error) {
    if (error instanceof ProblemError) {
      return { problem: error.problem };
    }
    throw error;
  }
}

function listSamples(table: Table, columnIndex: number): string[] {
  const samples: string[] = [];
  for (const { cells } of table.rows) {
    const text = cleanCell(cells[columnIndex] ?? '');
    if (text !== '') {
      samples.push(toSingleLine(text).slice(0, SAMPLE_LENGTH));
    }
    if (samples.length === SAMPLE_COUNT) {
      break;
    }
  }
  return samples;
}

export function describeColumns(
  file: Uint8Array,
): Promise<WorkerReply<ImportColumns>> {
  return toReply(async () => {
    const table = await readTable(Buffer.from(file));
    if (table.rows.length === 0) {
      throw new ProblemError('import_empty');
    }
    return {
      headerRow: table.header.number,
      rowCount: table.rows.length,
      columns: table.header.cells.map((header, index) => ({
        header,
        samples: listSamples(table, index),
      })),
      mapping: suggestMapping(table.header.cells),
    };
  });
}

export function planFile({
  file,
  mapping,
  companyId,
  customerPages,
  output,
}: PlanRequest): Promise<WorkerReply<ImportResult>> {
  return toReply(async () => {
    const parsed = await readTable(Buffer.from(file)).then(table =>
      parseRows(table, mapping),
    );
    // Empties the array, so that its buffers are freed before the batches are written.
    const customers = customerPages
      .splice(0)
      .flatMap(page => JSON.parse(Buffer.from(page).toString()) as Customer[]);
    const company = { id: companyId, customers };
    if (!output) {
      const outcomes: ImportOutcome[] = [];
      const result = await planImport(parsed, company, updates =>
        outcomes.push(...updates.map(toOutcome)),
      );
      return { ...result, outcomes };
    }
    const writer = output.batches.getWriter();
    const result = await planImport(parsed, company, updates =>
      writer.write(createWriteBatch(updates, output.context)),
    );
    await writer.close();
    return result;
  });
}
