import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncBadge } from '../../components/ui/SyncBadge';
import { Touchable } from '../../components/ui/Touchable';
import { useConnection } from '../../data/core/useConnection';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useJobFields } from './JobStore';

/** Online, a tick is confirmed within this time, so the badge does not flicker. */
const BADGE_DELAY_MS = 1500;

export function JobSyncButton(): ReactNode {
  const { syncState } = useJobFields('syncState');
  const { t } = useTranslation('cleaner');
  const navigation = useNavigation();
  const isLive = useConnection().status === 'live';
  const isSynced = syncState === 'synced';
  const [isDelayOver, setIsDelayOver] = useState(!isSynced);

  useEffect(() => {
    if (isSynced) {
      setIsDelayOver(false);
      return undefined;
    }
    const timer = setTimeout(() => setIsDelayOver(true), BADGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSynced]);

  if (isSynced || (syncState === 'pending' && isLive && !isDelayOver)) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint={t('job.openSyncStatus')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <SyncBadge state={syncState} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: SIZE.touch,
    borderRadius: RADIUS.pill,
  },
});
