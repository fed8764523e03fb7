import { LIMITS } from '@spruceline/contract';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface Props {
  label: string;
  value: string[];
  error?: string;
  onChange: (tasks: string[]) => void;
}

/** The last field is always empty, and typing in it adds a task. `value` may hold blank tasks. */
export function TaskListField({
  label,
  value: tasks,
  error,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('records');
  const inputsRef = useRef<(TextInput | null)[]>([]);

  function setTask(index: number, task: string): void {
    onChange([...tasks.slice(0, index), task, ...tasks.slice(index + 1)]);
  }

  return (
    <Field label={label} error={error}>
      {[...tasks, ''].map((task, index) => {
        const isNew = index === tasks.length;
        const number = index + 1;
        return (
          <TextField
            key={index}
            ref={input => {
              inputsRef.current[index] = input;
            }}
            compact
            hideLabel
            label={isNew ? t('task.add') : t('task.label', { number })}
            placeholder={t('task.add')}
            icon={isNew ? 'plus' : undefined}
            value={task}
            maxLength={LIMITS.nameLength}
            enterKeyHint="next"
            blurOnSubmit={false}
            onChangeText={text => setTask(index, text)}
            onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            trailing={
              !isNew && (
                <IconButton
                  variant="plain"
                  color="inkMuted"
                  icon="xmark"
                  label={t('task.remove', { number })}
                  onPress={() =>
                    onChange(
                      tasks.filter((_task, otherIndex) => otherIndex !== index),
                    )
                  }
                />
              )
            }
          />
        );
      })}
    </Field>
  );
}
