import { randomUUID } from 'node:crypto';
import {
  addDays,
  getCompanyDate,
  getWeekday,
  MINUTE_MS,
  type AreaType,
  type Job,
  type Session,
} from '@spruceline/contract';

/** A signed-in user whose requests resolve to the response's body. */
export interface ScenarioUser {
  id: string;
  get<Body>(path: string): Promise<Body>;
  post<Body>(path: string, body: object): Promise<Body>;
  patch<Body>(path: string, body: object): Promise<Body>;
}

const POSITION = { lat: 52.52, lng: 13.405 };
const TASK_INTERVAL_MS = 3 * MINUTE_MS;

const AREAS: [string, AreaType, string[]][] = [
  [
    'Kitchen',
    'kitchen',
    [
      'Wipe worktops',
      'Run dishwasher',
      'Clean sink',
      'Empty bins',
      'Mop floor',
    ],
  ],
  [
    'Toilets',
    'toilet',
    [
      'Clean bowls',
      'Clean basins',
      'Polish mirrors',
      'Refill soap',
      'Refill paper',
      'Mop floor',
    ],
  ],
  [
    'Conference room',
    'conference_room',
    [
      'Empty bins',
      'Clean whiteboard',
      'Wipe table and chairs',
      'Vacuum carpet',
    ],
  ],
  [
    'Open office',
    'office',
    [
      'Dust desks',
      'Wipe screens',
      'Empty bins',
      'Water plants',
      'Vacuum carpet',
    ],
  ],
  ['Corridor', 'corridor', ['Wipe handrails', 'Mop floor']],
  ['Reception', 'other', ['Polish glass door', 'Wipe counter']],
];

/** Gives a customer three sites, four weeks of visits and two planned ones, through the API. */
export async function createPortalScenario(
  admin: ScenarioUser,
  cleaners: [ScenarioUser, ScenarioUser],
  customerId: string,
) {
  const { company } = await admin.get<Session>('/auth/session');
  const today = getCompanyDate(Date.now(), company.zoneOffsets);
  const [cleaner] = cleaners;
  const createStamp = (time: number) => ({
    ...POSITION,
    accuracy: 10,
    at: new Date(time).toISOString(),
  });

  async function createSite(name: string, address: string, areaCount: number) {
    const id = randomUUID();
    await admin.post('/sites', { id, customerId, name, address, ...POSITION });
    const tasks = [];
    for (const [areaName, type, labels] of AREAS.slice(0, areaCount)) {
      const areaId: string = randomUUID();
      await admin.post('/areas', {
        id: areaId,
        siteId: id,
        name: areaName,
        type,
      });
      tasks.push(...labels.map(label => ({ areaId, label })));
    }
    return { id, tasks };
  }

  function planJob(site: Awaited<ReturnType<typeof createSite>>, date = today) {
    return admin.post<Job>('/jobs', {
      id: randomUUID(),
      siteId: site.id,
      date,
      startTime: '18:00',
      workerIds: cleaners.map(({ id }) => id),
      tasks: site.tasks.map(task => ({ ...task, id: randomUUID() })),
    });
  }

  /** Resolves to the time of the last tick. */
  async function workOnJob(
    job: Job,
    doneCount: number,
    startTime: number,
    intervalMs = TASK_INTERVAL_MS,
  ) {
    await cleaner.post(`/jobs/${job.id}/start`, createStamp(startTime));
    const changes = job.tasks.slice(0, doneCount).map(({ id }, index) => ({
      ...createStamp(startTime + (index + 1) * intervalMs),
      writeId: randomUUID(),
      id,
      done: true,
    }));
    await cleaner.patch(`/jobs/${job.id}/task-entries`, { changes });
    return startTime + doneCount * intervalMs;
  }

  function completeJob(job: Job, time: number) {
    const signature = { id: randomUUID(), signerName: 'Maya Okafor' };
    return cleaner.post<Job>(`/jobs/${job.id}/complete`, {
      ...createStamp(time),
      signature,
    });
  }

  const mainSite = await createSite(
    'Harbour House, floor 3',
    '12 Quay Street',
    6,
  );
  const studio = await createSite('Mill Lane studio', '4 Mill Lane', 3);
  const depot = await createSite('Depot office', '70 Station Road', 2);
  for (let daysAgo = 27; daysAgo >= 1; daysAgo--) {
    const date = addDays(today, -daysAgo);
    const site = [mainSite, studio, mainSite, depot, mainSite][
      getWeekday(date) - 1
    ];
    if (site) {
      const job = await planJob(site, date);
      const doneCount = job.taskCount - (daysAgo % 4 === 2 ? 1 : 0);
      await completeJob(
        job,
        MINUTE_MS +
          (await workOnJob(job, doneCount, Date.parse(`${date}T17:02:00Z`))),
      );
    }
  }
  await planJob(studio, addDays(today, 1));
  await planJob(mainSite, addDays(today, 3));
  return { mainSite, planJob, workOnJob, completeJob };
}
