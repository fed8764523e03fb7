import { Injectable } from '@nestjs/common';
import {
  idSchema,
  nameSchema,
  type Page,
  type PageQuery,
  type SiteOverview,
} from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import * as z from 'zod';
import type { UserActor } from '../../db/Actor';
import { Database } from '../../db/Database';
import { decodeCursor, toPage } from '../../http/pagination';
import { getCompanyDates } from '../accounts/companyDates';

const SELECT_SITES = `
  SELECT id, name, address, archived,
    (SELECT json_build_object('jobId', id, 'date', date, 'startTime', start_time) FROM jobs
     WHERE site_id = sites.id AND status = 'scheduled' AND date >= $3
     ORDER BY date, start_time LIMIT 1) AS next_visit,
    (SELECT id FROM jobs WHERE company_id = $1 AND status = 'in_progress' AND site_id = sites.id
     ORDER BY started_at DESC LIMIT 1) AS running_job_id
  FROM sites
  WHERE company_id = $1 AND customer_id = $2
    AND (NOT archived OR (SELECT true FROM jobs WHERE site_id = sites.id LIMIT 1))
    AND ($6::uuid IS NULL OR (archived, lower(name), id) > ($4, lower($5), $6))
  ORDER BY archived, lower(name), id LIMIT $7`;

// Walks a site's jobs from the latest, and stops at the first with a tick in the area.
const SELECT_AREAS = `
  SELECT site_id, id, name, type, last_cleaned_at, last_job_id
  FROM areas LEFT JOIN LATERAL (
    SELECT recent_jobs.id AS last_job_id, done_at AS last_cleaned_at
    FROM (
      SELECT id, date, started_at FROM jobs WHERE site_id = areas.site_id AND done_count > 0
      ORDER BY date DESC, started_at DESC
    ) recent_jobs, LATERAL (
      SELECT done_at FROM task_entries WHERE job_id = recent_jobs.id AND area_id = areas.id AND done
      ORDER BY done_at DESC LIMIT 1
    ) last_tick
    ORDER BY date DESC, started_at DESC LIMIT 1
  ) last_cleaning ON true
  WHERE site_id = ANY ($1) AND NOT archived
  ORDER BY sort_order, id`;

const sortKeySchema = z.object({
  archived: z.boolean(),
  name: nameSchema,
  id: idSchema,
});

type SiteRow = Omit<SiteOverview, 'areas'>;
type AreaRow = SiteOverview['areas'][number] & { siteId: string };

@Injectable()
export class SiteOverviewService {
  constructor(private readonly database: Database) {}

  listSites(
    actor: UserActor,
    { limit, cursor }: PageQuery,
  ): Promise<Page<SiteOverview>> {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    return this.database.readAs(actor, async transaction => {
      const siteRows = await transaction.query<SiteRow>(SELECT_SITES, [
        actor.companyId,
        actor.customerId,
        getCompanyDates(actor.timeZone).earliestOpenDate,
        sortKey?.archived,
        sortKey?.name,
        sortKey?.id,
        limit + 1,
      ]);
      const areaRows = await transaction.query<AreaRow>(SELECT_AREAS, [
        siteRows.map(site => site.id),
      ]);
      const areasBySite = groupBy(areaRows, area => area.siteId);
      const sites = siteRows.map(site => ({
        ...site,
        areas: (areasBySite[site.id] ?? []).map(({ siteId, ...area }) => area),
      }));
      return toPage(sites, limit, ({ archived, name, id }) => ({
        archived,
        name,
        id,
      }));
    });
  }
}
