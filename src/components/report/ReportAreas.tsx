import { groupTasksByArea, type Job } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { AREA_ICONS } from '../ui/domainIcons';
import { SectionCard } from '../ui/SectionCard';
import { ReportTaskRow } from './ReportTaskRow';

export function ReportAreas({ job }: { job: Job }): ReactNode {
  return groupTasksByArea(job.tasks).map(area => (
    <SectionCard
      key={area.areaId}
      title={area.areaName}
      icon={AREA_ICONS[area.areaType]}
      iconColor={area.doneCount === area.tasks.length ? 'accent' : 'ink'}
      caption={`${area.doneCount}/${area.tasks.length}`}
    >
      {area.tasks.map(task => (
        <ReportTaskRow
          key={task.id}
          task={task}
          jobDate={job.date}
          isJobCompleted={job.status === 'completed'}
        />
      ))}
    </SectionCard>
  ));
}
