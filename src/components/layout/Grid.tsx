import { chunk, range } from 'es-toolkit';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SPACE } from '../../theme/metrics';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  columnCount: number;
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` takes the height of its row. */
export function Grid({ columnCount, gap = 'sm', children }: Props): ReactNode {
  return (
    <Column gap={gap}>
      {chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {range(columnCount).map(columnIndex => (
            <View key={columnIndex} style={styles.cell}>
              {cells[columnIndex]}
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
