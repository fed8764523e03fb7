import { Canvas, StyleSheet } from '@react-pdf/renderer';
import type { ReactNode } from 'react';
import { COLORS } from './theme';

const SIZE = 14;
const GRID_SIZE = 32;
const SPRUCE_PATH =
  'M12 11.2 16 7l4 4.2M9.5 18.4 16 12.4l6.5 6M16 18.4V24M8 24h16';

/** A Canvas, because react-pdf ignores the size of an Svg in a page's `layout`. */
export function ProductMark(): ReactNode {
  return (
    <Canvas
      style={styles.mark}
      paint={painter => {
        painter.scale(SIZE / GRID_SIZE);
        painter.roundedRect(0, 0, GRID_SIZE, GRID_SIZE, 9).fill(COLORS.action);
        painter.lineWidth(2.2).lineCap('round').lineJoin('round');
        painter.path(SPRUCE_PATH).stroke(COLORS.paper);
        return null;
      }}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: SIZE, height: SIZE },
});
