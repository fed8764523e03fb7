import { foldText, type User } from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { fetchAllItems } from '../../api/fetchAllItems';
import type { LoadStatus } from '../core/LoadStatus';
import { USERS_KEY } from '../core/queryKeys';
import { useApi } from '../core/useApi';
import { useListOverlay } from '../core/useOverlay';

const NO_USERS: User[] = [];

/** Every account of the company, sorted by name and available offline. For admins. */
export function useUsers(): LoadStatus & { users: User[] } {
  const api = useApi();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: USERS_KEY,
    queryFn: () => fetchAllItems<User>(api, '/users'),
    gcTime: Infinity,
  });
  const unsortedUsers = useListOverlay('users', data ?? NO_USERS);
  const users = useMemo(
    () => sortBy(unsortedUsers, [user => foldText(user.name)]),
    [unsortedUsers],
  );
  return { users, isLoading, error, refetch };
}

/** The admins and cleaners, deactivated ones included. */
export function useWorkers(): LoadStatus & { workers: User[] } {
  const { users, ...status } = useUsers();
  const workers = useMemo(
    () => users.filter(user => user.role !== 'customer'),
    [users],
  );
  return { workers, ...status };
}

export function useIsLastAdmin(userId: string): boolean {
  const admins = useUsers().users.filter(
    user => user.role === 'admin' && user.active,
  );
  return admins.length === 1 && admins[0]?.id === userId;
}
