import { useNavigation } from '@react-navigation/native';
import type { Dashboard } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TileGrid } from '../../components/layout/TileGrid';
import { StatTile } from '../../components/ui/StatTile';
import { useIsWide } from '../../hooks/useIsWide';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useScaledWidth } from '../../hooks/useScaledWidth';

/** Below this width in scaled points, three labels do not fit side by side. */
const MIN_WIDTH_FOR_ROW = 360;

export function DayCounts({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { t } = useTranslation('office');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const width = useScaledWidth();
  const { date, openIrregularityCount } = dashboard;
  // In this layout, the band of "Needs attention" shows the irregularity count.
  const hasThreeTiles =
    !isWide && dashboard.setup.hasJob && width >= MIN_WIDTH_FOR_ROW;
  const jobTiles = [
    { status: 'scheduled', count: dashboard.pendingCount, color: 'ink' },
    { status: 'in_progress', count: dashboard.inProgressCount, color: 'info' },
    { status: 'completed', count: dashboard.completedCount, color: 'accent' },
  ] as const;

  return (
    <TileGrid gap={isWide ? 'md' : 'sm'}>
      {jobTiles.map(({ status, count, color }) => (
        <StatTile
          key={status}
          label={t(`home.count.${status}`)}
          value={count}
          color={count > 0 ? color : 'ink'}
          onPress={() => openTab('Jobs', { date, status })}
        />
      ))}
      {!hasThreeTiles && (
        <StatTile
          label={t('attention.kind.irregularities')}
          value={openIrregularityCount}
          color={openIrregularityCount > 0 ? 'danger' : 'ink'}
          onPress={() => navigation.navigate('Irregularities')}
        />
      )}
    </TileGrid>
  );
}
