import { clamp } from 'es-toolkit';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from '../ui/Text';
import { exportPng } from './exportPng';
import { toSvgPath, type Point, type Stroke } from './strokes';

export interface SignaturePadHandle {
  /** Resolves to a base64 PNG of dark ink on white. */
  exportPng(): Promise<string>;
}

interface Props {
  strokes: readonly Stroke[];
  hasError: boolean;
  onAddStroke: (stroke: Stroke) => void;
  ref: Ref<SignaturePadHandle>;
}

/** Requires a GestureHandlerRootView above the enclosing ScrollView, which then does not scroll. */
export function SignaturePad({
  strokes,
  hasError,
  onAddStroke,
  ref,
}: Props): ReactNode {
  const { t } = useTranslation('cleaner');
  const colors = useColors();
  const svgRef = useRef<Svg>(null);
  const activePoints = useRef<Point[]>([]);
  const [activePath, setActivePath] = useState('');
  const [width, setWidth] = useState(1);
  // Fixed at mount, so that a keyboard or rotation cannot crop the drawing.
  const [height] = useState(
    Math.round(clamp(useWindowDimensions().height * 0.35, 180, 300)),
  );

  const { path, maxX } = useMemo(
    () => ({
      path: strokes.map(toSvgPath).join(''),
      maxX: strokes.flat().reduce((max, { x }) => Math.max(max, x), 0),
    }),
    [strokes],
  );
  // Above 1 when the pad has become narrower than the drawing.
  const unitsPerPixel = Math.max(1, maxX / width);

  function addPoint({ x, y }: Point): void {
    activePoints.current.push({
      x: clamp(x, 0, width) * unitsPerPixel,
      y: clamp(y, 0, height) * unitsPerPixel,
    });
    setActivePath(toSvgPath(activePoints.current));
  }

  const gesture = usePanGesture({
    testID: 'signature-gesture',
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize() {
      onAddStroke(activePoints.current);
      activePoints.current = [];
      setActivePath('');
    },
  });

  useImperativeHandle(ref, () => ({
    exportPng: () => exportPng(svgRef.current, width, height),
  }));

  return (
    <View
      style={[
        styles.pad,
        { borderColor: hasError ? colors.danger : colors.fieldEdge },
      ]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.pad')}
          collapsable={false}
          onLayout={event =>
            setWidth(Math.max(1, event.nativeEvent.layout.width))
          }
          style={{ height }}
        >
          <Svg
            ref={svgRef}
            width={width}
            height={height}
            viewBox={`0 0 ${width * unitsPerPixel} ${height * unitsPerPixel}`}
            pointerEvents="none"
          >
            <Rect width="100%" height="100%" fill={LIGHT_COLORS.canvas} />
            <G
              fill="none"
              stroke={LIGHT_COLORS.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={path} />
              <Path d={activePath} />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.baseline}>
        <Text
          variant="caption"
          selectable={false}
          maxFontSizeMultiplier={1.5}
          style={styles.hint}
        >
          {t('signature.hint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    backgroundColor: LIGHT_COLORS.canvas,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    right: 30,
    bottom: '11%',
    left: 30,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_COLORS.fieldEdge,
    pointerEvents: 'none',
  },
  hint: { color: LIGHT_COLORS.inkMuted },
});
