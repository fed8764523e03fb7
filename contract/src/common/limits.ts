const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: MEGABYTE,
  imageBytes: 20 * MEGABYTE,
  imagePixels: 60_000_000,
  importBytes: 10 * MEGABYTE,
  importUnpackedBytes: 100 * MEGABYTE,
  importRows: 20_000,
  tasksPerJob: 1000,
  workersPerJob: 100,
  taskChangesPerRequest: 200,
  pageSize: 200,
  tasksPerPage: 500,
  nameLength: 200,
  addressLength: 500,
  notesLength: 5000,
  signerNameLength: 80,
  descriptionLength: 1000,
  reasonLength: 200,
  reportRangeYears: 2,
  uploadTries: 10,
} as const;
