import {
  type TaskTemplate,
  taskTemplateFieldsSchema,
} from '@spruceline/contract';
import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from '../../components/account/SettingsForm';
import { bindField, bindTextField } from '../../components/form/bindField';
import { pickChangedFields } from '../../components/form/pickChangedFields';
import { useValidator } from '../../components/form/useValidator';
import { Row } from '../../components/layout/Row';
import { TaskListField } from '../../components/sites/TaskListField';
import {
  getTaskListError,
  omitBlankTasks,
} from '../../components/sites/taskLists';
import { useAreaTypeOptions } from '../../components/sites/useAreaTypeOptions';
import { Button } from '../../components/ui/Button';
import { ChoiceChips } from '../../components/ui/ChoiceChips';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { TextField } from '../../components/ui/TextField';
import { useTaskTemplateActions } from '../../data/customers/useTaskTemplates';
import { useDevice } from '../../device/DeviceContext';
import { useSaveAction } from '../../hooks/useSaveAction';

interface Props {
  template: TaskTemplate | undefined;
  onSaved: () => void;
  onDeleted: () => void;
}

function toSchemaInput(values: TaskTemplate): TaskTemplate {
  return { ...values, tasks: omitBlankTasks(values.tasks) };
}

export function TaskTemplateForm({
  template,
  onSaved,
  onDeleted,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const device = useDevice();
  const saveWrite = useSaveAction();
  const { createTemplate, updateTemplate, deleteTemplate } =
    useTaskTemplateActions();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [initialValues] = useState<TaskTemplate>(
    () =>
      template ?? {
        id: device.createId(),
        name: '',
        areaType: 'office',
        tasks: [],
      },
  );

  const form = useFormik({
    initialValues,
    validate: useValidator(taskTemplateFieldsSchema, toSchemaInput),
    onSubmit: (values, { setSubmitting }) => {
      const fields = taskTemplateFieldsSchema.parse(toSchemaInput(values));
      const isSaved = saveWrite(() =>
        template
          ? updateTemplate(template, pickChangedFields(fields, initialValues))
          : createTemplate({ id: initialValues.id, ...fields }),
      );
      if (isSaved) {
        onSaved();
      } else {
        setSubmitting(false);
      }
    },
  });

  function confirmDelete(): void {
    setIsConfirmingDelete(false);
    if (saveWrite(() => deleteTemplate(initialValues))) {
      onDeleted();
    }
  }

  return (
    <SettingsForm
      form={form}
      title={t(template ? 'template.edit' : 'template.newTitle')}
    >
      <TextField
        label={t('template.name')}
        autoFocus={!template}
        {...bindTextField(form, 'name')}
      />
      <ChoiceChips
        label={t('field.type')}
        options={useAreaTypeOptions()}
        {...bindField(form, 'areaType')}
      />
      <TaskListField
        label={t('template.tasks')}
        {...bindField(form, 'tasks')}
        error={getTaskListError(form, 'tasks')}
      />
      {template && (
        <Row justify="flex-end">
          <Button
            compact
            variant="dangerText"
            icon="trash"
            label={t('template.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </Row>
      )}
      <ConfirmDialog
        destructive
        visible={isConfirmingDelete}
        title={t('status.deleteTitle', { name: initialValues.name })}
        message={t('template.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={confirmDelete}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </SettingsForm>
  );
}
