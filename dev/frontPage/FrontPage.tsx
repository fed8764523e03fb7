import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../../src/components/layout/Row';
import { SPACE } from '../../src/theme/metrics';
import { useColors } from '../../src/theme/useColors';
import { AppPane } from './AppPane';
import { BrowserShell } from './BrowserShell';
import { ControlBar } from './ControlBar';
import { PhoneShell } from './PhoneShell';

export function FrontPage(): ReactNode {
  const colors = useColors();
  return (
    <>
      <ControlBar />
      <ScrollView
        role="main"
        style={{ backgroundColor: colors.surface }}
        contentContainerStyle={styles.fill}
      >
        <Row wrap gap="xxl" align="stretch" style={styles.panes}>
          <AppPane
            name="phone"
            title="Phone"
            logins={['cleaner', 'admin']}
            Shell={PhoneShell}
            style={styles.phone}
          />
          <AppPane
            name="desk"
            title="Web view"
            hint="Tick a task on the phone, and watch it arrive here."
            logins={['customer', 'otherCustomer', 'admin']}
            Shell={BrowserShell}
            style={styles.desk}
          />
        </Row>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  panes: {
    flexGrow: 1,
    alignContent: 'stretch',
    justifyContent: 'center',
    padding: SPACE.xxl,
    paddingTop: SPACE.sm,
  },
  phone: { width: 395, maxWidth: '100%' },
  desk: { flexGrow: 1, flexShrink: 1, flexBasis: 560, maxWidth: 1440 },
});
