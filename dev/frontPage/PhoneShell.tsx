import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../src/components/layout/Row';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { useNow } from '../../src/hooks/useNow';
import { DARK_COLORS } from '../../src/theme/colors';
import { SPACE } from '../../src/theme/metrics';
import { useControls } from '../browser/controlStore';
import { formatClockTime } from './formatClockTime';

export function PhoneShell({ children }: PropsWithChildren): ReactNode {
  const { gps, isAirplaneMode } = useControls();
  return (
    <View style={styles.body}>
      <Row aria-hidden gap="xs" style={styles.statusBar}>
        <Text
          variant="caption"
          weight="medium"
          color="onAction"
          style={styles.clock}
        >
          {formatClockTime(useNow())}
        </Text>
        {gps !== 'denied' && (
          <Icon name="location-arrow" size={11} color="onAction" />
        )}
        <Icon
          name={isAirplaneMode ? 'plane' : 'signal'}
          size={11}
          color="onAction"
        />
        <Icon name="battery-three-quarters" size={14} color="onAction" />
      </Row>
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    maxHeight: 860,
    padding: 9,
    paddingTop: 0,
    borderWidth: 1,
    borderRadius: 36,
    borderColor: DARK_COLORS.fieldEdge,
    backgroundColor: DARK_COLORS.card,
  },
  statusBar: { height: 32, paddingHorizontal: SPACE.xl },
  clock: { flex: 1 },
  screen: { flex: 1, borderRadius: 26, overflow: 'hidden' },
});
