import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useColors } from '../../theme/useColors';

/** Paper draws a ripple on Android and an underlay on iOS. Browsers get that underlay from here. */
const IS_BROWSER = Platform.OS === 'web';

interface Props extends Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-busy'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-selected'
  | 'accessibilityHint'
  | 'testID'
> {
  onPress: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, keyboard focus, and hover and press feedback. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  children,
  ...pressableProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <TouchableRipple
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      // A browser derives the lasting hover tint from it, under which text must keep its contrast.
      rippleColor={IS_BROWSER ? colors.softRipple : colors.ripple}
      underlayColor={colors.underlay}
      style={[styles.clip, style]}
    >
      {({ pressed }) => (
        <>
          {pressed && IS_BROWSER && (
            <View
              style={[styles.underlay, { backgroundColor: colors.underlay }]}
            />
          )}
          {children}
        </>
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  underlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
