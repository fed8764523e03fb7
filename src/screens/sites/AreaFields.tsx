import type { AreaType, TaskTemplate } from '@spruceline/contract';
import { isEqual } from 'es-toolkit';
import type { FormikProps } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bindTextField } from '../../components/form/bindField';
import { Grid } from '../../components/layout/Grid';
import { TaskListField } from '../../components/sites/TaskListField';
import { getTaskListError } from '../../components/sites/taskLists';
import { useAreaTypeOptions } from '../../components/sites/useAreaTypeOptions';
import { AREA_ICONS } from '../../components/ui/domainIcons';
import { Select } from '../../components/ui/Select';
import { TextField } from '../../components/ui/TextField';
import { useIsWide } from '../../hooks/useIsWide';
import type { AreaValues, SiteFormValues } from './siteFormValues';

interface Props {
  form: FormikProps<SiteFormValues>;
  index: number;
  area: AreaValues;
  templates: TaskTemplate[];
  onFocus: () => void;
}

export function AreaFields({
  form,
  index,
  area,
  templates,
  onFocus,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const path = `areas.${index}` as const;
  const currentTemplate = templates.find(template =>
    isEqual(template.tasks, area.defaultTasks),
  );

  function updateArea(fields: Partial<AreaValues>): void {
    void form.setFieldValue(path, { ...area, ...fields });
  }

  /** Tasks that nobody has edited follow the type. */
  function changeType(type: AreaType): void {
    const hasOwnTasks = area.defaultTasks.length > 0 && !currentTemplate;
    const template = hasOwnTasks
      ? undefined
      : templates.find(({ areaType }) => areaType === type);
    updateArea({ type, defaultTasks: template?.tasks ?? area.defaultTasks });
  }

  return (
    <>
      <TextField
        label={t('area.name')}
        onFocus={onFocus}
        {...bindTextField(form, `${path}.name`)}
      />
      <Grid columnCount={useIsWide() ? 2 : 1} gap="lg">
        <Select
          label={t('field.type')}
          options={useAreaTypeOptions()}
          value={area.type}
          onChange={changeType}
        />
        <Select
          label={t('area.template')}
          icon="list-check"
          disabled={templates.length === 0}
          options={templates.map(({ id, name, areaType }) => ({
            value: id,
            label: name,
            icon: AREA_ICONS[areaType],
          }))}
          value={currentTemplate?.id}
          onChange={templateId =>
            updateArea({
              defaultTasks:
                templates.find(({ id }) => id === templateId)?.tasks ?? [],
            })
          }
        />
      </Grid>
      <TaskListField
        label={t('field.defaultTasks')}
        value={area.defaultTasks}
        error={getTaskListError(form, `${path}.defaultTasks`)}
        onChange={defaultTasks => updateArea({ defaultTasks })}
      />
    </>
  );
}
