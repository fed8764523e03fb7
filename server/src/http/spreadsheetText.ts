// Spreadsheets evaluate text that starts with = + - @ (or their full-width
// forms), drop leading zeros, and round long digit strings. Text that already
// has apostrophes before such a start is escaped too, to keep this reversible.
const NEEDS_ESCAPE = /^'*(?:[=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeSpreadsheetText(text: string): string {
  return NEEDS_ESCAPE.test(text) ? `'${text}` : text;
}

export function unescapeSpreadsheetText(text: string): string {
  return text.startsWith("'") && NEEDS_ESCAPE.test(text) ? text.slice(1) : text;
}
