import { attempt } from 'es-toolkit';

export type BrowserProblem = 'insecureOrigin' | 'storageBlocked';

/** The outbox needs localStorage, and Web Locks, which exist only in a secure context. */
export function findBrowserProblem(): BrowserProblem | null {
  if (!window.isSecureContext) {
    return 'insecureOrigin';
  }
  // The getter throws where the user has blocked site data.
  const [, storage] = attempt(() => window.localStorage);
  return storage ? null : 'storageBlocked';
}
