import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  /** Defaults to true, for a dialog that is mounted only while open. */
  visible?: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  /** Compact buttons, the main one last. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onClose={onClose} style={styles.layer}>
      <View
        style={[
          styles.dialog,
          { backgroundColor: colors.card, borderColor: colors.hairline },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading" headingLevel={2}>
            {title}
          </Text>
          {message ? <Text color="inkMuted">{message}</Text> : null}
          {children}
        </ScrollView>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 460,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingBottom: SPACE.xl,
  },
});
