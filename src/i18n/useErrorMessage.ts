import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../api/ApiError';

export function isOfflineError(error: unknown): boolean {
  return getErrorCode(error) === 'offline';
}

/** Returns a function that translates any thrown value into a sentence. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('problems');
  // A newer server may answer with a code that this release does not know.
  return useCallback(error => t([getErrorCode(error), 'unknown']), [t]);
}
