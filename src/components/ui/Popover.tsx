import { clamp } from 'es-toolkit';
import {
  useLayoutEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const MIN_WIDTH = 340;
const MAX_WIDTH = 420;
const MAX_HEIGHT = 440;

export interface PopoverProps {
  title: string;
  anchorRef: RefObject<View | null>;
  onClose: () => void;
}

/** A panel beside its anchor on a wide screen, and a bottom sheet on a phone. */
export function Popover({
  title,
  anchorRef,
  onClose,
  children,
}: PopoverProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const viewport = useWindowDimensions();
  const [position, setPosition] = useState<ViewStyle>({ opacity: 0 });

  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
      const width = clamp(anchorWidth, MIN_WIDTH, MAX_WIDTH);
      const spaceBelow = viewport.height - y - anchorHeight;
      const opensDown = spaceBelow >= Math.min(y, MAX_HEIGHT);
      setPosition({
        width,
        left:
          x + width + SPACE.lg > viewport.width ? x + anchorWidth - width : x,
        maxHeight: Math.min(
          MAX_HEIGHT,
          (opensDown ? spaceBelow : y) - SPACE.xl,
        ),
        ...(opensDown
          ? { top: y + anchorHeight + SPACE.xs }
          : { bottom: viewport.height - y + SPACE.xs }),
      });
    });
  }, [anchorRef, viewport]);

  return (
    <Overlay
      label={title}
      onClose={onClose}
      backdrop={isWide ? 'transparent' : 'backdrop'}
      style={styles.layer}
    >
      <View
        style={[
          styles.panel,
          isWide
            ? [styles.anchored, position]
            : [styles.sheet, { paddingBottom: insets.bottom + SPACE.md }],
          { backgroundColor: colors.card, borderColor: colors.hairline },
        ]}
      >
        {!isWide && (
          <View style={styles.header}>
            <Text variant="title" headingLevel={2} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="xmark"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
        )}
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  panel: { gap: SPACE.sm, borderWidth: 1 },
  anchored: {
    position: 'absolute',
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.16)',
  },
  sheet: {
    maxHeight: '85%',
    padding: SPACE.md,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.md },
  title: { flex: 1 },
});
