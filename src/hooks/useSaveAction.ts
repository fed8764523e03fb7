import { useCallback } from 'react';
import { useErrorToast } from './useErrorToast';

/** Returns a function that runs a write, shows its error, and returns true on success. */
export function useSaveAction(): (write: () => void) => boolean {
  const showError = useErrorToast();
  return useCallback(
    write => {
      try {
        write();
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [showError],
  );
}
