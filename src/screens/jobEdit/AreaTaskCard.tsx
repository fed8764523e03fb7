import type { Area } from '@spruceline/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { CheckMark } from '../../components/ui/CheckMark';
import { AREA_ICONS } from '../../components/ui/domainIcons';
import { SectionCard } from '../../components/ui/SectionCard';
import { Touchable } from '../../components/ui/Touchable';
import { useDevice } from '../../device/DeviceContext';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { type TaskChoice, toPlannedTasks } from './planValues';
import { TaskChoiceRow } from './TaskChoiceRow';

interface Props {
  area: Area;
  tasks: TaskChoice[];
  lockedIds: ReadonlySet<string>;
  errorsById: ReadonlyMap<string, string | undefined>;
  isInitiallyExpanded: boolean;
  onChange: (tasks: TaskChoice[]) => void;
}

export function AreaTaskCard({
  area,
  tasks,
  lockedIds,
  errorsById,
  isInitiallyExpanded,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('planning');
  const device = useDevice();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [editedId, setEditedId] = useState<string>();
  const selectedCount = toPlannedTasks(tasks).length;
  const isIncluded = selectedCount > 0;

  function toggleArea(): void {
    onChange(tasks.map(task => ({ ...task, isSelected: !isIncluded })));
  }

  function addTask(): void {
    const id = device.createId();
    const labelledTasks = tasks.filter(task => task.label.trim() !== '');
    onChange([
      ...labelledTasks,
      { id, areaId: area.id, label: '', isSelected: true },
    ]);
    setEditedId(id);
  }

  const canToggle =
    tasks.length > 0 && !tasks.some(task => lockedIds.has(task.id));
  return (
    <SectionCard
      title={area.name}
      icon={AREA_ICONS[area.type]}
      iconColor={isIncluded ? 'accent' : 'inkMuted'}
      caption={`${selectedCount}/${tasks.length}`}
      expanded={isExpanded || tasks.some(task => errorsById.get(task.id))}
      onToggle={() => setIsExpanded(!isExpanded)}
      action={
        canToggle && (
          <Touchable
            role="checkbox"
            aria-label={t('form.includeArea', { name: area.name })}
            aria-checked={isIncluded}
            onPress={toggleArea}
            style={styles.areaToggle}
          >
            <CheckMark checked={isIncluded} />
          </Touchable>
        )
      }
    >
      {tasks.map(task => (
        <TaskChoiceRow
          key={task.id}
          task={task}
          error={errorsById.get(task.id)}
          isLocked={lockedIds.has(task.id)}
          isEditing={task.id === editedId}
          onEditingChange={isEditing =>
            setEditedId(isEditing ? task.id : undefined)
          }
          onChange={changedTask =>
            onChange(
              tasks.flatMap(current =>
                current === task ? (changedTask ?? []) : current,
              ),
            )
          }
        />
      ))}
      <Button
        compact
        variant="text"
        icon="plus"
        label={t('form.addTask')}
        onPress={addTask}
        style={styles.addButton}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  areaToggle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE.touch,
    height: SIZE.touch,
    marginRight: SPACE.md,
    borderRadius: RADIUS.tile,
    outlineOffset: -3,
  },
  addButton: { alignSelf: 'flex-start' },
});
