import {
  formatPosition,
  areaFieldsSchema,
  type Site,
  siteFieldsSchema,
  toCoordinates,
} from '@spruceline/contract';
import { isEqual, sortBy, uniq } from 'es-toolkit';
import * as z from 'zod';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { omitBlankTasks } from '../../components/sites/taskLists';
import type { CustomerChange } from '../../data/customers/customerWrites';
import { parsePosition } from './positionText';

export const siteFormSchema = siteFieldsSchema
  .pick({ name: true, address: true, accessNotes: true })
  .extend({
    position: z.string().trim(),
    areas: z.array(
      areaFieldsSchema.extend({
        id: z.string(),
        defaultTasks: z
          .array(z.string())
          .transform(omitBlankTasks)
          .pipe(areaFieldsSchema.shape.defaultTasks),
      }),
    ),
  });
export type SiteFormValues = z.infer<typeof siteFormSchema>;
export type AreaValues = SiteFormValues['areas'][number];

export function toSiteFormValues(site?: Site): SiteFormValues {
  const position = toCoordinates(site?.lat, site?.lng);
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    accessNotes: site?.accessNotes ?? '',
    position: position ? formatPosition(position) : '',
    // Archived areas go last, so that the others can be moved by one index at a time.
    areas: sortBy(site?.areas ?? [], ['archived']),
  };
}

function listAreaChanges(
  siteId: string,
  initialAreas: AreaValues[],
  areas: AreaValues[],
): CustomerChange[] {
  const areaIds = areas.map(area => area.id);
  const initialIds = initialAreas.map(area => area.id);
  const changes = areas.map(({ id, ...fields }): CustomerChange => {
    const initialArea = initialAreas.find(area => area.id === id);
    return initialArea
      ? {
          type: 'update_area',
          id,
          fields: pickChangedFields(fields, initialArea),
        }
      : { type: 'create_area', id, fields: { siteId, ...fields } };
  });
  // New areas are appended, so that order needs no change of its own.
  if (!isEqual(areaIds, uniq([...initialIds, ...areaIds]))) {
    changes.push({ type: 'order_areas', id: siteId, fields: { areaIds } });
  }
  return changes;
}

/** `site` is the record as it was when the form opened, or undefined for a new site. */
export function listSiteChanges(
  id: string,
  site: Site | undefined,
  { areas, ...values }: SiteFormValues,
): CustomerChange[] {
  const initialValues = toSiteFormValues(site);
  const { position, ...changedFields } = pickChangedFields(
    values,
    initialValues,
  );
  const coordinates =
    position === undefined
      ? {}
      : (parsePosition(position) ?? { lat: null, lng: null });
  return [
    {
      type: site ? 'update_site' : 'create_site',
      id,
      fields: { ...changedFields, ...coordinates },
    },
    ...listAreaChanges(id, initialValues.areas, areas),
  ];
}

/** Returns `name`, or the first of "Name 2", "Name 3" and so on that no area has. */
export function getUnusedAreaName(name: string, areas: AreaValues[]): string {
  const [, stem = name, digits = '1'] = /^(.+) (\d{1,6})$/.exec(name) ?? [];
  const usedNames = new Set(areas.map(area => area.name));
  let candidate = name;
  for (let number = Number(digits) + 1; usedNames.has(candidate); number++) {
    candidate = `${stem} ${number}`;
  }
  return candidate;
}
