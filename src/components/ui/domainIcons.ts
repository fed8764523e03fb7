import type {
  AreaType,
  IrregularityCategory,
  JobStatus,
  Severity,
} from '@spruceline/contract';
import type { ColorName } from '../../theme/colors';
import type { IconName } from './Icon';

export const AREA_ICONS: Record<AreaType, IconName> = {
  office: 'desktop',
  toilet: 'restroom',
  conference_room: 'people-group',
  kitchen: 'mug-hot',
  corridor: 'person-walking',
  other: 'door-open',
};

export const CATEGORY_ICONS: Record<IrregularityCategory, IconName> = {
  damage: 'triangle-exclamation',
  missing_supplies: 'box-open',
  access_denied: 'lock',
  extra_dirt: 'bucket',
  other: 'circle-exclamation',
};

export const SEVERITY_COLORS: Record<Severity, ColorName> = {
  low: 'info',
  medium: 'caution',
  high: 'danger',
};

/** `no_report` is a scheduled job for which `isReportMissing` holds. */
export type DisplayStatus = JobStatus | 'no_report';

export const STATUS_STYLES: Record<
  DisplayStatus,
  { icon: IconName; color: ColorName }
> = {
  scheduled: { icon: 'clock', color: 'inkMuted' },
  in_progress: { icon: 'broom', color: 'info' },
  completed: { icon: 'check', color: 'accent' },
  cancelled: { icon: 'ban', color: 'inkMuted' },
  no_report: { icon: 'circle-question', color: 'caution' },
};
