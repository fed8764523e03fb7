import type { JobScript } from '../seed/jobScripts';
import { IRREGULARITIES } from './irregularities';
import { SHOWCASE_SITE_NAME } from './sites';

/**
 * The history's notable jobs, by site and by how many visits ago they were.
 * Visit 0 is the site's latest one before yesterday.
 */
export const INCIDENTS: Record<string, Record<number, Partial<JobScript>>> = {
  [SHOWCASE_SITE_NAME]: {
    0: {
      isSigned: true,
      notDone: { taskIndex: 14, reason: 'Room in use' },
      irregularity: { ...IRREGULARITIES.carpetStain, taskIndex: 17 },
    },
    12: { outcome: 'cancelled' },
  },
  'Mill Lane studio': {
    0: {
      isSigned: false,
      notDone: { taskIndex: 3, reason: 'Covered in notes' },
    },
  },
  'Depot office': {
    0: { irregularity: { ...IRREGULARITIES.noTowels, taskIndex: 7 } },
    3: { outcome: 'unworked' },
  },
  'Corn Exchange': {
    0: {
      irregularity: {
        ...IRREGULARITIES.lockedStore,
        taskIndex: 3,
        staysOpen: true,
      },
    },
  },
  'Linden Dental, Redland': {
    0: {
      irregularity: {
        ...IRREGULARITIES.crackedGlass,
        taskIndex: 1,
        isPhotoLost: true,
      },
    },
  },
  'The Old Ropeworks': { 0: { finishMinutes: 23 * 60, isSigned: false } },
  'Kestrel transport office': { 0: { outcome: 'unworked' } },
  'Orchard clinic': { 0: { outcome: 'refused' } },
};
