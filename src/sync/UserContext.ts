import type { Problem, Session } from '@spruceline/contract';
import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiClient } from '../api/ApiClient';
import type { Device } from '../device/Device';
import type { SessionCredentials } from '../store/AccountStorage';
import { DraftStore } from '../store/DraftStore';
import type { PendingUpload } from '../store/PendingUpload';
import { PersistentQueue } from '../store/PersistentQueue';
import type { ProblemReport } from '../store/ProblemReport';
import { getUserKeyPrefix } from '../store/storedValue';
import type { Write } from '../store/Write';
import { CachePersister } from './cache/CachePersister';
import { createQueryClient } from './cache/createQueryClient';
import { JobCache } from './jobs/JobCache';
import type { LocationTracker } from './LocationTracker';

/** The data of one user on one server. Each sign-in creates a new context. */
export interface UserContext {
  device: Device;
  locationTracker: LocationTracker;
  keyPrefix: string;
  session: StoreApi<Session>;
  api: ApiClient;
  queryClient: QueryClient;
  cachePersister: CachePersister;
  jobCache: JobCache;
  outbox: PersistentQueue<Write>;
  uploads: PersistentQueue<PendingUpload>;
  problemReports: PersistentQueue<ProblemReport>;
  drafts: DraftStore;
}

export interface UserContextOptions {
  device: Device;
  locationTracker: LocationTracker;
  credentials: SessionCredentials;
  onProblem(problem: Problem): void;
}

export function createUserContext({
  device,
  locationTracker,
  credentials: { serverUrl, accessToken, session },
  onProblem,
}: UserContextOptions): UserContext {
  const { storage, cache, connectivity } = device;
  const keyPrefix = getUserKeyPrefix(serverUrl, session.user.id);
  const api = new ApiClient({
    serverUrl,
    accessToken,
    connectivity,
    onProblem,
  });
  const queryClient = createQueryClient();
  return {
    device,
    locationTracker,
    keyPrefix,
    session: createStore(() => session),
    api,
    queryClient,
    cachePersister: new CachePersister(
      queryClient,
      cache,
      `${keyPrefix}query|`,
    ),
    jobCache: new JobCache(queryClient, api, session.user.role === 'cleaner'),
    outbox: new PersistentQueue(storage, `${keyPrefix}write|`),
    uploads: new PersistentQueue(storage, `${keyPrefix}upload|`),
    problemReports: new PersistentQueue(storage, `${keyPrefix}report|`),
    drafts: new DraftStore(storage, `${keyPrefix}draft|`),
  };
}
