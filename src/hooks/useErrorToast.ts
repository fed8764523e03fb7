import { useCallback } from 'react';
import { useToast } from '../components/ui/useToast';
import { useErrorMessage } from '../i18n/useErrorMessage';

/** Returns a function that shows any thrown value as a translated toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    error => showToast(getErrorMessage(error), { isError: true }),
    [showToast, getErrorMessage],
  );
}
