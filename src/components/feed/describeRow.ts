import type { TFunction } from 'i18next';
import { compact, uniq } from 'es-toolkit';
import type { Formatter } from '../../i18n/createFormatter';
import { formatIrregularityTitle } from '../../i18n/formatIrregularityTitle';
import { joinParts } from '../../i18n/joinParts';
import type { ColorName } from '../../theme/colors';
import type { ActivityEvent, AreaRow } from '../../types/FeedRow';
import { CATEGORY_ICONS, SEVERITY_COLORS } from '../ui/domainIcons';
import type { IconName } from '../ui/Icon';

type Translate = TFunction<['portal', 'common']>;

interface RowDescription {
  title: string;
  caption: string;
  color: ColorName;
  icon: IconName;
  iconColor?: ColorName;
}

export function describeEvent(
  event: ActivityEvent,
  t: Translate,
  format: Formatter,
): RowDescription {
  switch (event.type) {
    case 'task_done':
    case 'task_undone':
      return {
        title: event.task.label,
        caption: joinParts(
          event.task.areaName,
          event.actorName,
          event.task.afterSignOff && t('feed.afterSignOff'),
        ),
        color: 'accent',
        icon: 'circle-check',
      };
    case 'job_started':
      return {
        title: t('feed.started'),
        caption: joinParts(format.formatAddress(event.job), event.actorName),
        color: 'info',
        icon: 'location-dot',
      };
    case 'job_completed': {
      const { doneCount, taskCount, minutes } = event.job;
      return {
        title: t('feed.completed', { site: event.siteName }),
        caption: joinParts(
          t('common:tasks.progress', { done: doneCount, count: taskCount }),
          minutes !== null && format.formatDuration(minutes),
          t(event.signature ? 'job.signed' : 'job.notSigned'),
        ),
        color: doneCount < taskCount ? 'caution' : 'accent',
        icon: event.signature ? 'signature' : 'flag-checkered',
      };
    }
    case 'irregularity_created': {
      const { category, severity, description } = event.irregularity;
      return {
        title: formatIrregularityTitle(event.irregularity, t),
        caption: description,
        color: SEVERITY_COLORS[severity],
        icon: CATEGORY_ICONS[category],
      };
    }
    case 'irregularity_resolved': {
      const { category, resolutionNote, description } = event.irregularity;
      return {
        title: joinParts(t(`common:category.${category}`), t('feed.resolved')),
        caption: resolutionNote || description,
        color: 'accent',
        icon: 'circle-check',
      };
    }
  }
}

export function describeArea(
  row: AreaRow,
  t: Translate,
  format: Formatter,
): RowDescription {
  const area = row.events[0].task.areaName;
  return {
    title: joinParts(
      row.isFinished ? t('feed.areaFinished', { area }) : area,
      t('common:tasks.count', { count: row.taskCount }),
    ),
    caption: format.formatNames(
      uniq(compact(row.events.map(event => event.actorName))).sort(),
    ),
    color: 'accent',
    icon: row.isExpanded ? 'chevron-up' : 'chevron-down',
    iconColor: 'inkMuted',
  };
}
