import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SIZE, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { ToastContext, type ShowToast, type ToastOptions } from './useToast';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions & { message: string }>();
  const showToast = useCallback<ShowToast>(
    (message, options) => setToast({ message, ...options }),
    [],
  );
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const textColor = toast?.isError ? 'onAction' : 'canvas';
  return (
    <ToastContext value={showToast}>
      {children}
      <View
        role="status"
        style={[
          styles.layer,
          { bottom: insets.bottom + SIZE.tabBar + SPACE.md },
        ]}
      >
        {toast && (
          <View
            style={[
              styles.toast,
              !toast.action && styles.passive,
              {
                backgroundColor: toast.isError
                  ? colors.dangerAction
                  : colors.ink,
              },
            ]}
          >
            <Icon
              name={toast.isError ? 'circle-exclamation' : 'circle-check'}
              color={textColor}
            />
            <Text color={textColor} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                onPress={() => {
                  setToast(undefined);
                  toast.action?.onPress();
                }}
                style={styles.action}
              >
                <Text weight="semibold" color={textColor}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    width: '100%',
    maxWidth: 460,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.row,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACE.md },
  action: {
    justifyContent: 'center',
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
});
