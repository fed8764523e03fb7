import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useColors';

/** Lets a picker hide the dialog under it from screen readers. */
const CoverContext = createContext<((isCovered: boolean) => void) | null>(null);

interface Props {
  label: string;
  onClose: () => void;
  backdrop?: ColorName;
  /** Positions `children` in the window. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * A modal layer that closes on Back, Escape or a press outside. It uses React
 * Native's Modal because Paper's does not trap keyboard focus.
 */
export function Overlay({
  label,
  onClose,
  backdrop = 'backdrop',
  style,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(CoverContext);
  useLayoutEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors[backdrop] }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, { paddingTop: insets.top }, style]}>
          <CoverContext value={setIsCovered}>{children}</CoverContext>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
