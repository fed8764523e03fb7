/** A repeated write was applied, but the user can no longer read its record. Answered with 204. */
export class UnreadableResultError extends Error {}
