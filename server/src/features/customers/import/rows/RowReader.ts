import {
  foldText,
  type ImportField,
  type ImportMapping,
  toCompactText,
} from '@spruceline/contract';
import { groupBy, minBy, uniq } from 'es-toolkit';
import { type AddressPart, describeHeader } from '../mapping/describeHeader';
import { PHONE_PATTERNS } from '../mapping/headerPatterns';
import {
  cleanCell,
  joinAddress,
  omitPlaceholder,
  splitEmails,
  toSingleLine,
} from './cellValues';

interface Column {
  index: number;
  addressPart?: AddressPart;
  phoneRank: number;
  /** The index of the column that labels this one's values, or -1. */
  labelIndex: number;
}

const FAX_LABEL = /fax|telecopie/;
const BUSINESS_LABEL =
  /work|business|geschaft|arbeit|travail|profession|trabajo/;

/** Google Contacts pairs "Phone 1 - Value" with "Phone 1 - Label" or "Phone 1 - Type". */
function findLabelIndex(header: string, compactHeaders: string[]): number {
  const prefix = /^(.+)value$/.exec(toCompactText(header))?.[1];
  return prefix === undefined
    ? -1
    : compactHeaders.findIndex(
        other => other === `${prefix}label` || other === `${prefix}type`,
      );
}

/** Reads a field's value from the cells of a row. A field may span several columns. */
export class RowReader {
  private readonly columnsByField: Partial<Record<ImportField, Column[]>>;

  constructor(headers: string[], mapping: ImportMapping) {
    const compactHeaders = headers.map(toCompactText);
    const columns = headers.map((header, index) => {
      const meaning = describeHeader(header);
      return {
        index,
        addressPart: meaning?.addressPart,
        phoneRank: meaning?.phoneRank ?? PHONE_PATTERNS.length,
        labelIndex: findLabelIndex(header, compactHeaders),
      };
    });
    this.columnsByField = groupBy(
      columns,
      column => mapping[column.index] ?? 'skipped',
    );
  }

  /** Returns the first non-empty cell of `field`, on one line. */
  readLine(cells: string[], field: ImportField): string {
    return toSingleLine(this.listFilledCells(cells, field)[0]?.text ?? '');
  }

  readParagraphs(cells: string[], field: ImportField): string[] {
    return uniq(this.listFilledCells(cells, field).map(cell => cell.text));
  }

  readAddress(cells: string[], field: ImportField): string {
    return joinAddress(this.listFilledCells(cells, field));
  }

  readPersonName(cells: string[]): string {
    const parts = [
      ...this.listFilledCells(cells, 'firstName'),
      ...this.listFilledCells(cells, 'lastName'),
    ];
    return (
      this.readLine(cells, 'contactName') ||
      toSingleLine(parts.map(part => part.text).join(' '))
    );
  }

  /** An empty company marks a private person; an empty customer name is an omission. */
  readCustomerName(cells: string[]): string {
    return (
      this.readLine(cells, 'company') ||
      (this.columnsByField.name
        ? this.readLine(cells, 'name')
        : this.readPersonName(cells))
    );
  }

  readEmails(cells: string[]): string[] {
    return uniq(
      this.listFilledCells(cells, 'contactEmail').flatMap(cell =>
        splitEmails(omitPlaceholder(cell.text)),
      ),
    );
  }

  /** Prefers the business number, and never returns one that is labelled as a fax. */
  readPhone(cells: string[]): string {
    const phones = this.listFilledCells(cells, 'phone').flatMap(
      ({ text, phoneRank, labelIndex }) => {
        const labels = foldText(cells[labelIndex] ?? '').split(':::');
        return text.split(':::').flatMap((number, index) => {
          const label = labels[index] ?? labels[0] ?? '';
          return FAX_LABEL.test(label)
            ? []
            : { number, rank: BUSINESS_LABEL.test(label) ? 0 : phoneRank };
        });
      },
    );
    const number = minBy(phones, phone => phone.rank)?.number ?? '';
    return toSingleLine(number.replace(/^tel:/i, '')).trim();
  }

  private listFilledCells(
    cells: string[],
    field: ImportField,
  ): (Column & { text: string })[] {
    return (this.columnsByField[field] ?? [])
      .map(column => ({
        text: cleanCell(cells[column.index] ?? ''),
        ...column,
      }))
      .filter(cell => cell.text !== '');
  }
}
