import { pick } from 'es-toolkit';
import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { JobView } from '../../data/jobs/jobTypes';

const JobStoreContext = createContext<StoreApi<JobView> | null>(null);

interface Props {
  job: JobView;
  children: ReactNode;
}

/** Lets each part of Job run select its own fields, so a tick renders only what it changes. */
export function JobStore({ job, children }: Props): ReactNode {
  const [store] = useState(() => createStore(() => job));
  useLayoutEffect(() => store.setState(job, true), [store, job]);
  return <JobStoreContext value={store}>{children}</JobStoreContext>;
}

export function useJobStore(): StoreApi<JobView> {
  const store = use(JobStoreContext);
  if (!store) {
    throw new Error('useJobStore requires a JobStore.');
  }
  return store;
}

/** Results are compared shallowly. */
export function useJobSelector<Selection>(
  select: (job: JobView) => Selection,
): Selection {
  return useStore(useJobStore(), useShallow(select));
}

export function useJobFields<Key extends keyof JobView>(
  ...keys: Key[]
): Pick<JobView, Key> {
  return useJobSelector(job => pick(job, keys));
}
