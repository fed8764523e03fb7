import type { ReactNode } from 'react';
import { AREA_ICONS } from '../../components/ui/domainIcons';
import {
  SectionBand,
  type SectionBandProps,
} from '../../components/ui/SectionBand';
import { AreaCardSlice } from './AreaCardSlice';
import { useJobSelector } from './JobStore';
import { findArea } from './taskListItems';

interface Props {
  areaId: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function AreaHeader({ areaId, isExpanded, onToggle }: Props): ReactNode {
  const bandProps = useJobSelector((job): SectionBandProps | undefined => {
    const area = findArea(job.tasks, areaId);
    return (
      area && {
        title: area.areaName,
        icon: AREA_ICONS[area.areaType],
        iconColor: area.doneCount === area.tasks.length ? 'accent' : 'ink',
        caption: `${area.doneCount}/${area.tasks.length}`,
      }
    );
  });
  return (
    bandProps && (
      <AreaCardSlice position={isExpanded ? 'top' : 'whole'}>
        <SectionBand {...bandProps} expanded={isExpanded} onToggle={onToggle} />
      </AreaCardSlice>
    )
  );
}
