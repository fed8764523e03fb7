import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { IconButton } from '../../components/ui/IconButton';
import { TextField } from '../../components/ui/TextField';
import type { TaskChoice } from './planValues';

interface Props {
  task: TaskChoice;
  error: string | undefined;
  isLocked: boolean;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
  /** Null removes the task. */
  onChange: (task: TaskChoice | null) => void;
}

export function TaskChoiceRow({
  task,
  error,
  isLocked,
  isEditing,
  onEditingChange,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  if (isEditing || error || task.label.trim() === '') {
    return (
      <TextField
        hideLabel
        autoFocus={isEditing}
        label={t('form.taskLabel')}
        placeholder={t('form.taskLabel')}
        enterKeyHint="done"
        value={task.label}
        error={error}
        onChangeText={label => onChange({ ...task, label, isSelected: true })}
        onFocus={() => onEditingChange(true)}
        onSubmitEditing={() => onEditingChange(false)}
        trailing={
          <IconButton
            variant="plain"
            color="inkMuted"
            icon="trash-can"
            label={t('form.removeTask')}
            onPress={() => onChange(null)}
          />
        }
      />
    );
  }
  return (
    <CheckboxRow
      label={task.label}
      value={task.isSelected}
      disabled={isLocked}
      onChange={isSelected => onChange({ ...task, isSelected })}
      actions={
        !isLocked && (
          <IconButton
            variant="plain"
            color="inkMuted"
            icon="pen"
            label={t('form.editTask', { label: task.label })}
            onPress={() => onEditingChange(true)}
          />
        )
      }
    />
  );
}
