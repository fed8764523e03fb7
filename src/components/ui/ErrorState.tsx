import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isOfflineError, useErrorMessage } from '../../i18n/useErrorMessage';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

/** Shows the offline state or the cause of `error`, with Retry. */
export function ErrorState({ error, onRetry, compact }: Props): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = isOfflineError(error);
  return (
    <EmptyState
      compact={compact}
      icon={isOffline ? 'link-slash' : 'circle-exclamation'}
      title={t(isOffline ? 'state.offlineTitle' : 'state.errorTitle')}
      message={isOffline ? t('state.offlineMessage') : getErrorMessage(error)}
      action={{
        label: t('actions.retry'),
        icon: 'rotate-right',
        variant: 'outline',
        onPress: onRetry,
      }}
    />
  );
}
