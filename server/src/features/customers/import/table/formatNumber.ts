import { format, isDateFormat, isValidFormat } from 'numfmt';

/** The formats that a workbook refers to by id alone (ECMA-376, `numFmt`). */
export const BUILT_IN_FORMATS = new Map([
  [2, '0.00'],
  [3, '#,##0'],
  [4, '#,##0.00'],
  [9, '0%'],
  [10, '0.00%'],
]);

function getSignificantDigits(text: string): string {
  return text.replace(/\D/g, '').replace(/^0+(?=\d)/, '');
}

/**
 * Returns `value` as a spreadsheet displays it. Returns undefined for a date, and
 * if the display hides a digit or the sign, which would move a coordinate.
 */
export function formatNumber(
  value: number,
  pattern: string,
): string | undefined {
  if (!isValidFormat(pattern) || isDateFormat(pattern)) {
    return undefined;
  }
  const text = format(pattern, value).trim();
  // A spreadsheet has 15 significant digits; the rest is floating-point error.
  const storedText = String(Number(value.toPrecision(15)));
  const hasEveryDigit = getSignificantDigits(text).includes(
    getSignificantDigits(storedText),
  );
  const hasSign = value >= 0 || text.startsWith('-');
  return hasEveryDigit && hasSign ? text : undefined;
}
