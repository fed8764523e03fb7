import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Row } from '../../src/components/layout/Row';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { Touchable } from '../../src/components/ui/Touchable';
import { RADIUS, SPACE } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/useColors';

/** A narrower pane is scaled down, so that it still shows the desktop layout. */
const MIN_PAGE_WIDTH = 1100;

export function BrowserShell({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  const [{ width, height }, setSize] = useState({
    width: MIN_PAGE_WIDTH,
    height: 0,
  });
  const scale = Math.min(1, width / MIN_PAGE_WIDTH);
  const pageSize = {
    width: width / scale,
    height: height / scale,
    transform: [{ scale }],
  };
  return (
    <View
      style={[
        styles.window,
        { borderColor: colors.track, backgroundColor: colors.canvas },
      ]}
    >
      <Row
        justify="center"
        style={[styles.toolbar, { backgroundColor: colors.band }]}
      >
        <Touchable
          role="link"
          onPress={() => void Linking.openURL('/app/')}
          style={[styles.address, { backgroundColor: colors.canvas }]}
        >
          <Text variant="caption">{location.host}/app</Text>
          <Icon name="arrow-up-right-from-square" size={10} color="inkMuted" />
        </Touchable>
      </Row>
      <View
        style={styles.viewport}
        onLayout={event => setSize(event.nativeEvent.layout)}
      >
        <View style={[styles.page, pageSize]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  toolbar: { height: 38 },
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    height: 26,
    paddingHorizontal: 64,
    borderRadius: RADIUS.pill,
  },
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', transformOrigin: 'top left' },
});
