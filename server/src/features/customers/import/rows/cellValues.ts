import { foldText } from '@spruceline/contract';
import { partition } from 'es-toolkit';
import { unescapeSpreadsheetText } from '../../../../http/spreadsheetText';
import type { AddressPart } from '../mapping/describeHeader';

const TRUE_WORD =
  /^(?:yes|y|true|1|x|active|ja|wahr|aktiv|oui|vrai|actif|si|verdadero|activo)$/;
const FALSE_WORD =
  /^(?:no|n|false|0|inactive|nein|falsch|inaktiv|non|faux|inactif|falso|inactivo)$/;
const PLACEHOLDER = /^(?:[-–—?]+|#?n\/?a|null|none)$/i;

// Zero-width space, direction marks and byte-order mark, as pasting leaves them.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;

function normalizeText(text: string): string {
  return text
    .normalize()
    .replace(INVISIBLE_CHARACTERS, '')
    .replaceAll('\u00a0', ' ')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Removes the wrappers that keep a value text or make it a link in a spreadsheet. */
export function cleanCell(cell: string): string {
  if (cell === '') {
    return cell;
  }
  const text = normalizeText(cell)
    .replace(/^="([^"]*)"$/, '$1')
    .replace(/^=HYPERLINK\("((?:mailto|tel):[^"]*)".*\)$/i, '$1')
    .replace(/^=HYPERLINK\(.*"([^"]*)"\)$/i, '$1');
  return unescapeSpreadsheetText(text);
}

export function omitPlaceholder(text: string): string {
  return PLACEHOLDER.test(text) ? '' : text;
}

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}

export function toAddressLine(text: string): string {
  const lines = text.split('\n').map(line => line.trim().replace(/,$/, ''));
  return toSingleLine(lines.filter(Boolean).join(', '));
}

/** True when a stored text and a cell differ only in what reading a cell normalises. */
export function isSameText(first: string, second: string): boolean {
  return (
    first === second ||
    [toSingleLine, toAddressLine].some(
      toLine => toLine(normalizeText(first)) === toLine(normalizeText(second)),
    )
  );
}

export function toComparisonKey(text: string): string {
  return toSingleLine(normalizeText(text.replaceAll(',', ' ')));
}

/** Accepts lists, `Name <address>` and `mailto:` links. Google Contacts separates with `:::`. */
export function splitEmails(text: string): string[] {
  return text
    .replace(/"[^"]*"\s*</g, '<')
    .split(/[;,\n]|:::|\s\/\s/)
    .map(part => /<([^<>]*)>\s*$/.exec(part)?.[1] ?? part.trim())
    .flatMap(part => (part.split('@').length > 2 ? part.split(/\s+/) : part))
    .map(part => part.replace(/^mailto:([^?]*).*/i, '$1').toLowerCase())
    .filter(Boolean);
}

/** Returns NaN for text that is not a decimal number. */
export function parseDecimal(text: string): number {
  const normalized = text
    .normalize('NFKC')
    .replace(',', '.')
    .replace('−', '-')
    .replace(/°$/, '')
    // Accounting formats write a negative number as (1.5) or 1.5-.
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  return /^[+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d+)?$/i.test(normalized)
    ? Number(normalized)
    : NaN;
}

/** Returns undefined for text that is neither true nor false. */
export function parseBoolean(text: string): boolean | undefined {
  const word = foldText(text);
  if (TRUE_WORD.test(word)) {
    return true;
  }
  return FALSE_WORD.test(word) ? false : undefined;
}

const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?e\+(\d+)$/i;

/** True for text such as 4.93056E+11, which has lost the last digits of the number. */
export function isRoundedNumber(text: string): boolean {
  const [, decimals = '', exponent = '0'] =
    SCIENTIFIC_NOTATION.exec(text) ?? [];
  return decimals.length < Number(exponent);
}

/** Undoes a number format on a customer number: 1042.0 and 1.042E+03 become 1042. */
export function toPlainNumber(text: string): string {
  const normalized = text.normalize('NFKC');
  return SCIENTIFIC_NOTATION.test(normalized)
    ? String(parseDecimal(normalized))
    : normalized.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Thousands separators may be part of a firm's numbering, so they are stored but not compared. */
export function toNumberKey(text: string): string {
  const number = toPlainNumber(toSingleLine(text));
  return /^[1-9]\d{0,2}(?:[.,' ]\d{3})+$/.test(number)
    ? number.replace(/\D/g, '')
    : number;
}

export function isSpreadsheetError(text: string): boolean {
  return /^#(?:NAME\?|(?:REF|VALUE|ERROR|NUM|DIV\/0|WERT|BEZUG)!|#{3,})$/.test(
    text,
  );
}

interface AddressCell {
  text: string;
  addressPart?: AddressPart;
}

/** Puts the street first and else keeps the column order: "5 Main St, Austin, TX 78701". */
export function joinAddress(unorderedCells: AddressCell[]): string {
  const cells = partition(
    unorderedCells,
    ({ addressPart }) =>
      !['postcode', 'city', 'region'].includes(addressPart ?? ''),
  ).flat();
  const getPart = (index: number): AddressPart | undefined =>
    cells[index]?.addressPart;
  const leadsNextCell = (index: number): boolean =>
    (getPart(index) === 'postcode' && getPart(index + 1) === 'city') ||
    (getPart(index) === 'houseNumber' && index === 0);
  const followsPreviousCell = (index: number): boolean =>
    !leadsNextCell(index) &&
    (getPart(index) === 'houseNumber' ||
      (getPart(index) === 'postcode' && getPart(index - 1) !== 'street'));
  return cells
    .map(({ text }, index) => {
      const separator =
        leadsNextCell(index - 1) || followsPreviousCell(index) ? ' ' : ', ';
      return index === 0 ? text : separator + text;
    })
    .join('');
}
