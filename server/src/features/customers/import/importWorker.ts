import type {
  Customer,
  ImportColumns,
  ImportMapping,
  ImportResult,
  Problem,
} from '@spruceline/contract';
import { chunk } from 'es-toolkit';
import { ProblemError } from '../../../http/ProblemError';
import {
  createWriteBatch,
  type WriteBatch,
  type WriteContext,
} from '../store/writeBatch';
import { suggestMapping } from './mapping/suggestMapping';
import { planImport, toOutcome } from './plan/planImport';
import { cleanCell, toSingleLine } from './rows/cellValues';
import { readTable } from './table/readTable';
import type { Table } from './table/Table';

const BATCH_SIZE = 500;
const SAMPLE_COUNT = 3;
const SAMPLE_LENGTH = 80;

/** A thrown ProblemError would lose its class and fields between threads. */
export type WorkerReply<Value> = { value: Value } | { problem: Problem };

export interface PrepareRequest {
  bytes: Uint8Array;
  mapping?: ImportMapping;
  companyId: string;
  /** The company's customers. Text, so that the main thread need not parse or clone them. */
  customersJson: string;
  /** Omitted for a dry run. */
  context?: WriteContext;
}

export interface PreparedImport {
  result: ImportResult;
  batches: WriteBatch[];
}

async function processTable<Value>(
  bytes: Uint8Array,
  process: (table: Table) => Value,
): Promise<WorkerReply<Value>> {
  try {
    return { value: process(await readTable(Buffer.from(bytes))) };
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
  bytes: Uint8Array,
): Promise<WorkerReply<ImportColumns>> {
  return processTable(bytes, table => {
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

export function prepareImport({
  bytes,
  mapping,
  companyId,
  customersJson,
  context,
}: PrepareRequest): Promise<WorkerReply<PreparedImport>> {
  return processTable(bytes, table => {
    const customers = JSON.parse(customersJson) as Customer[];
    const { updates, result } = planImport(
      table,
      { id: companyId, customers },
      mapping,
    );
    return context
      ? {
          result,
          batches: chunk(updates, BATCH_SIZE).map(batch =>
            createWriteBatch(batch, context),
          ),
        }
      : {
          result: { ...result, outcomes: updates.map(toOutcome) },
          batches: [],
        };
  });
}
