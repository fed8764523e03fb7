import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  useColorScheme,
  View,
} from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME } from '../../theme/themes';
import { useAppearance } from '../../theme/useAppearance';
import type { IconName } from '../ui/Icon';

/** The Material names of Paper's own icons, where FontAwesome's differ. */
const PAPER_ICONS: Record<string, IconName> = { close: 'xmark' };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  // In a browser each ripple adds compositor layers, which delay the tap's own frame.
  rippleEffectEnabled: Platform.OS !== 'web',
  icon: ({ name, size, color }) => (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={PAPER_ICONS[name] ?? (name as IconName)}
      size={size}
      color={color}
    />
  ),
};

/** Applies the chosen theme, and keeps every screen clear of the keyboard and side notches. */
export function ThemedRoot({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const { themeChoice } = useAppearance();
  const insets = useSafeAreaInsets();
  const isDark =
    (themeChoice === 'system' ? systemScheme : themeChoice) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.root,
          {
            backgroundColor: theme.tokens.canvas,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {/* An absolute child, such as the toast, ignores its parent's padding. */}
        <View style={styles.root}>{children}</View>
      </KeyboardAvoidingView>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
