import { useNavigation } from '@react-navigation/native';
import type { Site } from '@spruceline/contract';
import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFieldError } from '../../components/form/bindField';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Field } from '../../components/ui/Field';
import { FieldErrorText } from '../../components/ui/FieldErrorText';
import { Notice } from '../../components/ui/Notice';
import { AreaTaskCard } from './AreaTaskCard';
import { type TaskChoice, toPlannedTasks } from './planValues';
import { useNewAreaTasks } from './useNewAreaTasks';
import type { PlanFormState } from './usePlanForm';

interface Props {
  form: PlanFormState;
  site: Site | undefined;
  /** For a running job, whose tasks can only be added to. */
  locksInitialTasks: boolean;
}

export function TaskPicker({
  form,
  site,
  locksInitialTasks,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const navigation = useNavigation();
  const { tasks } = form.values;
  const tasksByArea = groupBy(tasks, task => task.areaId);
  const areas =
    site?.areas.filter(area => !area.archived || tasksByArea[area.id]) ?? [];
  const plannedTasks = toPlannedTasks(tasks);
  const lockedIds = new Set(
    toPlannedTasks(locksInitialTasks ? form.initialValues.tasks : []).map(
      task => task.id,
    ),
  );
  // The schema numbers only the selected tasks.
  const errorsById = new Map(
    plannedTasks.map(({ id }, index) => [
      id,
      getFieldError(form, `tasks.${index}.label`),
    ]),
  );
  const listError = site && getFieldError(form, 'tasks');
  useNewAreaTasks(form, site);

  function changeAreaTasks(areaId: string, areaTasks: TaskChoice[]): void {
    const nextTasks = areas.flatMap(({ id }) =>
      id === areaId ? areaTasks : (tasksByArea[id] ?? []),
    );
    void form.setFieldValue('tasks', nextTasks);
  }

  return (
    <Field label={t('form.tasks')}>
      {listError && (
        <FieldErrorText
          message={plannedTasks.length > 0 ? listError : t('form.noTasks')}
        />
      )}
      {!site && (
        <Card>
          <EmptyState
            compact
            icon="list-check"
            title={t('form.chooseSite')}
            message={t('form.chooseSiteHint')}
          />
        </Card>
      )}
      {site && areas.length === 0 && (
        <Notice
          variant="warning"
          message={t('form.noAreas')}
          action={{
            label: t('form.addAreas'),
            onPress: () =>
              navigation.navigate('SiteEdit', {
                customerId: site.customerId,
                siteId: site.id,
              }),
          }}
        />
      )}
      {areas.map((area, index) => (
        <AreaTaskCard
          key={area.id}
          area={area}
          tasks={tasksByArea[area.id] ?? []}
          lockedIds={lockedIds}
          errorsById={errorsById}
          isInitiallyExpanded={index === 0}
          onChange={areaTasks => changeAreaTasks(area.id, areaTasks)}
        />
      ))}
    </Field>
  );
}
