import { useCallback } from 'react';
import { useToast } from '../components/ui/useToast';
import { useErrorMessage } from '../i18n/useErrorMessage';

/** Returns a function that runs a write, shows its error, and returns true on success. */
export function useSaveAction(): (write: () => void) => boolean {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    write => {
      try {
        write();
        return true;
      } catch (error) {
        showToast(getErrorMessage(error), { isError: true });
        return false;
      }
    },
    [showToast, getErrorMessage],
  );
}
