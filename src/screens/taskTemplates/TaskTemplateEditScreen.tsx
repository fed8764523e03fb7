import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskTemplates } from '../../data/customers/useTaskTemplates';
import type { StackScreenProps } from '../../types/routes/params';
import { MissingRecord } from '../customers/MissingRecord';
import { TaskTemplateForm } from './TaskTemplateForm';

export function TaskTemplateEditScreen({
  navigation,
  route,
}: StackScreenProps<'TaskTemplateEdit'>): ReactNode {
  const { t } = useTranslation('records');
  const templateId = route.params?.templateId;
  const { templates, ...query } = useTaskTemplates();
  const template = templates.find(({ id }) => id === templateId);
  const [isDeleted, setIsDeleted] = useState(false);

  // Leaves after the form has unmounted, so that it does not ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (templateId !== undefined && !template) {
    return (
      !isDeleted && <MissingRecord title={t('template.edit')} query={query} />
    );
  }
  return (
    <TaskTemplateForm
      template={template}
      onSaved={() => navigation.goBack()}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
