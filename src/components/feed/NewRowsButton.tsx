import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

interface Props {
  label: string;
  onPress: () => void;
}

/** Floats over the top of the list, so that its appearing moves no row. */
export function NewRowsButton(props: Props): ReactNode {
  return (
    <View style={styles.layer}>
      <Chip selected icon="arrow-up" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: SPACE.xs,
    zIndex: 1,
    alignSelf: 'center',
  },
});
