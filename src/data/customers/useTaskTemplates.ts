import {
  areaTypeSchema,
  foldText,
  type TaskTemplate,
  type UpdateTaskTemplate,
} from '@spruceline/contract';
import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAllItems } from '../../api/fetchAllItems';
import type { LoadStatus } from '../core/LoadStatus';
import { useApi } from '../core/useApi';
import { useEnqueueWrite } from '../core/useEnqueueWrite';
import { useListOverlay } from '../core/useOverlay';

const COLLECTION = 'taskTemplates';
const QUERY_KEY = [COLLECTION];
const PATH = '/task-templates';
const NO_TEMPLATES: TaskTemplate[] = [];

/** Sorted by area type and name, and available offline. */
export function useTaskTemplates(): LoadStatus & {
  templates: TaskTemplate[];
} {
  const api = useApi();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchAllItems<TaskTemplate>(api, PATH),
    gcTime: Infinity,
  });
  const unsortedTemplates = useListOverlay(COLLECTION, data ?? NO_TEMPLATES);
  const templates = useMemo(
    () =>
      sortBy(unsortedTemplates, [
        template => areaTypeSchema.options.indexOf(template.areaType),
        template => foldText(template.name),
      ]),
    [unsortedTemplates],
  );
  return { templates, isLoading, error, refetch };
}

interface TaskTemplateActions {
  createTemplate(template: TaskTemplate): void;
  updateTemplate(template: TaskTemplate, fields: UpdateTaskTemplate): void;
  deleteTemplate(template: TaskTemplate): void;
}

export function useTaskTemplateActions(): TaskTemplateActions {
  const { t } = useTranslation('records');
  const enqueueWrite = useEnqueueWrite();
  const invalidates = [QUERY_KEY];
  return {
    createTemplate(template) {
      const { id, name } = template;
      enqueueWrite({
        kind: 'template.create',
        method: 'POST',
        path: PATH,
        body: template,
        recordId: id,
        summary: { subject: name, detail: t('write.create_template') },
        previews: [
          { collection: COLLECTION, id, action: 'create', fields: template },
        ],
        invalidates,
      });
    },
    updateTemplate({ id, name }, fields) {
      enqueueWrite({
        kind: 'template.update',
        method: 'PATCH',
        path: `${PATH}/${id}`,
        body: fields,
        recordId: id,
        summary: { subject: name, detail: t('write.update_template') },
        previews: [{ collection: COLLECTION, id, action: 'update', fields }],
        invalidates,
      });
    },
    deleteTemplate({ id, name }) {
      enqueueWrite({
        kind: 'template.delete',
        method: 'DELETE',
        path: `${PATH}/${id}`,
        recordId: id,
        summary: { subject: name, detail: t('write.delete_template') },
        previews: [{ collection: COLLECTION, id, action: 'delete' }],
        invalidates,
      });
    },
  };
}
