import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';

/** The box of a checkbox. The row around it is the control. */
export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.box,
        checked
          ? { backgroundColor: colors.action, borderColor: colors.action }
          : { borderColor: colors.fieldEdge },
      ]}
    >
      {checked && <Icon name="check" size={14} color="onAction" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderWidth: 2,
    borderRadius: 8,
  },
});
