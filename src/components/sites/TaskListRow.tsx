import type { AreaType } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../i18n/joinParts';
import { BarRow } from '../ui/BarRow';
import { AREA_ICONS } from '../ui/domainIcons';

interface Props {
  name: string;
  areaType: AreaType;
  tasks: string[];
  onPress: () => void;
}

/** An area or a template, with its tasks. */
export function TaskListRow({
  name,
  areaType,
  tasks,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BarRow
      title={joinParts(name, t('tasks.count', { count: tasks.length }))}
      caption={joinParts(...tasks)}
      numberOfLines={3}
      color={tasks.length > 0 ? 'accent' : 'inkMuted'}
      icon={AREA_ICONS[areaType]}
      onPress={onPress}
    />
  );
}
