import type { ImportResult } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { TileGrid } from '../layout/TileGrid';
import { StatTile } from '../ui/StatTile';

export function ImportCounts({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation('records');
  const { formatNumber } = useFormat();
  const tiles = [
    { name: 'created', count: result.created, color: 'accent' },
    { name: 'updated', count: result.updated, color: 'info' },
    { name: 'unchanged', count: result.unchanged, color: 'ink' },
    { name: 'problems', count: result.problems.length, color: 'caution' },
  ] as const;

  return (
    <TileGrid>
      {tiles.map(({ name, count, color }) => (
        <StatTile
          key={name}
          label={t(`import.${name}`)}
          value={formatNumber(count)}
          color={count > 0 ? color : 'inkMuted'}
        />
      ))}
    </TileGrid>
  );
}
