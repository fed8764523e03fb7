import type { QueryKey } from '@tanstack/react-query';

export const customerKeys = {
  all: ['customers'],
  directory: ['customers', 'directory'],
  activity: ['customers', 'activity'],
  summary: (customerId: string): QueryKey => [
    'customers',
    'summary',
    customerId,
  ],
  history: (customerId: string): QueryKey => [
    'customers',
    'history',
    customerId,
  ],
};
