export const COMMON_PROBLEMS = {
  malformed_request: {
    status: 400,
    detail: 'The request could not be parsed.',
  },
  validation_failed: { status: 400, detail: 'One or more fields are invalid.' },
  invalid_cursor: {
    status: 400,
    detail: '`cursor` is not a cursor of this list.',
  },
  unauthenticated: {
    status: 401,
    detail: 'The access token is missing, unknown or expired.',
  },
  forbidden: { status: 403, detail: 'This role may not perform the request.' },
  not_found: { status: 404, detail: 'The record does not exist.' },
  id_conflict: { status: 409, detail: '`id` belongs to another record.' },
  conflict: {
    status: 409,
    detail: 'The request conflicts with a related record.',
  },
  idempotency_key_reused: {
    status: 409,
    detail: '`Idempotency-Key` was used for a different request.',
  },
  payload_too_large: {
    status: 413,
    detail: 'The request body exceeds the limit of 1 MB.',
  },
  unsupported_media_type: {
    status: 415,
    detail: 'This route does not accept the `Content-Type`.',
  },
  too_many_requests: { status: 429, detail: 'Too many attempts. Retry later.' },
  internal_error: {
    status: 500,
    detail: 'The server failed to process the request.',
  },
  unavailable: {
    status: 503,
    detail: 'The service is temporarily unavailable. Retry later.',
  },
} as const;
