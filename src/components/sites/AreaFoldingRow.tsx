import type { Area } from '@spruceline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { AREA_ICONS } from '../ui/domainIcons';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { RowFrame } from '../ui/RowFrame';
import { Text } from '../ui/Text';
import { omitBlankTasks } from './taskLists';

interface Props {
  area: Pick<Area, 'name' | 'type' | 'defaultTasks'>;
  expanded: boolean;
  onToggle: () => void;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
  /** Shown while expanded. */
  children: ReactNode;
}

export function AreaFoldingRow({
  area,
  expanded,
  onToggle,
  canMoveUp,
  canMoveDown,
  onMove,
  children,
}: Props): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const colors = useColors();
  const name = area.name || t(`common:areaType.${area.type}`);

  return (
    <View
      role="group"
      aria-label={name}
      style={[
        styles.frame,
        { borderColor: expanded ? colors.fieldEdge : colors.surface },
      ]}
    >
      <RowFrame
        aria-expanded={expanded}
        onPress={onToggle}
        actions={
          <>
            <IconButton
              variant="plain"
              color="ink"
              icon="arrow-up"
              label={t('area.moveUp', { name })}
              disabled={!canMoveUp}
              onPress={() => onMove(-1)}
            />
            <IconButton
              variant="plain"
              color="ink"
              icon="arrow-down"
              label={t('area.moveDown', { name })}
              disabled={!canMoveDown}
              onPress={() => onMove(1)}
            />
          </>
        }
      >
        <Icon name={AREA_ICONS[area.type]} color="accent" />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {name}
          </Text>
          <Row gap="xs">
            <Text variant="caption">
              {t('common:tasks.count', {
                count: omitBlankTasks(area.defaultTasks).length,
              })}
            </Text>
            <Icon
              name={expanded ? 'chevron-up' : 'chevron-down'}
              size={10}
              color="inkMuted"
            />
          </Row>
        </View>
      </RowFrame>
      {expanded && (
        <Column gap="lg" style={styles.fields}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADIUS.row + 1 },
  text: { flex: 1 },
  fields: { padding: SPACE.md },
});
