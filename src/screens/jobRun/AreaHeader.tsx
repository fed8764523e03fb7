import type { AreaTasks } from '@spruceline/contract';
import { memo, type ReactNode } from 'react';
import { AREA_ICONS } from '../../components/ui/domainIcons';
import { SectionBand } from '../../components/ui/SectionBand';
import { AreaCardSlice } from './AreaCardSlice';

interface Props extends Omit<AreaTasks, 'tasks'> {
  taskCount: number;
  isExpanded: boolean;
  onToggle: (areaId: string) => void;
}

export const AreaHeader = memo(function AreaHeader({
  areaId,
  areaName,
  areaType,
  doneCount,
  taskCount,
  isExpanded,
  onToggle,
}: Props): ReactNode {
  return (
    <AreaCardSlice position={isExpanded ? 'top' : 'whole'}>
      <SectionBand
        title={areaName}
        icon={AREA_ICONS[areaType]}
        iconColor={doneCount === taskCount ? 'accent' : 'ink'}
        caption={`${doneCount}/${taskCount}`}
        expanded={isExpanded}
        onToggle={() => onToggle(areaId)}
      />
    </AreaCardSlice>
  );
});
