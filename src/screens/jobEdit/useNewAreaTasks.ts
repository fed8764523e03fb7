import type { Site } from '@spruceline/contract';
import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { createTaskChoices } from './planValues';
import type { PlanFormState } from './usePlanForm';

/**
 * Offers the default tasks of areas that the site gains while the form is open.
 * They are selected only if the plan has no other task.
 */
export function useNewAreaTasks(
  { values: { tasks }, setFieldValue }: PlanFormState,
  site: Site | undefined,
): void {
  const { createId } = useDevice();
  const previousSiteRef = useRef(site);
  useEffect(() => {
    const previousSite = previousSiteRef.current;
    previousSiteRef.current = site;
    if (!site || site.id !== previousSite?.id) {
      return;
    }
    const areas = differenceBy(site.areas, previousSite.areas, area => area.id);
    if (areas.length > 0) {
      const newTasks = createTaskChoices(
        { ...site, areas },
        createId,
        tasks.length > 0 ? [] : undefined,
      );
      void setFieldValue('tasks', [...tasks, ...newTasks]);
    }
  }, [site, tasks, createId, setFieldValue]);
}
