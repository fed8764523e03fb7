import {
  type Contact,
  contactFieldsSchema,
  customerFieldsSchema,
  foldText,
  hasContactDetails,
  hasNameColumn,
  type ImportField,
  type ImportMapping,
  type ImportProblem,
  latitudeSchema,
  longitudeSchema,
  type Site,
  siteFieldsSchema,
  toFieldErrors,
} from '@spruceline/contract';
import * as z from 'zod';
import { ProblemError } from '../../../../http/ProblemError';
import { suggestMapping } from '../mapping/suggestMapping';
import type { SheetRow, Table } from '../table/Table';
import {
  isRoundedNumber,
  isSpreadsheetError,
  omitPlaceholder,
  parseBoolean,
  parseDecimal,
  toAddressLine,
} from './cellValues';
import { createRowProblem, type RowFault } from './rowProblems';
import { RowReader } from './RowReader';

export type ContactEntry = Partial<
  Pick<Contact, 'name' | 'role' | 'email' | 'phone'>
>;
export type SiteEntry = Partial<Omit<Site, 'id' | 'customerId' | 'areas'>>;

/** A valid row. The empty string and undefined stand for an empty cell. */
export interface ImportRow {
  rowNumber: number;
  id: string;
  name: string;
  number: string;
  billingAddress: string;
  orderReference: string;
  noteParagraphs: string[];
  active?: boolean;
  contacts: ContactEntry[];
  site?: SiteEntry;
}

const MAX_EMAILS_PER_ROW = 20;

const SUMMARY_NAME_PATTERNS = [
  /^(?:(?:grand |sub)?totals?|(?:gesamt)?summe|gesamt):?[ \d]*$/,
  /^\(?\d+ (?:rows?|records?|customers?|clients?)(?: affected)?\)?$/,
  /^(?:exported|generated|printed) (?:on|at|by)\b/,
  // A ruler, such as -----, or the fence of a pasted code block.
  /^[-=_*~`]*$/,
];

const {
  name: optionalNameSchema,
  role,
  email,
  phone,
} = contactFieldsSchema.shape;
const { billingAddress, orderReference, notes } = customerFieldsSchema.shape;

const rowTextsSchema = z.object({
  name: optionalNameSchema,
  number: customerFieldsSchema.shape.number.unwrap(),
  billingAddress,
  orderReference,
  notes,
  contactName: optionalNameSchema,
  contactRole: role,
  contactEmail: z.array(email).max(MAX_EMAILS_PER_ROW),
  phone,
  siteName: optionalNameSchema,
  siteAddress: siteFieldsSchema.shape.address,
  accessNotes: siteFieldsSchema.shape.accessNotes,
});

type RowTexts = z.infer<typeof rowTextsSchema> &
  Record<'id' | 'active' | 'lat' | 'lng' | 'siteArchived', string>;

function readTexts(reader: RowReader, cells: string[]): RowTexts {
  return {
    id: reader.readLine(cells, 'id').toLowerCase(),
    name: reader.readCustomerName(cells),
    number: omitPlaceholder(reader.readLine(cells, 'number')),
    billingAddress: reader.readAddress(cells, 'billingAddress'),
    orderReference: reader.readLine(cells, 'orderReference'),
    notes: reader.readParagraphs(cells, 'notes').join('\n'),
    active: reader.readLine(cells, 'active'),
    contactName: reader.readPersonName(cells),
    contactRole: reader.readLine(cells, 'contactRole'),
    contactEmail: reader.readEmails(cells),
    phone: omitPlaceholder(reader.readPhone(cells)),
    siteName: reader.readLine(cells, 'siteName'),
    siteAddress: toAddressLine(reader.readAddress(cells, 'siteAddress')),
    lat: omitPlaceholder(reader.readLine(cells, 'lat')),
    lng: omitPlaceholder(reader.readLine(cells, 'lng')),
    accessNotes: reader.readParagraphs(cells, 'accessNotes').join('\n'),
    siteArchived: reader.readLine(cells, 'siteArchived'),
  };
}

function findSchemaFault(texts: RowTexts): RowFault | undefined {
  const [error] = toFieldErrors(
    rowTextsSchema.safeParse(texts).error?.issues ?? [],
  );
  if (!error) {
    return undefined;
  }
  if (error.code === 'too_many') {
    return { code: 'too_long', field: 'contactEmail' };
  }
  const [field, index] = error.field.split('.') as [
    keyof RowTexts & ImportField,
    string?,
  ];
  return {
    code:
      error.code === 'invalid_email' || error.code === 'too_long'
        ? error.code
        : 'invalid_value',
    field,
    value:
      field === 'contactEmail' ? texts[field][Number(index)] : texts[field],
  };
}

function findValueFault(texts: RowTexts): RowFault | undefined {
  for (const [field, value] of Object.entries(texts)) {
    if (typeof value === 'string' && isSpreadsheetError(value)) {
      return { code: 'invalid_value', field: field as ImportField, value };
    }
  }
  for (const field of ['number', 'phone'] as const) {
    if (isRoundedNumber(texts[field])) {
      return { code: 'rounded_number', field, value: texts[field] };
    }
  }
  for (const field of ['active', 'siteArchived'] as const) {
    if (texts[field] !== '' && parseBoolean(texts[field]) === undefined) {
      return { code: 'invalid_value', field, value: texts[field] };
    }
  }
  const { lat, lng } = texts;
  const isPositionValid =
    (lat === '' && lng === '') ||
    (latitudeSchema.safeParse(parseDecimal(lat)).success &&
      longitudeSchema.safeParse(parseDecimal(lng)).success);
  return isPositionValid
    ? undefined
    : { code: 'invalid_position', value: `${lat} ${lng}`.trim() };
}

function findLayoutFault(
  row: SheetRow,
  header: SheetRow,
  texts: RowTexts,
): RowFault | undefined {
  // An unquoted separator has moved the following cells into the wrong columns.
  const extraCell = row.cells
    .slice(header.cells.length)
    .find(cell => cell !== '');
  if (extraCell !== undefined) {
    return { code: 'extra_cells', value: extraCell };
  }
  // In an address book, a footer's text is both the person's and the customer's name.
  const hasDetails =
    texts.id ||
    (texts.contactName !== '' && texts.contactName !== texts.name) ||
    texts.contactEmail.length > 0 ||
    texts.siteAddress;
  const isSummary =
    !hasDetails &&
    texts.name !== '' &&
    SUMMARY_NAME_PATTERNS.some(pattern => pattern.test(foldText(texts.name)));
  return isSummary ? { code: 'summary_row' } : undefined;
}

function toSiteEntry(texts: RowTexts): SiteEntry | undefined {
  const { siteName: name, siteAddress: address, lat, lng, accessNotes } = texts;
  if (!name && !address && !lat && !accessNotes) {
    return undefined;
  }
  return {
    name,
    address,
    accessNotes,
    archived: parseBoolean(texts.siteArchived),
    ...(lat !== '' && { lat: parseDecimal(lat), lng: parseDecimal(lng) }),
  };
}

function toImportRow(
  rowNumber: number,
  texts: RowTexts,
  noteParagraphs: string[],
): ImportRow {
  const [firstEmail, ...otherEmails] = texts.contactEmail;
  const contacts = [
    {
      name: texts.contactName,
      role: texts.contactRole,
      email: firstEmail,
      phone: texts.phone,
    },
    ...otherEmails.map(otherEmail => ({ email: otherEmail })),
  ];
  return {
    rowNumber,
    id: texts.id,
    name: texts.name,
    number: texts.number,
    billingAddress: texts.billingAddress,
    orderReference: texts.orderReference,
    noteParagraphs,
    active: parseBoolean(texts.active),
    contacts: contacts.filter(hasContactDetails),
    site: toSiteEntry(texts),
  };
}

/** Every row of a table is in exactly one of these lists. */
export interface ParsedRows {
  rows: ImportRow[];
  problems: ImportProblem[];
}

export function parseRows(
  table: Table,
  mapping: ImportMapping = suggestMapping(table.header.cells),
): ParsedRows {
  if (!hasNameColumn(mapping.slice(0, table.header.cells.length))) {
    throw new ProblemError('import_no_name_column');
  }
  const reader = new RowReader(table.header.cells, mapping);
  const rows: ImportRow[] = [];
  const problems = table.otherSheets.map(sheet =>
    createRowProblem(sheet.headerRow, '', {
      code: 'other_sheet',
      value: sheet.name,
    }),
  );
  for (const row of table.rows) {
    const texts = readTexts(reader, row.cells);
    const fault =
      findLayoutFault(row, table.header, texts) ??
      findSchemaFault(texts) ??
      findValueFault(texts);
    if (fault) {
      problems.push(createRowProblem(row.number, texts.name, fault));
    } else {
      const noteParagraphs = reader.readParagraphs(row.cells, 'notes');
      rows.push(toImportRow(row.number, texts, noteParagraphs));
    }
  }
  return { rows, problems };
}
