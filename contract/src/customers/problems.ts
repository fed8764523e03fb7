export const CUSTOMER_PROBLEMS = {
  customer_has_jobs: {
    status: 409,
    detail: 'A customer with jobs cannot be deleted. Deactivate it instead.',
  },
  customer_number_taken: {
    status: 409,
    detail: '`number` belongs to another customer.',
  },
  customer_inactive: { status: 409, detail: 'The customer is deactivated.' },
  site_archived: { status: 409, detail: 'The site is archived.' },
  import_too_large: {
    status: 413,
    detail: 'The file exceeds the limit of 10 MB, or 100 MB unpacked.',
  },
  import_too_many_rows: {
    status: 413,
    detail: 'The file exceeds the limit of 20,000 rows.',
  },
  import_too_many_columns: {
    status: 413,
    detail: 'The file exceeds the limit of 500 columns.',
  },
  import_not_a_table: {
    status: 415,
    detail: 'The file is not a CSV or XLSX table.',
  },
  import_legacy_workbook: {
    status: 415,
    detail:
      'The file is an XLS or password-protected workbook. Save it as XLSX without a password.',
  },
  import_empty: { status: 422, detail: 'The file has no rows to import.' },
  import_unclosed_quote: {
    status: 422,
    detail: 'A cell opens a quotation mark that is never closed.',
  },
  import_no_name_column: {
    status: 422,
    detail: 'The file has no column to name a customer by.',
  },
} as const;
