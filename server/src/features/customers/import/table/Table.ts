export interface SheetRow {
  /** The row number that a spreadsheet shows. */
  number: number;
  cells: string[];
}

/** Holds no blank rows. */
export interface Table {
  header: SheetRow;
  rows: SheetRow[];
  /** Further sheets of a workbook that look like customer lists. */
  otherSheets: { name: string; headerRow: number }[];
}

export function countFilledCells(row: SheetRow): number {
  return row.cells.filter(cell => cell !== '').length;
}
