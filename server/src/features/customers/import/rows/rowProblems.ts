import type { ImportField, ImportProblem } from '@spruceline/contract';

const DETAIL_BY_CODE: Record<ImportProblem['code'], string> = {
  missing_name: 'The row has no customer name',
  ambiguous_name: 'The name fits several customers',
  conflicting_value: 'An earlier row gives this customer a different value',
  invalid_email: 'The e-mail address is invalid',
  invalid_position: 'The latitude and longitude are not a valid position',
  invalid_value: 'The value is invalid',
  rounded_number: 'A spreadsheet rounded the number and lost its last digits',
  too_long: 'The value is too long',
  extra_cells: 'The row has more cells than the header',
  summary_row: 'The row is a total or a footer',
  other_sheet: 'Only one sheet is imported, and this one is not',
};

const MAX_QUOTED_LENGTH = 80;

export interface RowFault {
  code: ImportProblem['code'];
  field?: ImportField;
  value?: string;
}

function truncate(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

export function createRowProblem(
  row: number,
  customerName: string,
  { code, field, value = '' }: RowFault,
): ImportProblem {
  const quotedValue = value && `: "${truncate(value)}"`;
  return {
    row,
    code,
    field: field ?? null,
    value: truncate(value),
    customerName: truncate(customerName),
    detail: `${DETAIL_BY_CODE[code]}${quotedValue}.`,
  };
}
