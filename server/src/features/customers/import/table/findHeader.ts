import { orderBy, sumBy } from 'es-toolkit';
import { describeHeader } from '../mapping/describeHeader';
import { countFilledCells, type SheetRow } from './Table';

export const HEADER_SEARCH_ROW_COUNT = 40;

export interface HeaderMatch<Candidate> {
  candidate: Candidate;
  header: SheetRow;
  knownColumnCount: number;
}

function countKnownColumns(row: SheetRow, precedingRows: SheetRow[]): number {
  const knownCount = row.cells.filter(
    cell => describeHeader(cell) !== null,
  ).length;
  const minTableWidth = Math.max(2, countFilledCells(row));
  // A data row can hold a few such words too, for example "Customer" and "Active".
  const isDataRow =
    knownCount * 2 <= countFilledCells(row) &&
    precedingRows.some(
      preceding => countFilledCells(preceding) >= minTableWidth,
    );
  return isDataRow ? 0 : knownCount;
}

/**
 * Finds the header of each candidate, which is a sheet or the result of one
 * separator, and sorts them so that the most likely customer list is first.
 */
export function rankHeaders<Candidate extends { rows: SheetRow[] }>(
  candidates: Candidate[],
): HeaderMatch<Candidate>[] {
  const matches = candidates.flatMap(candidate => {
    const rows = candidate.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
    const rowMatches = rows.map((header, index) => ({
      candidate,
      header,
      knownColumnCount: countKnownColumns(header, rows.slice(0, index)),
    }));
    // The sort is stable: among equals, the first row that is not a one-cell title wins.
    return orderBy(
      rowMatches,
      [
        match => match.knownColumnCount,
        match => Math.min(2, countFilledCells(match.header)),
      ],
      ['desc'],
    ).slice(0, 1);
  });
  return orderBy(
    matches,
    [
      match => match.knownColumnCount,
      match => countFilledCells(match.header),
      // In a list with one column, a comma within a name separates nothing.
      match =>
        sumBy(match.candidate.rows, row =>
          Number(row.cells.length > match.header.cells.length),
        ),
    ],
    ['desc', 'desc', 'asc'],
  );
}
