import { foldText, type Site } from '@spruceline/contract';
import { sortBy } from 'es-toolkit';

/** By name, with archived sites last. */
export function sortSites(sites: Site[]): Site[] {
  return sortBy(sites, ['archived', site => foldText(site.name)]);
}
