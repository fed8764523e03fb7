import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../components/layout/Row';
import { ThemeButton } from '../components/layout/ThemeButton';
import { Logo } from '../components/ui/Logo';
import { useIsWide } from '../hooks/useIsWide';
import { SPACE } from '../theme/metrics';
import { AccountButton } from './AccountButton';
import type { RoleDefinition } from './RoleDefinition';

export function PhoneHeader({
  definition,
}: {
  definition: RoleDefinition;
}): ReactNode {
  const { HeaderActions = AccountButton } = definition;
  const insets = useSafeAreaInsets();
  if (useIsWide()) {
    return null;
  }
  return (
    <Row
      role="banner"
      style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}
    >
      <Row style={styles.side}>
        <HeaderActions />
      </Row>
      <Logo />
      <Row justify="flex-end" style={styles.side}>
        <ThemeButton />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  side: { flexGrow: 1 },
});
