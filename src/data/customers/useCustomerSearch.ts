import type { Customer } from '@spruceline/contract';
import { useEffect, useMemo } from 'react';
import { createCustomerSearch, getSearchText } from './customerSearch';

const INDEX_CHUNK_SIZE = 250;

export function useCustomerSearch(
  customers: Customer[],
  query: string,
): Customer[] {
  // Folds the search texts between frames, so that the first keystroke finds them cached.
  useEffect(() => {
    let timer = setTimeout(() => indexChunk(0), 0);
    function indexChunk(start: number): void {
      const end = start + INDEX_CHUNK_SIZE;
      customers.slice(start, end).forEach(getSearchText);
      if (end < customers.length) {
        timer = setTimeout(() => indexChunk(end), 0);
      }
    }
    return () => clearTimeout(timer);
  }, [customers]);

  const searchCustomers = useMemo(
    () => createCustomerSearch(customers),
    [customers],
  );
  return useMemo(() => searchCustomers(query), [searchCustomers, query]);
}
