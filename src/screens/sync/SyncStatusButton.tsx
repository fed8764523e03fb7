import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { useUnsentCounts } from '../../data/core/useUnsentWork';

export function SyncStatusButton({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('sync');
  const { unsentCount, failedCount } = useUnsentCounts();
  if (failedCount > 0) {
    return (
      <IconButton
        icon="circle-exclamation"
        color="danger"
        count={failedCount}
        label={t('button.failed', { count: failedCount })}
        onPress={onPress}
      />
    );
  }
  return (
    <IconButton
      icon="cloud-arrow-up"
      count={unsentCount}
      countColor="caution"
      label={
        unsentCount > 0
          ? t('button.waiting', { count: unsentCount })
          : t('title')
      }
      onPress={onPress}
    />
  );
}
