import type {
  EntryLocation,
  Irregularity,
  JobSummary,
  Role,
  TaskEntry,
} from '@spruceline/contract';

// Policies decide which rows a viewer reads. These functions decide which
// fields, given a record in the admin's form.

export interface Viewer {
  role: Role;
  userId?: string;
}

/** Customers see first names only. */
export function redactName(name: string, viewer: Viewer): string {
  return viewer.role === 'customer' ? name.replace(/\s.*/s, '') : name;
}

function redactLocation(
  location: EntryLocation,
  authorId: string | null,
  viewer: Viewer,
): EntryLocation {
  const { lat, lng, address, siteProximity } = location;
  if (viewer.role === 'customer') {
    return {
      lat: null,
      lng: null,
      address: siteProximity === 'at_site' ? address : null,
      siteProximity,
    };
  }
  return viewer.role === 'admin' || viewer.userId === authorId
    ? { lat, lng, address, siteProximity }
    : { lat: null, lng: null, address: null, siteProximity: null };
}

export function redactTask(task: TaskEntry, viewer: Viewer): TaskEntry {
  return {
    ...task,
    ...redactLocation(task, task.doneBy, viewer),
    doneByName: task.doneByName && redactName(task.doneByName, viewer),
  };
}

export function redactIrregularity(
  irregularity: Irregularity,
  viewer: Viewer,
): Irregularity {
  return {
    ...irregularity,
    ...redactLocation(irregularity, irregularity.reportedBy, viewer),
    reportedByName: redactName(irregularity.reportedByName, viewer),
  };
}

export function redactJobSummary(job: JobSummary, viewer: Viewer): JobSummary {
  if (viewer.role === 'admin') {
    return job;
  }
  const { note, invoiced, repeatId, timeFlags, timeNote, ...sharedFields } =
    job;
  const start = redactLocation(
    { ...job, lat: job.startLat, lng: job.startLng },
    job.startedBy,
    viewer,
  );
  return {
    ...sharedFields,
    ...(viewer.role === 'cleaner' && { note }),
    workers: job.workers.map(({ id, name }) => ({
      id,
      name: redactName(name, viewer),
    })),
    startLat: start.lat,
    startLng: start.lng,
    address: start.address,
    siteProximity: start.siteProximity,
  };
}
