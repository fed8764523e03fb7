import type { ReactNode } from 'react';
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
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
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
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
